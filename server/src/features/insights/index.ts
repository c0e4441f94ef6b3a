import type { Feature } from '../../feature';
import { countWaitingInterest, forgetOldDays } from './interest';
import { addInsightsRoute, addViewRoute } from './routes';
import { flushViews } from './views';

export { salesOfDay } from './sales';
export { hasVisitors, recordView } from './views';

export const insightsFeature: Feature = {
  routes: addViewRoute,
  sellerRoutes: addInsightsRoute,
  sweeps: [
    {
      name: 'views',
      everySeconds: 2,
      run: ctx => flushViews(ctx).then(() => 0),
    },
    { name: 'interest', everySeconds: 10, run: countWaitingInterest },
    { name: 'old insights', everySeconds: 6 * 3600, run: forgetOldDays },
  ],
  close: flushViews,
};
