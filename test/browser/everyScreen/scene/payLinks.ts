import { randomUUID } from 'node:crypto';
import { MAX_PRICE_KOBO, type PayLink } from '@rumfa/contract';
import {
  newPhone,
  type Market,
  type TestSeller,
} from '../../../support/market';
import { long } from '../words';

export async function makePayLinks(
  market: Market,
  seller: TestSeller,
  item: { id: string },
) {
  async function makeLink() {
    const link: PayLink = await seller.post('/api/pay-links', {
      id: randomUUID(),
      lines: [{ itemId: item.id, unitKobo: MAX_PRICE_KOBO, qty: 1 }],
    });
    return { ...link, token: link.url.split('/').at(-1)! };
  }

  const withdrawn = await makeLink();
  await seller.post(`/api/pay-links/${withdrawn.id}/withdraw`);
  const paid = await makeLink();
  const { ref } = await market.anyone.post(`/api/offers/${paid.token}/orders`, {
    buyerName: long.buyer,
    buyerPhone: newPhone(),
    method: 'card',
  });
  await market.pay(ref);
  return { withdrawn, paid, open: await makeLink() };
}
