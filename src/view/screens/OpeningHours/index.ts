export { OpeningHoursScreen } from './OpeningHours';
