@import './shared/index.css';
@import './desk/frame.css';
@import './desk/lists.css';
@import './desk/order.css';
@import './desk/largeText.css';
