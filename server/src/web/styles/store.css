@import './shared/index.css';
@import './store/head.css';
@import './store/products.css';
@import './store/item.css';
@import './store/cart.css';
@import './store/order.css';
@import './store/chat.css';
@import './store/landing.css';
