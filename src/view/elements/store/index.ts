export { NotificationsNotice } from './NotificationsNotice';
export { OnlineSubmit } from './OnlineSubmit';
export { SalesChange } from './SalesChange';
export { SellersShare } from './SellersShare';
export { StandingNotice } from './StandingNotice';
export { StockRow } from './StockRow';
