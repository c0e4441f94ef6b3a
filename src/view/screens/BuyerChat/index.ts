export { BuyerChatScreen } from './BuyerChat';
