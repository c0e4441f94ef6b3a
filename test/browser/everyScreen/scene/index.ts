import { randomUUID } from 'node:crypto';
import { chatWith } from '../../../support/chats';
import type { Market, TestSeller } from '../../../support/market';
import { long } from '../words';
import { listItems } from './items';
import { trade } from './orders';
import { makePayLinks } from './payLinks';
import { openTroubledStores } from './stores';

async function linkChannel(market: Market, seller: TestSeller, name: string) {
  const { consentUrl } = await seller.post(`/api/channels/${name}/consent`);
  const { headers } = await market.anyone.send(
    'GET',
    `${consentUrl}&account=${randomUUID()}&choice=allow`,
  );
  const returned = await market.anyone.get(headers.get('location')!);
  const ticket = /ticket=([\w-]+)/.exec(returned)![1];
  await seller.post('/api/channels/links', { ticket });
}

/** A store with the longest names and largest amounts, one with nothing, and some in trouble. */
export async function setScene(market: Market) {
  const seller = await market.newSeller({
    name: long.store,
    handle: long.handle,
    city: long.city,
  });
  const items = await listItems(seller);
  await linkChannel(market, seller, 'meta');
  await linkChannel(market, seller, 'google');
  const payLinks = await makePayLinks(market, seller, items.product);
  const { orders, buyerPhone } = await trade(market, seller, items);

  const aboutOrder = await chatWith(market, seller, orders.disputed);
  await aboutOrder.buyerSays(long.unbroken);
  await aboutOrder.sellerSays(`Ẹ má bínú. ${payLinks.open.url}`);
  const aboutItem = await chatWith(market, seller);
  await aboutItem.buyerSays('hw much', items.product.id);
  await aboutItem.buyerSays('Can I return it?', items.sized.id);

  const sellers = await openTroubledStores(market);
  const emptySeller = await market.newSeller();
  return {
    seller,
    emptySeller,
    items,
    orders,
    buyerPhone,
    payLinks,
    sellers,
  };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
