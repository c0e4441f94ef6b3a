export { ChatThreadScreen } from './ChatThread';
