import type { Feature } from '../../feature';
import { deliveryJobs } from './delivery';
import { remindSellers } from './reminders';
import { alertRoutes } from './routes';

export { alertSeller, markAlertsSeen } from './alerts';
export { sendNotice, sendSellerNotice } from './delivery';

export const noticesFeature: Feature = {
  sellerRoutes: alertRoutes,
  jobs: deliveryJobs,
  sweeps: [{ name: 'unseen alerts', everySeconds: 15, run: remindSellers }],
};
