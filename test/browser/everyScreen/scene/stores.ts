import { inLagos } from '@rumfa/contract';
import { MINUTES, type Market } from '../../../support/market';
import { long } from '../words';
import { decideAtDesk } from './staff';

/** Each has one item, and something that keeps it from selling or being paid. */
export async function openTroubledStores(market: Market) {
  async function open() {
    const seller = await market.newSeller({ name: long.store });
    const item = await seller.addItem({
      name: long.item,
      priceKobo: 9_999_999_99,
      stock: 50,
      protectDefault: false,
    });
    return { ...seller, item };
  }

  const closed = await open();
  await closed.patch('/api/store', { paused: true });

  const outOfHours = await open();
  // The scene's clock never reaches this day.
  const weekday = (inLagos(await market.advance()).day() + 5) % 7;
  await outOfHours.patch('/api/store', {
    openingHours: [{ weekday, opens: '09:00', closes: '17:30' }],
  });

  const suspended = await open();
  await suspended.shippedOrder(suspended.item);
  await decideAtDesk(
    market,
    `/admin/stores/${suspended.store.id}`,
    'Suspend store',
  );

  const failedPayout = await open();
  await failedPayout.shippedOrder(failedPayout.item);
  await market.anyone.post('/dev/behaviour', { transfers: 'failed' });
  await market.advance(10 * MINUTES);
  await market.anyone.post('/dev/reset', {});

  return { closed, outOfHours, suspended, failedPayout };
}
