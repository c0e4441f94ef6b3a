import type { Feature } from '../../feature';
import { addSpreadsheetRoutes } from './routes';

export const spreadsheetsFeature: Feature = {
  sellerRoutes: addSpreadsheetRoutes,
};
