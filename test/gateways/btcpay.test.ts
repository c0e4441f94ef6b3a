import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startCryptoStandIn } from '../../dev/standIns/crypto';
import { createBtcPay } from '../../server/src/gateways/btcpay';
import { scriptedServer } from './scriptedServer';
import { choose } from './hostedPage';

const standIn = await startCryptoStandIn();
const btcPay = createBtcPay(standIn.settings);
afterAll(standIn.close);

const request = {
  amountKobo: 5000_10,
  expiresInMinutes: 30,
  returnUrl: 'https://shop.example.com/o/token',
};
const newInvoice = (gateway = btcPay) =>
  gateway.createInvoice({ ...request, reference: randomUUID() });

async function btcPayAnswering(answer: Parameters<typeof scriptedServer>[0]) {
  const { url } = await scriptedServer(answer);
  return createBtcPay({ ...standIn.settings, baseUrl: url });
}

test.each([
  ['pay', 'settled', 5000_10],
  ['over', 'settled', 10_000_20],
  ['under', 'lapsed', 2500_05],
  ['late', 'lapsed', 5000_10],
])(
  'choosing "%s" on the checkout page leaves the invoice %s',
  async (choice, status, paidKobo) => {
    const { id, checkoutUrl } = await newInvoice();
    expect(await btcPay.findInvoice(id)).toMatchObject({
      status: 'open',
      paidKobo: 0,
    });
    const reply = await choose(checkoutUrl, choice);
    expect(reply.headers.get('location')).toBe(request.returnUrl);
    expect(await btcPay.findInvoice(id)).toMatchObject({
      status,
      paidKobo,
      amountKobo: 5000_10,
      currency: 'NGN',
    });
  },
);

test.each([
  ['New', 'PaidPartial', '19.99', 'open', 19_99],
  ['Processing', 'None', '5000', 'open', 5000_00],
  ['Settled', 'None', '5000.8412', 'settled', 5000_00],
  ['Settled', 'Marked', '0', 'doubtful', 0],
  ['Expired', 'None', '0.0', 'lapsed', 0],
  ['Invalid', 'Marked', '0', 'lapsed', 0],
  ['Invalid', 'None', '5000.00', 'doubtful', 5000_00],
])(
  '%s and %s with %s paid is %s',
  async (status, additionalStatus, paidAmount, expected, paidKobo) => {
    const row = {
      id: 'abc',
      status,
      additionalStatus,
      amount: '5000',
      paidAmount,
      currency: 'NGN',
      metadata: { orderId: 'ours' },
    };
    const gateway = await btcPayAnswering(() => [200, row]);
    expect(await gateway.findInvoice('abc')).toEqual({
      id: 'abc',
      reference: 'ours',
      status: expected,
      amountKobo: 5000_00,
      paidKobo,
      currency: 'NGN',
    });
  },
);

test('an unknown invoice is null, but a wrong key is a fault', async () => {
  expect(await btcPay.findInvoice('unknown')).toBeNull();
  const locked = createBtcPay({ ...standIn.settings, apiKey: 'wrong' });
  await expect(locked.findInvoice('unknown')).rejects.toMatchObject({
    fault: 'unavailable',
  });
});

test('a list of validation errors is a refusal that names the field', async () => {
  const gateway = await btcPayAnswering(() => [
    422,
    [{ path: 'Amount', message: 'Too large' }],
  ]);
  await expect(newInvoice(gateway)).rejects.toMatchObject({
    fault: 'refused',
    message: expect.stringContaining('Amount: Too large'),
  });
});

test('a refund whose reply was lost is found by its note, then claimed', async () => {
  const { id, checkoutUrl } = await newInvoice();
  await expect(btcPay.createRefundClaim(id, 'ours')).rejects.toMatchObject({
    fault: 'refused',
  });
  await choose(checkoutUrl, 'pay');
  expect(await btcPay.findRefundClaim('ours')).toBeNull();

  standIn.faults.failNext('createRefundClaim', 'drop_after_acting');
  await expect(btcPay.createRefundClaim(id, 'ours')).rejects.toMatchObject({
    fault: 'unclear',
  });
  const claim = (await btcPay.findRefundClaim('ours'))!;
  expect(await btcPay.isClaimPaid(claim.id)).toBe(false);
  await choose(claim.claimUrl, 'claim');
  expect(await btcPay.isClaimPaid(claim.id)).toBe(true);
});

test('a claim that is only partly paid out is not paid', async () => {
  const claim = {
    id: 'c',
    amount: '100.00',
    viewLink: 'https://pay.example.com/c',
  };
  const payouts = [
    { state: 'Completed', originalAmount: '60' },
    { state: 'AwaitingApproval', originalAmount: '40' },
  ];
  const gateway = await btcPayAnswering(({ url }) => [
    200,
    url.endsWith('/payouts') ? payouts : claim,
  ]);
  expect(await gateway.isClaimPaid('c')).toBe(false);
});

test('a webhook names its invoice only when it is signed and for our store', async () => {
  const { id } = await newInvoice();
  standIn.webhooks.mode = 'hold';
  standIn.pay(id);
  const { body } = standIn.webhooks.held[0];
  const headers = standIn.webhooks.sign(body);
  expect(btcPay.readWebhook(Buffer.from(body), headers)).toEqual({
    invoiceId: id,
  });
  expect(btcPay.readWebhook(Buffer.from(`${body} `), headers)).toBeNull();
  expect(btcPay.readWebhook(Buffer.from(body), {})).toBeNull();

  const other = createBtcPay({
    ...standIn.settings,
    webhookSecret: 'example-secret',
  });
  const storeless = Buffer.from('{"type":"InvoiceSettled","invoiceId":"abc"}');
  const digest =
    'e0b37b7eddf94f2c75c0104acad9d65c29a8730762ed67c8e002b1fabaf4ccf7';
  expect(
    other.readWebhook(storeless, { 'btcpay-sig': `sha256=${digest}` }),
  ).toEqual({ invoiceId: null });
});
