import { afterEach, expect, test, vi } from 'vitest';
import { listStaffTasks } from '../../server/src/features/casework';
import { retryRefund } from '../../server/src/features/refunds';
import { GatewayError } from '../../server/src/gateways/gatewayError';
import { DAYS, HOURS, MINUTES } from '../support/market';
import { ledgerHolds, startMoneyServer, type Placed } from './support';

const server = await startMoneyServer();
const { paystack } = server;
const { processor } = server.ctx.gateways;

afterEach(() => {
  vi.restoreAllMocks();
});

/** Ways in which the processor's list of refunds can fail to show one. */
const lists = {
  down: async () =>
    paystack.faults.failNext('listRefunds', 'server_error', Infinity),
  empty: async () => vi.spyOn(processor, 'listRefunds').mockResolvedValue([]),
  async stale(order: Placed) {
    const [{ chargeId }] = server.refundsOf(order);
    const listed = await processor.listRefunds(String(chargeId));
    vi.spyOn(processor, 'listRefunds').mockResolvedValue(listed);
  },
};

async function refundedSale(refunds: typeof paystack.behaviour.refunds) {
  const stall = await server.stall();
  const order = await stall.paidOrder(stall.item);
  paystack.behaviour.refunds = refunds;
  await stall.act(order, 'refund');
  await server.advance();
  return { stall, order };
}

async function endLastRefund(order: Placed, ending: 'processed' | 'failed') {
  paystack.endRefund(server.refundsOf(order).at(-1)!.id, ending);
  await server.drain();
}

test.each(['down', 'empty', 'stale'] as const)(
  'our refund ends on its webhook while the list is %s',
  async state => {
    const { stall, order } = await refundedSale('pending');
    await lists[state](order);

    await endLastRefund(order, 'processed');

    expect((await stall.view(order)).refundUnderWay).toBe(false);
    await server.dev('resend', { ref: order.ref });
    await server.advance(2 * HOURS);
    expect(await listStaffTasks(server.ctx, { kind: 'stuck_event' })).toEqual(
      [],
    );
  },
);

test('so does a second try, of which the list shows only the first', async () => {
  const { stall, order } = await refundedSale('failed');
  await lists.stale(order);
  paystack.behaviour.refunds = 'pending';
  const [task] = await stall.tasks();
  await server.staff(tx => retryRefund(tx, task.id));
  await server.advance();

  await endLastRefund(order, 'processed');

  expect((await stall.view(order)).refundUnderWay).toBe(false);
});

test("with the list down, an equal refund's webhook does not end ours", async () => {
  const stall = await server.stall();
  const order = await stall.paidOrder(stall.item);
  await server.dev('dashboard-refund', { ref: order.ref, amountKobo: 2500_00 });
  paystack.behaviour.refunds = 'pending';
  await stall.act(order, 'refund');
  await server.advance();
  await lists.down();

  await server.dev('resend', { ref: order.ref });

  expect((await stall.view(order)).refundUnderWay).toBe(true);
});

test('a dashboard refund taken for ours, which had failed unheard, is booked once', async () => {
  const { stall, order } = await refundedSale('pending');
  const before = await ledgerHolds(server, 'processor');
  await lists.down();
  await endLastRefund(order, 'failed');
  await server.dev('dashboard-refund', { ref: order.ref });
  await endLastRefund(order, 'processed');

  paystack.reset();
  await server.advance(HOURS);

  expect(before - (await ledgerHolds(server, 'processor'))).toBe(5000_00);
  expect(await stall.tasks()).toEqual([]);
});

test('a second half whose webhook outruns the list is not taken for the first', async () => {
  const stall = await server.stall();
  const order = await stall.paidOrder(stall.item);
  const half = { ref: order.ref, amountKobo: 2500_00 };
  await server.dev('dashboard-refund', half);
  await lists.stale(order);
  await server.dev('dashboard-refund', half);
  vi.restoreAllMocks();

  await server.advance(5 * MINUTES);

  expect((await stall.view(order)).status).toBe('refunded');
});

test.each([
  [true, 30 * DAYS],
  [false, 10 * MINUTES],
])(
  'a dashboard refund with no webhook is found before the payout, if protected is %s',
  async (protectDefault, wait) => {
    const stall = await server.stall({ protectDefault });
    const order = await stall.shippedOrder(stall.item);
    paystack.webhooks.mode = 'lose';
    await server.dev('dashboard-refund', { ref: order.ref });

    await server.advance(wait);
    await server.advance(10 * MINUTES);

    expect(await stall.transfers()).toEqual([]);
    expect((await stall.view(order)).status).toBe('refunded');
  },
);

test('a wrong transfer that the processor returned is no refund of ours to finish', async () => {
  const stall = await server.stall();
  const order = await stall.order(stall.item, { method: 'transfer' });
  const [reference] = await server.attemptsOf(order);
  paystack.rejectBankTransfer(reference, 4000_00);
  await server.drain();
  const before = await ledgerHolds(server, 'processor');
  vi.spyOn(processor, 'listRefunds').mockResolvedValue([
    {
      id: '1',
      status: 'processed',
      amountKobo: 4000_00,
      note: null,
      forChargeback: false,
    },
  ]);

  await server.webhook('refund.processed', {
    transaction_reference: reference,
    status: 'processed',
    amount: '400000',
  });

  expect((await stall.buyerView(order)).refunds).toEqual([]);
  expect(await ledgerHolds(server, 'processor')).toBe(before);
});

test.each(['lost', 'late'])(
  'our refund, listed without its note while its reply is %s, is booked once',
  async reply => {
    const { createRefund, listRefunds } = processor;
    vi.spyOn(processor, 'listRefunds').mockImplementation(async chargeId =>
      (await listRefunds(chargeId)).map(one => ({ ...one, note: null })),
    );
    vi.spyOn(processor, 'createRefund').mockImplementationOnce(
      async request => {
        const made = await createRefund(request);
        await paystack.webhooks.resend(
          ({ event }) => event === 'refund.pending',
        );
        if (reply === 'lost') {
          throw new GatewayError('unclear', 'It did not answer');
        }
        return made;
      },
    );
    const { stall, order } = await refundedSale('pending');
    const before = await ledgerHolds(server, 'processor');
    await server.advance(3 * MINUTES);

    await endLastRefund(order, 'processed');
    await server.advance(HOURS);

    expect(before - (await ledgerHolds(server, 'processor'))).toBe(5000_00);
    expect((await stall.view(order)).refundUnderWay).toBe(false);
    expect([server.refundsOf(order).length, await stall.tasks()]).toEqual([
      1,
      [],
    ]);
  },
);
