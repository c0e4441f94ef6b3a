export { PayoutAccountScreen } from './PayoutAccount';
