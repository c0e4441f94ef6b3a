export { SettingsScreen } from './Settings';
