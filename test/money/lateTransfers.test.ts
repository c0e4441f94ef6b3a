import { afterEach, expect, test, vi } from 'vitest';
import {
  handBackPayout,
  takeOverPayout,
} from '../../server/src/features/payouts';
import { GatewayError } from '../../server/src/gateways/gatewayError';
import type { Transfer } from '../../server/src/gateways/paymentProcessor';
import { DAYS, MINUTES } from '../support/market';
import { startMoneyServer } from './support';

const server = await startMoneyServer();
const { paystack } = server;

const SQUARE = { availableKobo: 0, heldKobo: 0, debtKobo: 0 };

afterEach(() => {
  vi.restoreAllMocks();
});

async function failedPayout(how: 'failed' | 'reversed' = 'failed') {
  const stall = await server.stall({ protectDefault: false });
  const order = await stall.paidOrder(stall.item);
  paystack.behaviour.transfers = how;
  await server.advance(10 * MINUTES);
  paystack.behaviour.transfers = 'success';
  const [{ reference }] = await stall.transfers();
  return {
    stall,
    order,
    end: (ending: string) => server.dev('end-transfer', { reference, ending }),
    resend: () => paystack.webhooks.resend(one => one.reference === reference),
    /** From now on, a look-up of this transfer gives that status. */
    looksUpAs(status: () => Transfer['status']) {
      const { processor } = server.ctx.gateways;
      const { findTransfer } = processor;
      vi.spyOn(processor, 'findTransfer').mockImplementation(async asked => {
        const found = await findTransfer(asked);
        return asked === reference ? { ...found!, status: status() } : found;
      });
    },
    received: async () =>
      (await stall.transfers())
        .filter(one => one.status === 'success')
        .map(one => one.amountKobo),
  };
}

test('a failed transfer that succeeds takes its money out of the queue', async () => {
  const { stall, order, end, resend, received } = await failedPayout();

  await end('success');
  await resend();

  expect(await stall.payouts()).toMatchObject({
    ...SQUARE,
    data: [{ status: 'sent', orderRefs: [order.ref] }],
  });
  expect((await stall.view(order)).money.detail).toMatch(/^Paid to your/);
  expect(await stall.alerts('payout')).toMatchObject([
    { body: expect.stringContaining('will not be sent again') },
    { title: 'A payout did not reach your bank' },
  ]);
  await server.advance(8 * DAYS);
  expect([await received(), await stall.tasks()]).toEqual([[4800_00], []]);
});

test('with its webhook lost, it is found before the money is sent again', async () => {
  const { stall, end, received } = await failedPayout();
  paystack.webhooks.mode = 'lose';

  await end('success');
  await server.advance(DAYS);

  expect(await received()).toEqual([4800_00]);
  expect(await stall.payouts()).toMatchObject(SQUARE);
});

test.each(['deliver', 'lose'] as const)(
  'once the money has gone again it is a debt, if webhooks %s',
  async mode => {
    const { stall, end, received } = await failedPayout();
    await server.advance(DAYS);
    paystack.webhooks.mode = mode;

    await end('success');
    await server.advance(mode === 'lose' ? 6 * DAYS : 0);

    expect((await stall.payouts()).debtKobo).toBe(4800_00);
    paystack.reset();
    await stall.paidOrder(stall.item, { qty: 3 });
    await server.advance(10 * MINUTES);
    expect(await received()).toEqual([4800_00, 4800_00, 9600_00]);
  },
);

test('a second try that waits for the processor balance sends only the rest', async () => {
  const { stall, end, received } = await failedPayout();
  await stall.paidOrder(stall.item, { qty: 2 });
  paystack.behaviour.balance = 'low';
  await server.advance(10 * MINUTES);

  await end('success');
  paystack.reset();
  await server.advance(15 * MINUTES);

  expect(await received()).toEqual([4800_00, 9600_00]);
  expect(await stall.payouts()).toMatchObject(SQUARE);
});

test('staff who took the money over are told, and handing it back sends nothing', async () => {
  const { stall, end, received } = await failedPayout();
  const [{ id }] = await stall.tasks();
  await server.staff(tx => takeOverPayout(tx, id));

  await end('success');

  expect((await stall.tasks())[0].problem).toContain('hand it back');
  await server.staff(tx => handBackPayout(tx, id));
  await server.advance();
  expect(await received()).toEqual([4800_00]);
  expect(await stall.payouts()).toMatchObject(SQUARE);
});

test('money protected meanwhile stays held, and repays the debt on release', async () => {
  const { stall, order, end, received } = await failedPayout();
  await stall.act(order, 'protect');

  await end('success');

  expect(await stall.payouts()).toMatchObject({
    heldKobo: 4800_00,
    debtKobo: 4800_00,
  });
  await stall.act(order, 'ship');
  await stall.buyerAct(order, 'confirm');
  await server.advance(10 * MINUTES);
  expect(await received()).toEqual([4800_00]);
  expect(await stall.payouts()).toMatchObject(SQUARE);
});

test('it can still be reversed after that', async () => {
  const { stall, end, received } = await failedPayout();
  await end('success');

  await end('reversed');

  expect((await stall.payouts()).availableKobo).toBe(4800_00);
  await server.advance(DAYS);
  expect(await received()).toEqual([4800_00]);
});

test('news of the failure that comes after the success changes nothing', async () => {
  const stall = await server.stall({ protectDefault: false });
  await stall.paidOrder(stall.item);
  paystack.behaviour.transfers = 'failed';
  paystack.webhooks.mode = 'hold';
  await server.advance(10 * MINUTES);
  paystack.endTransfer((await stall.transfers())[0].reference, 'success');

  paystack.webhooks.held.reverse();
  await paystack.webhooks.release();

  expect(await stall.payouts()).toMatchObject({
    ...SQUARE,
    data: [{ status: 'sent' }],
  });
});

test('one that was sent back is paid again though a look-up still shows its success', async () => {
  const { stall, resend, looksUpAs, received } = await failedPayout('reversed');
  looksUpAs(() => 'success');

  await resend();
  await server.advance(DAYS);

  expect(await received()).toEqual([4800_00]);
  expect(await stall.alerts('payout')).toHaveLength(1);
});

test('a failure heard twice stands though a look-up lags behind it', async () => {
  const { stall, resend, looksUpAs } = await failedPayout();
  looksUpAs(() => 'pending');

  await resend();

  expect((await stall.payouts()).availableKobo).toBe(4800_00);
});

test('one found to be under way again is not said to have gone through', async () => {
  const { stall, looksUpAs } = await failedPayout();
  looksUpAs(() => 'pending');

  await server.advance(DAYS);

  expect((await stall.alerts('payout'))[0]).toMatchObject({
    title: 'An earlier payout is on its way',
  });
  expect(await stall.transfers()).toHaveLength(1);
});

test('one that cannot be looked up holds the next payout for a day, and no longer', async () => {
  const { looksUpAs, received } = await failedPayout();
  looksUpAs(() => {
    throw new GatewayError('unavailable', 'An error occurred');
  });

  await server.advance(DAYS);
  expect(await received()).toEqual([]);
  await server.advance(DAYS);

  expect(await received()).toEqual([4800_00]);
});
