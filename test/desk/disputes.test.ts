import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openStall } from '../money/support';
import { chatWith } from '../support/chats';
import { MINUTES } from '../support/market';
import {
  FIRST,
  SECOND,
  confirm,
  disputedOrder,
  startDesk,
  textsOf,
} from './reviewing';

const server = await startDesk();
const { db } = server.ctx;
const [desk, colleague] = [
  await server.reviewer(),
  await server.reviewer(SECOND),
];
const decisionsOf = ({ storeId }) =>
  db
    .selectFrom('decisions')
    .selectAll()
    .where('storeId', '=', storeId)
    .execute();

test('a reported order waits in the queue, unpaid, with both sides and the listing as it was', async () => {
  const stall = await server.stall({ description: 'Pure silk, two metres' });
  const order = await disputedOrder(stall);
  await stall.act(order, 'answer', { response: 'It left here whole' });
  await stall.patch(`/api/items/${stall.item.id}`, {
    description: 'Polyester',
  });
  await server.advance(20 * MINUTES);

  expect(await desk.tasksAbout(order.ref)).toEqual([
    expect.stringMatching(/^Dispute.*₦5,000.00/),
  ]);
  expect(await stall.transfers()).toEqual([]);
  const page = await desk.order(order);
  expect(textsOf(page, '.sides p')).toEqual([
    'It came torn',
    'It left here whole',
  ]);
  expect(page.text).toContain('Pure silk, two metres');
  expect(page.text).not.toContain('Polyester');
  expect(page.html).not.toContain(order.buyerToken);
  expect(page.html).not.toContain(order.checkoutUrl);
});

test("staff read an order's chat only once a problem is reported", async () => {
  const seller = await server.newSeller();
  const order = await seller.shippedOrder(await seller.addItem());
  const chat = await chatWith(server, seller, order);
  await chat.sellerSays('I sent the blue one');
  await chat.buyerSays(`I asked for red, see /o/${order.buyerToken}`);
  expect((await desk.order(order)).text).not.toContain('the blue one');

  await server.anyone.post(`/api/purchases/${order.buyerToken}/dispute`, {
    reason: 'Wrong colour',
  });

  const page = await desk.order(order);
  expect(page.text).toMatch(
    /Seller.*I sent the blue one.*Buyer.*asked for red/,
  );
  expect(page.html).not.toContain(order.buyerToken);
  expect(page.html).not.toContain(chat.chatToken);
});

test('a release pays the seller and records who, when and why', async () => {
  const stall = await server.stall();
  const order = await disputedOrder(stall);
  const reason = 'The waybill shows it arrived whole';
  const before = server.clock.now();
  const queue = await confirm(
    await desk.order(order),
    'Release to seller',
    'Release ₦4,800.00 to Test Stall?',
    { reason },
  );
  expect(queue.text).toContain('Released to the seller: ₦4,800.00');
  const [decision] = await decisionsOf(stall);
  expect(decision).toMatchObject({
    reviewer: FIRST,
    action: 'releaseOrder',
    reason,
  });
  expect(decision.at >= before && decision.at <= server.clock.now()).toBe(true);
  expect(textsOf(await desk.open('/admin/decisions'), '.entry')[0]).toContain(
    `${order.ref}Test Stall${reason}${FIRST}`,
  );

  await server.advance(11 * MINUTES);
  expect(await stall.transfers()).toMatchObject([{ amountKobo: 4800_00 }]);
  expect(await desk.tasksAbout(order.ref)).toEqual([]);
  const buyerSees = JSON.stringify(await stall.buyerView(order));
  expect(buyerSees).toContain(reason);
  expect(buyerSees).not.toContain(FIRST);
});

test('refunding an order that was already paid out leaves the store in debt', async () => {
  const stall = await server.stall({ protectDefault: false });
  const order = await stall.paidOrder(stall.item);
  await server.advance(11 * MINUTES);
  await confirm(
    await desk.order(order),
    'Refund buyer',
    'Refund ₦5,000.00 to Test Buyer?',
  );
  await server.settle();

  expect(server.refundsOf(order)).toMatchObject([{ amountKobo: 5000_00 }]);
  expect((await desk.store(stall)).text).toContain('Debt₦4,800.00');
  expect(textsOf(await desk.order(order), 'tr')).toContain(
    'Store’s debtOwed to buyer₦4,800.00',
  );
});

