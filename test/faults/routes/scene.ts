import { randomUUID } from 'node:crypto';
import { upload } from '../../sellers/pictures';
import { newPhone } from '../../support/market';
import type { TestServer } from '../../support/testServer';

/** Would be a formula in a spreadsheet and an element in a page. */
export const TYPED = `=1+1"'></title><x-typed>&lt;`;

const STAGES = [
  'unpaid',
  'paid',
  'shipped',
  'disputed',
  'refund needs an account',
] as const;
export type Stage = (typeof STAGES)[number];

/** A store with one of everything, and `TYPED` wherever a person types. */
export async function setScene(server: TestServer, stage: Stage = 'disputed') {
  const { anyone, standIns } = server;
  const reaches = (step: Stage) =>
    STAGES.indexOf(stage) >= STAGES.indexOf(step);
  const secret = `private-${randomUUID().slice(0, 8)}`;
  const said = `${TYPED} ${secret}`;
  const buyerPhone = newPhone();
  const accountNumber = `077${buyerPhone.slice(-7)}`;

  const seller = await server.newSeller({
    name: TYPED,
    city: TYPED,
    accountNumber,
  });
  const photo = await upload(seller);
  const item = await seller.addItem({
    name: TYPED,
    description: TYPED,
    photos: [photo],
    stock: 1000,
  });
  const line = { itemId: item.id, qty: 1, note: said };
  const buyer = {
    buyerName: said,
    buyerPhone,
    buyerEmail: `${secret}@example.com`,
    address: said,
    method: 'card',
  };
  const { body: order } = await seller.tryOrder([line], buyer);
  const [sale, purchase] = [
    `/api/orders/${order.ref}`,
    `/api/purchases/${order.buyerToken}`,
  ];
  const chat = await anyone.post(`${purchase}/chat`);
  await anyone.post(`/api/chats/${chat.chatToken}/messages`, {
    id: randomUUID(),
    body: said,
  });
  const payLink = await seller.post('/api/pay-links', {
    id: randomUUID(),
    lines: [{ name: said, unitKobo: 5000_00, qty: 1 }],
  });

  let evidence = photo;
  if (reaches('paid')) {
    await server.pay(order.ref);
  }
  if (reaches('shipped')) {
    await seller.post(`${sale}/ship`, { trackingNote: said });
  }
  if (reaches('disputed')) {
    evidence = await upload(anyone, `${purchase}/evidence`);
    await anyone.post(`${purchase}/dispute`, {
      reason: said,
      photos: [evidence],
    });
  }
  if (reaches('refund needs an account')) {
    standIns.paystack.behaviour.refunds = 'needs-attention';
    await seller.post(`${sale}/refund`, { reason: said });
    await server.settle();
    standIns.reset();
  }

  const offerToken = payLink.url.split('/').at(-1);
  const secrets = [
    secret,
    buyerPhone,
    accountNumber,
    seller.phone,
    order.buyerToken,
    chat.chatToken,
    offerToken,
  ];
  return {
    seller,
    photo,
    item,
    line,
    buyer,
    order,
    chat,
    payLink,
    offerToken,
    evidence,
    secrets,
  };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
