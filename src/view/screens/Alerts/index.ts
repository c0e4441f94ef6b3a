export { AlertsScreen } from './Alerts';
