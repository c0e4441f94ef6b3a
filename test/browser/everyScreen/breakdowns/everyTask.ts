import { MAX_PRICE_KOBO } from '@rumfa/contract';
import type { DevServer } from '../../../../dev/server/devServer';
import { DAYS, HOURS, MINUTES, marketAt } from '../../../support/market';
import { decideAtDesk } from '../scene/staff';
import { long } from '../words';

/** Leaves one task of each kind in the desk's queue. */
export async function causeEveryTask({ url, standIns }: DevServer) {
  const market = marketAt(url);
  const { paystack, crypto } = standIns;
  const dev = (control: string, body: object) =>
    market.anyone.post(`/dev/${control}`, body);
  const seller = await market.newSeller({ name: long.store });
  const item = await seller.addItem({ priceKobo: MAX_PRICE_KOBO, stock: 99 });
  const buyer = { buyerName: long.buyer, method: 'transfer' };
  const inCoins = { ...buyer, method: 'crypto' };

  async function refundThat(refunds: 'failed' | 'needs-attention') {
    const { ref } = await seller.paidOrder(item, buyer);
    await dev('behaviour', { refunds });
    await seller.post(`/api/orders/${ref}/refund`);
    await market.advance();
  }
  async function payoutThat(transfers: 'failed' | 'otp') {
    const payee = await market.newSeller({ name: long.store });
    await payee.shippedOrder(await payee.addItem({ protectDefault: false }));
    await dev('behaviour', { transfers });
    await market.advance(10 * MINUTES);
  }
  async function rejectTransfer() {
    const { ref } = await seller.order(item, buyer);
    await dev('reject-transfer', { ref, amountKobo: 4000_00 });
  }

  await seller.paidOrder(item, buyer);
  await refundThat('needs-attention');
  await market.advance(15 * DAYS);

  await payoutThat('failed');
  await decideAtDesk(market, '/admin', 'Pay by hand');
  await payoutThat('failed');
  await payoutThat('otp');
  await refundThat('failed');
  await rejectTransfer();

  const chargedBack = await seller.paidOrder(item, buyer);
  await dev('chargeback', { ref: chargedBack.ref, step: 'open' });
  const disputed = await seller.shippedOrder(item, buyer);
  await market.anyone.post(`/api/purchases/${disputed.buyerToken}/dispute`, {
    reason: long.note,
  });
  const unfunded = await seller.shippedOrder(item, inCoins);
  await market.anyone.post(`/api/purchases/${unfunded.buyerToken}/confirm`);
  await market.pay((await seller.order(item, buyer)).ref, {
    amountKobo: 100_00,
  });
  await market.pay((await seller.order(item, buyer)).ref, { deliveries: 0 });
  const { checkoutUrl } = await seller.order(item, inCoins);
  crypto.pay(checkoutUrl.split('/').at(-1)!, { outcome: 'unconfirmed' });

  const stray = JSON.stringify({
    event: 'charge.success',
    data: {
      id: 1,
      domain: 'test',
      status: 'success',
      reference: 'nobody-knows',
      currency: 'NGN',
      amount: MAX_PRICE_KOBO,
    },
  });
  await market.anyone.post('/webhooks/paystack', Buffer.from(stray), {
    'content-type': 'application/json',
    ...paystack.webhooks.sign(stray),
  });
  paystack.faults.failNext('findChargeById', 'server_error', Infinity);
  await rejectTransfer();
  await market.advance(2 * HOURS);
}
