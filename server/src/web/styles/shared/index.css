@import './fonts.css';
@import './base.css';
@import './layout.css';
@import './buttons.css';
@import './fields.css';
@import './choices.css';
@import './cards.css';
@import './orders.css';
