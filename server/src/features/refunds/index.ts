import { sweepDue } from '../../db/leases';
import type { Feature } from '../../feature';
import { advanceRefund } from './sending';

export { hearOfRefund, openRefund, wakeRefunds } from './progress';
export { sendRefundsToAccount } from './sending';
export { recordRefundByHand, retryRefund } from './staff';
export { presentRefund, type RefundStanding } from './wording';

export const refundsFeature: Feature = {
  sweeps: [
    {
      name: 'refunds',
      everySeconds: 5,
      run: ctx => sweepDue(ctx, 'refunds', advanceRefund),
    },
  ],
};
