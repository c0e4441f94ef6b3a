export { NewPayLinkScreen } from './NewPayLink';
