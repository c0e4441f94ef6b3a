import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, expect, test } from 'vitest';
import { startPaystackStandIn } from '../../dev/standIns/paystack';
import { createPaystack } from '../../server/src/gateways/paystack';
import { choose } from './hostedPage';

const standIn = await startPaystackStandIn();
const settings = { baseUrl: standIn.url, secretKey: standIn.secretKey };
const paystack = createPaystack(settings);
afterEach(standIn.reset);
afterAll(standIn.close);

const account = { bankCode: '058', accountNumber: '0123456789' };
const returnUrl = 'https://shop.example.com/o/token';

async function newCharge(fields = {}) {
  const request = {
    reference: randomUUID(),
    amountKobo: 5000_00,
    method: 'card' as const,
    email: 'buyer@example.com',
    label: '<b>Buyer</b>',
    returnUrl,
    ...fields,
  };
  return { ...request, url: await paystack.startCharge(request) };
}

async function paidCharge() {
  const { reference } = await newCharge();
  standIn.pay(reference);
  return (await paystack.findCharge(reference))!;
}

async function newTransfer() {
  return {
    reference: randomUUID(),
    amountKobo: 12_000_00,
    recipientCode: await paystack.createRecipient({
      ...account,
      accountName: 'A',
    }),
    reason: 'Payout',
  };
}

test('a card that is declined can then pay on the same page, without scripts', async () => {
  const { url, reference } = await newCharge();
  const page = await (await fetch(url)).text();
  expect(page).toContain('Pay ₦5,000.00');
  expect(page).not.toContain('<b>');
  expect(await paystack.findCharge(reference)).toMatchObject({
    status: 'open',
  });

  await choose(url, 'decline');
  expect(await paystack.findCharge(reference)).toMatchObject({
    status: 'failed',
  });

  const paid = await choose(url, 'pay');
  expect(paid.headers.get('location')).toBe(
    `${returnUrl}?trxref=${reference}&reference=${reference}`,
  );
  const charge = await paystack.findCharge(reference);
  expect(charge).toMatchObject({
    status: 'success',
    amountKobo: 5000_00,
    costKobo: 175_00,
    currency: 'NGN',
  });
  expect(await paystack.findChargeById(charge!.id)).toEqual(charge);
});

test('a stored charge holds no card token and nothing about the payer', async () => {
  expect(JSON.stringify(await paidCharge())).not.toMatch(/AUTH_|last4|buyer@/);
});

test('a reference is refused the second time', async () => {
  const { reference } = await newCharge();
  const transfer = await newTransfer();
  await paystack.sendTransfer(transfer);
  const duplicate = { fault: 'refused', code: 'duplicate_reference' };
  await expect(newCharge({ reference })).rejects.toMatchObject(duplicate);
  await expect(paystack.sendTransfer(transfer)).rejects.toMatchObject(
    duplicate,
  );
});

test('what Paystack does not know is null', async () => {
  expect(await paystack.findCharge('never/made')).toBeNull();
  expect(await paystack.findChargeById('1')).toBeNull();
  expect(await paystack.findTransfer(randomUUID())).toBeNull();
  expect(
    await paystack.resolveAccount({ ...account, accountNumber: '0001234567' }),
  ).toBeNull();
});

test('an account number keeps its leading zero', async () => {
  expect(await paystack.resolveAccount(account)).toBe('TEST ACCOUNT 6789');
});

test('the bank list is paged, cleaned and fetched once', async () => {
  const client = createPaystack(settings);
  standIn.faults.failNext('listBanks', 'server_error');
  await expect(client.listBanks()).rejects.toMatchObject({
    fault: 'unavailable',
  });

  const before = standIn.faults.countOf('listBanks');
  const [banks] = await Promise.all([client.listBanks(), client.listBanks()]);
  await client.listBanks();
  expect(standIn.faults.countOf('listBanks') - before).toBe(2);
  expect(banks).toHaveLength(22);
  expect(banks).toContainEqual({ code: '035A', name: 'ALAT by WEMA' });
  expect(banks.at(-1)).toEqual({ code: '057', name: 'Zenith Bank' });
});

