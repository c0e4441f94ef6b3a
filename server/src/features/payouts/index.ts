import { pageQuerySchema, payoutsPageSchema } from '@rumfa/contract';
import { handleJob } from '../../db/jobs';
import { sweepDue } from '../../db/leases';
import { inTransaction } from '../../db/transaction';
import type { Feature } from '../../feature';
import { storeIdOf } from '../../http/caller';
import { lockBalances } from '../ledger';
import { payoutAccountChanged } from '../stores';
import { listPayouts } from './history';
import { queuePayout } from './queue';
import { advancePayout } from './sending';

export { listPayouts } from './history';
export { hearOfTransfer } from './outcomes';
export { MIN_PAYOUT_KOBO, queuePayout } from './queue';
export {
  isStillHere,
  lockShare,
  openShare,
  placeShare,
  takeBackShare,
  type Share,
} from './shares';
export {
  handBackPayout,
  payOutClosingStore,
  recordPayoutByHand,
  retryPayout,
  takeOverPayout,
} from './staff';
export { payoutNote, type Payee, type PayoutStanding } from './wording';

export const payoutsFeature: Feature = {
  sellerRoutes(app, ctx) {
    app.get(
      '/api/payouts',
      {
        schema: {
          querystring: pageQuerySchema,
          response: { 200: payoutsPageSchema },
        },
      },
      request => listPayouts(ctx, storeIdOf(request), request.query),
    );
  },
  jobs: [
    handleJob(payoutAccountChanged, (ctx, { storeId }) =>
      inTransaction(ctx, async tx => {
        await lockBalances(tx, storeId);
        await queuePayout(tx, storeId);
      }),
    ),
  ],
  sweeps: [
    {
      name: 'payouts',
      everySeconds: 10,
      run: ctx => sweepDue(ctx, 'payouts', advancePayout),
    },
  ],
};
