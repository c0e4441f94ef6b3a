export { messageQueued } from '../redux/slices/threads';
export { buyerChat, sellerChat, type ChatAddress, type Side } from './address';
export { useThread, type Thread } from './useThread';