test.each([
  ['success', 'success', 75_00],
  ['pending', 'pending', null],
  ['otp', 'needs_approval', null],
  ['failed', 'failed', null],
  ['reversed', 'reversed', null],
] as const)(
  'a transfer left %s is found as %s',
  async (outcome, status, costKobo) => {
    const transfer = await newTransfer();
    const { reference, amountKobo } = transfer;
    standIn.behaviour.transfers = outcome;
    await paystack.sendTransfer(transfer);
    expect(await paystack.findTransfer(reference)).toEqual({
      reference,
      status,
      amountKobo,
      costKobo,
    });
  },
);

test.each([
  ['refuse', 'refused', false],
  ['rate_limit', 'unavailable', false],
  ['html', 'unavailable', false],
  ['server_error', 'unclear', false],
  ['drop', 'unclear', false],
  ['timeout', 'unclear', false],
  ['server_error_after_acting', 'unclear', true],
  ['drop_after_acting', 'unclear', true],
  ['timeout_after_acting', 'unclear', true],
] as const)('a transfer that meets %s is %s', async (planned, fault, acted) => {
  const timeoutMs = planned.startsWith('timeout') ? 400 : undefined;
  const client = createPaystack({ ...settings, timeoutMs });
  const transfer = await newTransfer();
  standIn.faults.failNext('sendTransfer', planned);
  await expect(client.sendTransfer(transfer)).rejects.toMatchObject({ fault });
  expect((await paystack.findTransfer(transfer.reference)) !== null).toBe(
    acted,
  );
});

test('a rate limit says how long to wait', async () => {
  standIn.faults.failNext('any', 'rate_limit');
  await expect(paystack.resolveAccount(account)).rejects.toMatchObject({
    retryAfterSeconds: 30,
  });
});

test('a low balance is named for transfers and refunds', async () => {
  const refund = {
    chargeId: (await paidCharge()).id,
    amountKobo: 100_00,
    note: '',
  };
  const transfer = await newTransfer();
  standIn.behaviour.balance = 'low';
  const low = { fault: 'refused', code: 'low_balance' };
  await expect(paystack.sendTransfer(transfer)).rejects.toMatchObject(low);
  await expect(paystack.createRefund(refund)).rejects.toMatchObject(low);
});

test('a refund whose reply was lost is found by its note, and not made twice', async () => {
  const { id: chargeId, amountKobo } = await paidCharge();
  const refund = { chargeId, amountKobo, note: 'ours' };
  standIn.faults.failNext('createRefund', 'drop_after_acting');
  await expect(paystack.createRefund(refund)).rejects.toMatchObject({
    fault: 'unclear',
  });
  expect(await paystack.listRefunds(chargeId)).toMatchObject([
    { note: 'ours', status: 'processed', amountKobo },
  ]);
  await expect(paystack.createRefund(refund)).rejects.toMatchObject({
    fault: 'refused',
  });
});

test('refunds are listed past the first page', async () => {
  const { id: chargeId } = await paidCharge();
  for (let count = 0; count < 51; count++) {
    await paystack.createRefund({ chargeId, amountKobo: 50_00, note: '' });
  }
  expect(await paystack.listRefunds(chargeId)).toHaveLength(51);
});

test('a refund that needs an account goes on once it has one', async () => {
  const { id: chargeId, amountKobo } = await paidCharge();
  standIn.behaviour.refunds = 'needs-attention';
  const { id } = await paystack.createRefund({
    chargeId,
    amountKobo,
    note: '',
  });
  expect(await paystack.listRefunds(chargeId)).toMatchObject([
    { status: 'needs_account' },
  ]);
  await paystack.sendRefundToAccount(id, account);
  expect(await paystack.listRefunds(chargeId)).toMatchObject([
    { status: 'processed' },
  ]);
  await expect(paystack.sendRefundToAccount(id, account)).rejects.toMatchObject(
    { fault: 'refused' },
  );
});

test("the stand-in's webhooks pass under both signature schemes", async () => {
  standIn.webhooks.mode = 'hold';
  const charge = await paidCharge();
  const { body } = standIn.webhooks.held.pop()!;
  const headers = standIn.webhooks.sign(body);
  for (const signingSecret of [undefined, standIn.signingSecret]) {
    const { readWebhook } = createPaystack({ ...settings, signingSecret });
    expect(readWebhook(Buffer.from(body), headers, new Date())).toEqual({
      kind: 'charge',
      charge,
    });
  }
});
