import { randomUUID } from 'node:crypto';
import { MAX_PRICE_KOBO } from '@rumfa/contract';
import { plain, upload } from '../../sellers/pictures';
import { chatWith } from '../../support/chats';
import {
  DAYS,
  newPhone,
  type Market,
  type TestSeller,
} from '../../support/market';
import { withIds } from '../../web/shopping';
import { reportProblem } from '../support/orders';
import { long } from './words';

const priceKobo = MAX_PRICE_KOBO;

async function listItems(seller: TestSeller) {
  const photos: string[] = [];
  for (const colour of ['teal', 'goldenrod', 'indigo']) {
    const bytes = await plain(800, 600, colour).jpeg().toBuffer();
    photos.push(await upload(seller, '/api/photos', bytes));
  }
  const add = (fields: object) =>
    seller.addItem({ priceKobo, description: long.note, ...fields });
  await add({ name: long.unbroken, stock: 0 });
  return {
    service: await add({ name: long.service, type: 'service', stock: null }),
    sized: await add({
      name: long.sizedItem,
      photos: photos.slice(1),
      daysToMake: 90,
      optionLabel: 'Ìwọ̀n Ƙira',
      options: withIds([
        { name: long.option, priceKobo, stock: 2 },
        { name: 'Ƙarami', priceKobo: priceKobo - 100, stock: 9 },
      ]),
    }),
    product: await add({ name: long.item, stock: 1_000_000, photos }),
  };
}

type Items = Awaited<ReturnType<typeof listItems>>;

async function trade(market: Market, seller: TestSeller, items: Items) {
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
  const owed = await seller.paidOrder(product, details);
  await market.anyone.post('/dev/behaviour', { refunds: 'needs-attention' });
  await seller.post(`/api/orders/${owed.ref}/refund`);
  const now = await market.advance(DAYS);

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
    owed,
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

/** A store with the longest names and largest amounts, and one with nothing. */
export async function setScene(market: Market) {
  const seller = await market.newSeller({
    name: long.store,
    handle: long.handle,
    city: long.city,
  });
  const items = await listItems(seller);
  await linkChannel(market, seller, 'meta');
  await linkChannel(market, seller, 'google');
  const { orders, buyerPhone } = await trade(market, seller, items);
  const payLink = await seller.post('/api/pay-links', {
    id: randomUUID(),
    lines: [{ itemId: items.product.id, unitKobo: priceKobo, qty: 1 }],
  });

  const aboutOrder = await chatWith(market, seller, orders.disputed);
  await aboutOrder.buyerSays(long.unbroken);
  await aboutOrder.sellerSays(`Ẹ má bínú. ${payLink.url}`);
  const aboutItem = await chatWith(market, seller);
  await aboutItem.buyerSays('hw much', items.product.id);
  await aboutItem.buyerSays('Can I return it?', items.sized.id);

  const emptySeller = await market.newSeller();
  return { seller, emptySeller, items, orders, buyerPhone, payLink };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
