import { handleJob } from '../../db/jobs';
import type { Feature } from '../../feature';
import { rooms } from '../../realtime';
import { reversalFound } from '../refunds';
import { purchaseRoutes, searchRoutes } from './buyerRoutes';
import { deadlineSweeps } from './deadlines';
import { hearOfReversal } from './reversals';
import { sellerRoutes } from './sellerRoutes';

export { purchaseRoute } from './buyerRoutes';
export {
  confirmReceipt,
  dropPurchase,
  findPurchases,
  getPurchase,
  giveRefundAccount,
  payAgain,
  requestOrderCode,
} from './buying';
export { moveOrder } from './moveOrder';
export { closePayLink } from './payLinkClosing';
export { refundUnderWay } from './reading';
export { receivePayment } from './receiving';
export { hearOfReversal } from './reversals';
export { saveOrder } from './saving';
export { orderRoute, ownOrder } from './sellerRoutes';
export { getOrder } from './selling';
export {
  checkChargeback,
  decideOrder,
  dismissPayment,
  recordCryptoFunding,
  refundParkedPayment,
} from './staff';
export { isInStateTable } from './stateTable';
export { presentLine } from './views';

export const ordersFeature: Feature = {
  routes(app, ctx) {
    purchaseRoutes(app, ctx);
    searchRoutes(app, ctx);
  },
  sellerRoutes,
  async rooms(ctx, { buyerToken }) {
    if (!buyerToken) {
      return [];
    }
    const orders = await ctx.db
      .selectFrom('orders')
      .select('id')
      .where('buyerToken', '=', buyerToken)
      .execute();
    return orders.map(({ id }) => rooms.order(id));
  },
  jobs: [
    handleJob(reversalFound, async (ctx, reversal) => {
      await hearOfReversal(ctx, reversal);
    }),
  ],
  sweeps: deadlineSweeps,
};
