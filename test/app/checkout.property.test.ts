import { cartFrom, totalOf } from '@rumfa/contract';
import fc from 'fast-check';
import {
  lineOf,
  placeOrder,
  selectMyOrders,
  selectUnanswered,
} from '../../src/shared/buyer';
import { newPhone } from '../support/market';
import '../support/seedProperties';
import { realMarket } from './support/realMarket';
import { sellerPhone, type Fault } from './support/sellerPhone';

const market = realMarket();

const spoiltTry = fc.record({
  qty: fc.integer({ min: 1, max: 2 }),
  fault: fc.constantFrom<Fault>(
    'offline',
    'replyLost',
    'serverError',
    'carrierPage',
    'killedAwaitingReply',
  ),
});

test('however tries fail and the cart changes between them, one order stays open', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(spoiltTry, { minLength: 1, maxLength: 3 }),
      async tries => {
        const seller = await market.newSeller();
        const { handle, name: storeName } = seller.store;
        const item = await seller.addItem({ stock: 2 });
        const buyerPhone = newPhone();
        const phone = await sellerPhone(market, seller.token);

        function order(qty: number, fault?: Fault) {
          const lines = [lineOf(item, { qty, optionId: null, note: null })];
          phone.network.faultFor = route =>
            route.endsWith(`${handle}/orders`) ? fault : undefined;
          return phone.dispatch(
            placeOrder({
              handle,
              checkout: {
                buyerName: 'Test Buyer',
                buyerPhone,
                method: 'card',
                lines: cartFrom(lines),
              },
              summary: {
                storeName,
                fulfilment: 'delivery',
                totalKobo: totalOf(lines),
                createdAt: new Date().toISOString(),
              },
            }),
          );
        }

        for (const { qty, fault } of tries) {
          await expect(order(qty, fault)).rejects.toBeDefined();
          if (!phone.isAlive()) {
            await phone.restart();
          }
        }
        const { ref } = await order(2);

        const { data } = await seller.get(
          '/api/orders?status=awaiting_payment',
        );
        expect(data).toMatchObject([{ ref, totalKobo: 10_000_00 }]);
        expect(selectMyOrders(phone.state())).toMatchObject([{ ref }]);
        expect(selectUnanswered(phone.state(), handle)).toBeUndefined();
        phone.kill();
      },
    ),
    { numRuns: 15 },
  );
}, 120_000);
