import { MAX_PRICE_KOBO as priceKobo } from '@rumfa/contract';
import {
  DAYS,
  newPhone,
  type Market,
  type TestSeller,
} from '../../../support/market';
import { withIds } from '../../../web/shopping';
import { reportProblem } from '../../support/orders';
import { long } from '../words';
import type { Items } from './items';

export async function trade(market: Market, seller: TestSeller, items: Items) {
  const deliveryAreas = withIds([
    { name: long.area, feeKobo: 0 },
    { name: 'Ƙasar Waje', feeKobo: priceKobo },
  ]);
  await seller.patch('/api/store', {
    deliveryAreas,
    pickupAddress: long.address,
  });
  const { product, service } = items;
  const buyer = {
    buyerName: long.buyer,
    buyerPhone: newPhone(),
    buyerEmail: long.email,
    address: long.address,
  };
  const details = {
    ...buyer,
    delivery: deliveryAreas[0]!.id,
    method: 'transfer',
    lines: [{ itemId: product.id, qty: 1, note: long.unbroken }],
  };

  const completed = await seller.shippedOrder(product, details);
  await market.anyone.post(`/api/purchases/${completed.buyerToken}/confirm`);
  const expired = await seller.order(product, details);
  const cancelled = await seller.order(product, details);
  await seller.post(`/api/orders/${cancelled.ref}/cancel`);
  const inCoins = { ...details, method: 'crypto' };
  const refunded = await seller.paidOrder(product, details);
  const cryptoToClaim = await seller.paidOrder(product, inCoins);
  for (const { ref } of [refunded, cryptoToClaim]) {
    await seller.post(`/api/orders/${ref}/refund`);
  }
  await market.advance();
  const owed = await seller.paidOrder(product, details);
  await market.anyone.post('/dev/behaviour', { refunds: 'needs-attention' });
  await seller.post(`/api/orders/${owed.ref}/refund`);
  const now = await market.advance(DAYS);
  await market.anyone.post('/dev/reset', {});

  const disputed = await seller.shippedOrder(product, details);
  await reportProblem(market, disputed.buyerToken, long.note, 2);
  await seller.post(`/api/orders/${disputed.ref}/answer`, {
    response: long.unbroken,
    photos: [],
  });
  const underpaid = await seller.order(product, details);
  await market.pay(underpaid.ref, { amountKobo: priceKobo - 100 });
  const orders = {
    completed,
    expired,
    cancelled,
    refunded,
    owed,
    cryptoToClaim,
    cryptoUnpaid: await seller.order(product, inCoins),
    cryptoPaid: await seller.paidOrder(product, inCoins),
    disputed,
    underpaid,
    booked: await seller.paidOrder(service, {
      ...buyer,
      bookedFor: new Date(now.setDate(now.getDate() + 3)).toISOString(),
    }),
    unpaid: await seller.order(product, details),
    shipped: await seller.shippedOrder(product, details),
    paid: await seller.paidOrder(product, details),
  };
  return { orders, buyerPhone: buyer.buyerPhone };
}