test.each([
  [0, 0, 1],
  [1, 0, 0],
  [0, 1, 0],
])(
  'Refund pressed twice while a colleague presses Release moves the money once (race %#)',
  async (...turns) => {
    const stall = await server.stall();
    const order = await disputedOrder(stall);
    const forms = [
      await (await desk.order(order)).follow('Refund buyer'),
      await (await colleague.order(order)).follow('Release to seller'),
    ];
    const replies = await Promise.all(
      turns.map(who => forms[who].press('₦', { reason: `Reason ${who}` })),
    );
    await server.advance(11 * MINUTES);

    const decisions = await decisionsOf(stall);
    expect(decisions).toHaveLength(1);
    const { reviewer } = decisions[0];
    const winner = [FIRST, SECOND].indexOf(reviewer);
    expect([
      server.refundsOf(order).length,
      (await stall.transfers()).length,
    ]).toEqual([1 - winner, winner]);
    expect(replies.map(({ status }) => status)).toEqual(
      turns.map(who => (who === winner ? 200 : 409)),
    );
    const { text } = replies.find(({ status }) => status === 409)!;
    const outcome = ['Ordered a refund', 'Released to the seller'][winner];
    expect(text).toMatch(
      new RegExp(`already been decided.*${outcome}.*${reviewer}`),
    );
    expect(text).toContain(`Reason ${1 - winner}`);
  },
);

test('a dispute that the buyer closed meanwhile cannot be refunded', async () => {
  const stall = await server.stall();
  const order = await disputedOrder(stall);
  const asking = await (await desk.order(order)).follow('Refund buyer');
  await stall.buyerAct(order, 'confirm');

  expect((await asking.press('Refund', { reason: 'Torn' })).text).toContain(
    'no longer needs a decision',
  );
  expect(await decisionsOf(stall)).toEqual([]);
});

test('an answer that arrives while the reviewer writes is shown before money moves', async () => {
  const stall = await server.stall();
  const order = await disputedOrder(stall);
  const asking = await (await desk.order(order)).follow('Refund buyer');
  await stall.act(order, 'answer', { response: 'Here is the waybill' });

  const again = await asking.press('Refund', { reason: 'No answer' });
  expect(again.text).toMatch(
    /This changed while you were deciding.*Here is the waybill/,
  );
  expect(await decisionsOf(stall)).toEqual([]);
  await again.press('Refund');
  expect(await decisionsOf(stall)).toMatchObject([{ reason: 'No answer' }]);
});

test('a move that a chargeback refuses leaves no decision behind', async () => {
  const stall = await server.stall();
  const order = await disputedOrder(stall);
  const asking = await (await desk.order(order)).follow('Release to seller');
  await server.dev('chargeback', { ref: order.ref, step: 'open' });

  expect((await asking.press('Release', { reason: 'Whole' })).text).toContain(
    'frozen until the bank decides',
  );
  expect(await decisionsOf(stall)).toEqual([]);
  expect((await desk.order(order)).text).not.toContain('Release to seller');
});

test.each([
  [' \r\n', 'Say why'],
  ['\u0000', 'Say why'],
  ['x'.repeat(1001), 'Use at most 1000 characters'],
])(
  'a missing or overlong reason is refused beside its field (%#)',
  async (reason, message) => {
    const stall = await server.stall();
    const asking = await (
      await desk.order(await disputedOrder(stall))
    ).follow('Refund buyer');
    const refused = await asking.press('Refund', { reason });
    expect([refused.status, refused.noteOf('reason')]).toEqual([400, message]);
    expect(textsOf(refused, 'textarea')).toEqual([reason.trim()]);
    expect(await decisionsOf(stall)).toEqual([]);
  },
);

test('whatever people typed stays text on every page', async () => {
  const typed = '"></textarea><u>Ọjà</u>';
  const stall = await openStall(
    server,
    { name: typed, description: typed },
    { name: typed },
  );
  const order = await disputedOrder(stall, typed, { buyerName: typed });
  const q = encodeURIComponent(stall.store.handle);
  const pages = [
    await desk.open('/admin'),
    await (await desk.order(order)).follow('Refund buyer'),
    await confirm(
      await desk.order(order),
      'Refund buyer',
      `Refund ₦5,000.00 to ${typed}?`,
      { reason: typed },
    ),
    await desk.order(order),
    await desk.store(stall),
    await desk.open(`/admin/orders?q=${q}`),
    await desk.open(`/admin/stores?q=${q}`),
    await desk.open('/admin/decisions'),
  ];
  for (const page of pages) {
    expect(page.text).toContain(typed);
    expect(page.dom.querySelectorAll('u')).toEqual([]);
    expect(page.html).not.toContain(order.buyerToken);
  }
});

test.each([
  'delete from decisions',
  "update decisions set reviewer = 'x'",
  "update decisions set reason = 'x'",
])('the database refuses to %s', async statement => {
  await confirm(
    await desk.store(await server.stall()),
    'Suspend store',
    'Suspend Test Stall?',
  );
  await expect(sql.raw(statement).execute(db)).rejects.toThrow(
    /stays as it was recorded/,
  );
});
