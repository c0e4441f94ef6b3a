import type { Feature } from '../../feature';
import { sweepRefunds } from './sending';

export { reversalFound, reviewRefunds } from './lookingUp';
export { openRefund, wakeRefunds } from './progress';
export { sendRefundsToAccount } from './redirecting';
export { recordRefundByHand, retryRefund } from './staff';
export { presentRefund, type RefundStanding } from './wording';

export const refundsFeature: Feature = {
  sweeps: [{ name: 'refunds', everySeconds: 5, run: sweepRefunds }],
};
