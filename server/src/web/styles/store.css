@import './shared/fonts.css';
