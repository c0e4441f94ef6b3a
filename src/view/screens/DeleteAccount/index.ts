export { DeleteAccountScreen } from './DeleteAccount';
