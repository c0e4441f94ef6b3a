import { expect, test } from 'vitest';
import { createPaystack } from '../../server/src/gateways/paystack';
import { closedPort, scriptedServer } from './scriptedServer';

const transfer = {
  reference: 'a-reference-of-ours',
  amountKobo: 100_00,
  recipientCode: 'RCP_1',
  reason: 'Payout',
};
const account = { bankCode: '058', accountNumber: '0123456789' };

async function paystackAnswering(status: number, body: unknown) {
  const { url } = await scriptedServer(() => [status, body]);
  return createPaystack({ baseUrl: url, secretKey: 'sk_test_key' });
}

test('a call that never connected certainly did not act', async () => {
  const baseUrl = `http://127.0.0.1:${await closedPort()}`;
  const paystack = createPaystack({ baseUrl, secretKey: 'sk_test_key' });
  await expect(paystack.sendTransfer(transfer)).rejects.toMatchObject({
    fault: 'unavailable',
  });
});

test.each([400, 401])(
  'a wrong key given as %i fails no payout for good',
  async status => {
    const paystack = await paystackAnswering(status, {
      status: false,
      message: 'Invalid key',
    });
    await expect(paystack.sendTransfer(transfer)).rejects.toMatchObject({
      fault: 'unavailable',
    });
    await expect(paystack.findCharge('x')).rejects.toMatchObject({
      fault: 'unavailable',
    });
  },
);

test.each([
  ['a page', '<h1>Welcome</h1>'],
  [
    'a record without an amount',
    { status: true, data: { reference: 'r', status: 'success' } },
  ],
])('a 200 that holds %s leaves a transfer unclear', async (_what, body) => {
  const paystack = await paystackAnswering(200, body);
  await expect(paystack.sendTransfer(transfer)).rejects.toMatchObject({
    fault: 'unclear',
  });
});

test("a proxy's 404 does not pass for a transfer that was never made", async () => {
  const paystack = await paystackAnswering(404, '<h1>Not found</h1>');
  await expect(paystack.findTransfer('r')).rejects.toMatchObject({
    fault: 'unavailable',
  });
});

test.each([
  ['abandoned', 'failed'],
  ['blocked', 'failed'],
  ['rejected', 'failed'],
  ['received', 'needs_approval'],
  ['something-new', 'pending'],
])('the transfer status %s reads as %s', async (status, expected) => {
  const data = { reference: 'r', amount: 100_00, status };
  const paystack = await paystackAnswering(200, { status: true, data });
  expect(await paystack.findTransfer('r')).toMatchObject({ status: expected });
});

test('an error never repeats an account number', async () => {
  const message = `Account ${account.accountNumber} is restricted`;
  const paystack = await paystackAnswering(400, { status: false, message });
  await expect(paystack.resolveAccount(account)).rejects.toThrow(
    'Paystack refused: Account … is restricted',
  );
});

test('one odd row does not cost the whole bank list', async () => {
  const bank = {
    id: 1,
    code: '044',
    name: 'Access Bank ',
    currency: 'NGN',
    active: true,
  };
  const data = [{ ...bank, code: null }, bank, { ...bank, id: 2 }];
  const paystack = await paystackAnswering(200, { status: true, data });
  expect(await paystack.listBanks()).toEqual([
    { code: '044', name: 'Access Bank' },
  ]);
});

test("another charge's refund is never listed as ours", async () => {
  const refund = { status: 'processed', amount: 100_00 };
  const data = [
    { ...refund, id: 1, transaction: 71 },
    { ...refund, id: 2, transaction: 72, dispute: null },
  ];
  const paystack = await paystackAnswering(200, { status: true, data });
  expect(await paystack.listRefunds('72')).toEqual([
    {
      id: '2',
      chargeId: '72',
      status: 'processed',
      amountKobo: 100_00,
      note: null,
      forChargeback: false,
    },
  ]);
});
