import { expect, test, vi } from 'vitest';
import { refundsFeature, retryRefund } from '../../server/src/features/refunds';
import { DAYS, MINUTES } from '../support/market';
import { startMoneyServer } from './support';

const server = await startMoneyServer();
const { paystack, crypto } = server.standIns;
const { gateways } = server.ctx;

const sweepRefunds = () => refundsFeature.sweeps![0].run(server.ctx);

/** BTCPay makes a new claim for every call, so a repeat would pay twice. */
async function refundedCryptoSale() {
  const stall = await server.stall();
  const order = await stall.paidOrder(stall.item, { method: 'crypto' });
  await stall.act(order, 'refund');
  const [{ id }] = (await stall.buyerView(order)).refunds;
  return {
    id,
    claims: () => crypto.statement().claims.filter(({ note }) => note === id),
  };
}

test('a refund retried while its call is under way is made once', async () => {
  crypto.faults.failNext('createRefundClaim', 'slow');
  const { id, claims } = await refundedCryptoSale();
  const slowSweep = sweepRefunds();
  await expect
    .poll(() => crypto.faults.waiting, { timeout: 10_000 })
    .toEqual([]);

  await server.staff(tx => retryRefund(tx, id));
  await Promise.all([slowSweep, sweepRefunds()]);
  await server.settle();

  expect(claims()).toHaveLength(1);
});

test('a process that stalls past its lease leaves the refund to the one that took over', async () => {
  vi.spyOn(gateways.crypto!, 'findRefundClaim').mockImplementationOnce(
    async () => {
      server.clock.advance(3 * MINUTES);
      await sweepRefunds();
      return null;
    },
  );
  const { claims } = await refundedCryptoSale();

  await server.settle();

  expect(claims()).toHaveLength(1);
});

test('a transfer that is slow to show, and whose repeat is refused, is not sent anew', async () => {
  const stall = await server.stall({ protectDefault: false });
  await stall.paidOrder(stall.item);
  paystack.webhooks.mode = 'lose';
  paystack.faults.failNext('sendTransfer', 'drop_after_acting');
  await server.advance(10 * MINUTES);

  vi.spyOn(gateways.processor, 'findTransfer').mockResolvedValueOnce(null);
  paystack.faults.failNext('sendTransfer', 'refuse');
  await server.advance(3 * MINUTES);
  await server.advance(DAYS);

  expect(await stall.transfers()).toMatchObject([{ status: 'success' }]);
});
