export { ShareScreen } from './Share';
