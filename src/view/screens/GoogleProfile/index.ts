export { GoogleProfileScreen } from './GoogleProfile';
