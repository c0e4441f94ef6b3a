import type { Feature } from '../../feature';
import { sweepRefunds } from './sending';

export { reviewOnEvent, reviewRefunds } from './lookingUp';
export { reversalFound } from './outside';
export { openRefund, wakeRefunds } from './records';
export { sendRefundsToAccount } from './redirecting';
export { recordRefundByHand, retryRefund } from './staff';
export { presentRefund, type RefundStanding } from './wording';

export const refundsFeature: Feature = {
  sweeps: [{ name: 'refunds', everySeconds: 5, run: sweepRefunds }],
};
