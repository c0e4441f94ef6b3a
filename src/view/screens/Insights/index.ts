export { InsightsScreen } from './Insights';
