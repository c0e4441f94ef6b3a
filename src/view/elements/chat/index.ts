export { Composer } from './Composer';
export { MessageList } from './MessageList';
export { PendingThread } from './PendingThread';
