import sharp from 'sharp';
import { expect, test } from 'vitest';
import { countStaffTasks } from '../../server/src/features/casework';
import { listPostings } from '../../server/src/features/ledger';
import { decideOrder } from '../../server/src/features/orders';
import { DAYS, HOURS, MINUTES } from '../support/market';
import { startMoneyServer } from './support';

const server = await startMoneyServer();

async function disputedSale(itemFields = {}) {
  const stall = await server.stall(itemFields);
  const order = await stall.shippedOrder(stall.item);
  await stall.buyerAct(order, 'dispute', { reason: 'It came torn' });
  return { stall, order, id: (await stall.view(order)).id };
}

test.each([true, false])(
  'a reported problem stops the payout and reaches staff (protected: %s)',
  async protectDefault => {
    const { stall, order } = await disputedSale({ protectDefault });

    await server.advance(5 * DAYS);

    expect(await stall.view(order)).toMatchObject({
      status: 'disputed',
      actions: ['refund', 'answer'],
      dispute: { reason: 'It came torn', outcome: 'open' },
    });
    expect(await stall.payouts()).toMatchObject({
      data: [],
      heldKobo: 4800_00,
    });
    expect(await stall.tasks()).toMatchObject([
      { kind: 'dispute', orderRef: order.ref, amountKobo: 5000_00 },
    ]);
    expect(await countStaffTasks(server.ctx)).toMatchObject([
      { kind: 'dispute' },
    ]);
    expect(await stall.alerts('dispute')).toHaveLength(1);
  },
);

test("both sides' photos are shown to both, and belong to that order alone", async () => {
  const stall = await server.stall();
  const [order, other] = [
    await stall.shippedOrder(stall.item),
    await stall.shippedOrder(stall.item),
  ];
  const photo = await sharp({
    create: { width: 300, height: 300, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  const headers = { 'content-type': 'image/png' };

  const torn = await server.anyone.post(
    `/api/purchases/${order.buyerToken}/evidence`,
    photo,
    headers,
  );
  const report = { reason: 'Torn', photos: [torn.url] };
  expect(
    (await stall.buyerAct(other, 'dispute', report)).body.error.field,
  ).toBe('photos');
  await stall.buyerAct(order, 'dispute', report);
  const packed = await stall.post(
    `/api/orders/${order.ref}/evidence`,
    photo,
    headers,
  );
  const answered = await stall.act(order, 'answer', {
    response: 'It left whole',
    photos: [packed.url],
  });

  const { dispute } = await stall.buyerView(order);
  expect(dispute).toEqual(answered.body.dispute);
  expect(dispute).toMatchObject({
    buyerEvidence: [torn.url],
    sellerResponse: 'It left whole',
    sellerEvidence: [packed.url],
  });
  expect((await fetch(torn.url)).status).toBe(200);
  expect((await fetch(torn.url.split('?')[0])).status).toBe(404);
});

test('a problem cannot be reported after 72 hours, even before the timer has run', async () => {
  const stall = await server.stall();
  const order = await stall.shippedOrder(stall.item);
  server.clock.advance(72 * HOURS);
  expect(
    (await stall.buyerAct(order, 'dispute', { reason: 'Late' })).status,
  ).toBe(409);
});

test('each side can give way: the buyer by confirming, the seller by refunding', async () => {
  const [one, two] = [await disputedSale(), await disputedSale()];

  const confirmed = await one.stall.buyerAct(one.order, 'confirm');
  const conceded = await two.stall.act(two.order, 'refund');

  expect(confirmed.body).toMatchObject({
    status: 'completed',
    dispute: { outcome: 'released' },
  });
  expect(conceded.body).toMatchObject({
    status: 'refunded',
    dispute: { outcome: 'refunded' },
  });
});

test.each([
  ['refund', 'refund', 'release'],
  ['release', 'refund', 'refund'],
] as const)(
  '%s, %s and %s pressed together move the money once',
  async (...decisions) => {
    const { stall, order, id } = await disputedSale();

    const results = await Promise.allSettled(
      decisions.map(decision =>
        server.staff(tx => decideOrder(tx, id, decision)),
      ),
    );
    await server.advance(10 * MINUTES);

    expect(
      results.filter(result => result.status === 'fulfilled'),
    ).toHaveLength(1);
    expect([
      ...server.refundsOf(order),
      ...(await stall.transfers()),
    ]).toHaveLength(1);
  },
);

test("a released order's postings run from its payment to the bank", async () => {
  const { id } = await disputedSale();

  await server.staff(tx =>
    decideOrder(tx, id, 'release', 'Delivery was proven'),
  );
  await server.advance(10 * MINUTES);

  const postings = await listPostings(server.ctx, id);
  expect(
    postings.map(one => [one.fromAccount, one.toAccount, one.amountKobo]),
  ).toEqual([
    ['processor', 'held', 4800_00],
    ['processor', 'held_fees', 200_00],
    ['costs', 'processor', 175_00],
    ['held', 'available', 4800_00],
    ['held_fees', 'fees', 200_00],
    ['available', 'paying_out', 4800_00],
    ['paying_out', 'processor', 4800_00],
    ['costs', 'processor', 10_00],
  ]);
});
