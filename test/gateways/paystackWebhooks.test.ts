import { createHmac } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPaystack } from '../../server/src/gateways/paystack';

const settings = { baseUrl: 'http://127.0.0.1', secretKey: 'sk_live_key' };
const byKey = createPaystack(settings);
const bySecret = createPaystack({ ...settings, signingSecret: 'whsec_new' });
const now = new Date('2027-03-01T09:00:00Z');

const hmac = (key: string, text: string) =>
  createHmac('sha512', key).update(text).digest('hex');
const keyHeader = (text: string) => ({
  'x-paystack-signature': hmac(settings.secretKey, text),
});

function timedHeader(text: string, secondsAgo = 0) {
  const time = +now / 1000 - secondsAgo;
  const [old, current] = ['whsec_old', 'whsec_new'].map(secret =>
    hmac(secret, `${time}.${text}`),
  );
  return { 'paystack-signature': `t=${time},v1=k1:${old},v1=k2:${current}` };
}

function read(event: string, data: unknown) {
  const text = JSON.stringify({ event, data });
  return byKey.readWebhook(Buffer.from(text), keyHeader(text), now);
}

const domain = 'live';
const charge = {
  id: 7_000_000_001,
  domain,
  status: 'success',
  reference: 'ours',
  amount: 2500_00,
  currency: 'NGN',
};
const text = JSON.stringify(
  { event: 'charge.success', data: { ...charge, note: 'Ọ̀ṣun ₦' } },
  null,
  3,
);
const body = Buffer.from(text);

test('a signature covers the bytes as sent, spacing included', () => {
  expect(byKey.readWebhook(body, keyHeader(text), now)?.kind).toBe('charge');
  const respaced = JSON.stringify(JSON.parse(text));
  expect(byKey.readWebhook(body, keyHeader(respaced), now)).toBeNull();
  expect(byKey.readWebhook(body, {}, now)).toBeNull();
});

test('changing any byte breaks both signatures', () => {
  fc.assert(
    fc.property(
      fc.nat(body.length - 1),
      fc.integer({ min: 1, max: 255 }),
      (index, step) => {
        const changed = Buffer.from(body);
        changed[index] += step;
        expect(byKey.readWebhook(changed, keyHeader(text), now)).toBeNull();
        expect(
          bySecret.readWebhook(changed, timedHeader(text), now),
        ).toBeNull();
      },
    ),
  );
});

test.each([
  [0, true],
  [300, true],
  [301, false],
  [-301, false],
])('a timed signature %i seconds old is accepted: %s', (age, accepted) => {
  expect(bySecret.readWebhook(body, timedHeader(text, age), now) !== null).toBe(
    accepted,
  );
});

test('once a signing secret is set, the older signature is not enough', () => {
  expect(bySecret.readWebhook(body, keyHeader(text), now)).toBeNull();
});

test('an empty key signs nothing', () => {
  const keyless = createPaystack({ ...settings, secretKey: '' });
  const headers = { 'x-paystack-signature': hmac('', text) };
  expect(keyless.readWebhook(body, headers, now)).toBeNull();
});

test('a charge without fees or a requested amount is still read', () => {
  expect(
    read('charge.success', { ...charge, fees: null, metadata: 0 }),
  ).toMatchObject({
    charge: { id: '7000000001', amountKobo: 2500_00, costKobo: 0 },
  });
});

test.each([
  [
    'charge.success',
    { ...charge, domain: 'test' },
    'charge.success is not from live mode',
  ],
  [
    'charge.success',
    { ...charge, currency: null },
    'charge.success has no usable currency',
  ],
  [
    'charge.success',
    { ...charge, amount: 10.5 },
    'charge.success has no usable amount',
  ],
  ['invoice.create', { domain }, 'invoice.create is not used'],
])('a signed %s that cannot be used says why (%#)', (event, data, reason) => {
  const kind = reason.includes('usable') ? 'unreadable' : 'ignored';
  expect(read(event, data)).toEqual({ kind, reason });
});

test('a rejected bank transfer has its figures as text and its mode on the customer', () => {
  const data = {
    bank_transfer: { amount: '90000', transaction_id: '7000000001' },
    customer: { domain },
  };
  expect(read('bank.transfer.rejected', data)).toEqual({
    kind: 'transfer_rejected',
    chargeId: '7000000001',
    amountKobo: 900_00,
  });
});

test.each([
  ['pending', '70000', 'pending'],
  ['processing', '70000', 'pending'],
  ['processed', '70000', 'processed'],
  ['failed', 70000, 'failed'],
  ['needs-attention', 70000, 'needs_account'],
])('refund.%s with the amount %j is %s', (status, amount, expected) => {
  const data = { domain, status, amount, transaction_reference: 'ours' };
  expect(read(`refund.${status}`, data)).toEqual({
    kind: 'refund',
    chargeReference: 'ours',
    status: expected,
    amountKobo: 700_00,
  });
});

test.each([
  ['create', 'awaiting-merchant-feedback', null, 'open'],
  ['remind', 'awaiting-bank-feedback', 'declined', 'open'],
  ['resolve', 'resolved', 'declined', 'won'],
  ['resolve', 'resolved', 'merchant-accepted', 'lost'],
  ['resolve', 'resolved', 'auto-accepted', 'lost'],
])(
  'a chargeback at %s, %s and %s, is %s',
  (step, status, resolution, expected) => {
    const dueAt = '2027-03-02T01:00:00.000Z';
    const data = {
      id: 12,
      domain,
      status,
      resolution,
      refund_amount: 2500_00,
      dueAt,
      transaction: charge,
      transaction_reference: null,
    };
    expect(read(`charge.dispute.${step}`, data)).toEqual({
      kind: 'chargeback',
      chargeback: {
        id: '12',
        chargeReference: 'ours',
        status: expected,
        amountKobo: 2500_00,
        dueAt,
      },
    });
  },
);

test('no signed body makes the reader throw', () => {
  const events = fc.constantFrom(
    'charge.success',
    'transfer.failed',
    'refund.processed',
    'charge.dispute.create',
    'bank.transfer.rejected',
  );
  const changes = fc.dictionary(
    fc.constantFrom(...Object.keys(charge), 'customer', 'transaction'),
    fc.jsonValue(),
  );
  fc.assert(
    fc.property(events, changes, (event, changed) => {
      expect(read(event, { ...charge, ...changed })).toHaveProperty('kind');
    }),
  );
});
