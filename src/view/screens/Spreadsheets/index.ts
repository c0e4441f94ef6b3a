export { SpreadsheetsScreen } from './Spreadsheets';
