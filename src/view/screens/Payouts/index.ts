export { PayoutsScreen } from './Payouts';
