export { ChatsScreen } from './Chats';
