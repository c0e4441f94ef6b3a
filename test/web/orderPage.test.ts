import { afterEach, expect, test } from 'vitest';
import { MINUTES, newPhone } from '../support/market';
import { startTestServer } from '../support/testServer';
import { plainBrowser } from './plainBrowser';
import { drawJpeg } from './shopping';

const server = await startTestServer();
afterEach(() => server.standIns.reset());

const open = (path: string) =>
  plainBrowser(server.url, { cookies: false }).open(path);
const photo = new File([await drawJpeg()], 'torn.jpg');

async function orderAt(
  stage: 'order' | 'paidOrder' | 'shippedOrder',
  fields = {},
) {
  const seller = await server.newSeller();
  const { ref, buyerToken } = await seller[stage](
    await seller.addItem(),
    fields,
  );
  const reopen = () => open(`/o/${buyerToken}`);
  const stored = () => seller.get(`/api/orders/${ref}`);
  return { seller, ref, buyerToken, reopen, stored, page: await reopen() };
}

test('"I received it" names the amount, then releases the money and queues a payout', async () => {
  const { seller, page, stored } = await orderAt('shippedOrder');
  const question = await page.follow('I received it');
  expect(question.text).toContain('This releases ₦5,000.00 to Test Stall');
  expect((await stored()).status).toBe('shipped');

  expect((await question.press('Yes, I received it')).text).toContain(
    'Completed',
  );
  expect(await stored()).toMatchObject({
    status: 'completed',
    escrow: 'released',
  });
  expect((await seller.get('/api/payouts')).data).toMatchObject([
    { status: 'queued', amountKobo: 4800_00 },
  ]);
});

test('an unpaid order says that the hold has a time limit', async () => {
  const { page } = await orderAt('order');
  expect(page.text).toContain('or 72 hours after your order is sent');
});

test('a paid order shows both buttons, and why they must wait', async () => {
  const { page } = await orderAt('paidOrder');
  const waiting = page.dom.querySelectorAll('main button[disabled]');

  expect(waiting.map(button => button.text)).toEqual([
    'I received it',
    'Report a problem',
  ]);
  expect(page.text).toContain('The seller has not marked it shipped yet');
});

test('a report with photos disputes the order, and both sides then show', async () => {
  const { seller, ref, page, reopen, stored } = await orderAt('shippedOrder');
  const report = await page.follow('Report a problem');
  await report.press('Send report', {
    reason: 'It came torn',
    photos: [photo, photo],
  });
  expect(await stored()).toMatchObject({ status: 'disputed', escrow: 'held' });

  await seller.post(`/api/orders/${ref}/answer`, {
    response: 'It left here whole',
  });
  const { text, dom } = await reopen();
  expect(text).toContain('It came torn');
  expect(text).toContain('It left here whole');
  const shown = await Promise.all(
    dom
      .querySelectorAll('.evidence img')
      .map(img => fetch(img.attributes.src!)),
  );
  expect(shown.map(({ status }) => status)).toEqual([200, 200]);
});

test.each([
  [
    'a file that is no photo',
    [new File(['words'], 'notes.txt'), photo],
    'notes.txt was left out',
    1,
  ],
  [
    'a photo over the limit',
    [new File([Buffer.alloc(11 * 2 ** 20)], 'huge.jpg'), photo],
    'under 10 MB',
    1,
  ],
  ['a fifth photo', Array(5).fill(photo), 'Add at most 4 photos', 4],
])(
  '%s is named, and the rest of the report is kept',
  async (_, photos, message, kept) => {
    const { page, stored } = await orderAt('shippedOrder');
    const report = await page.follow('Report a problem');
    const refused = await report.press('Send report', {
      reason: 'Wrong colour',
      photos,
    });
    expect(refused.noteOf('photos')).toContain(message);
    expect((await stored()).status).toBe('shipped');

    await refused.press('Send report');
    const { dispute } = await stored();
    expect(dispute.reason).toBe('Wrong colour');
    expect(dispute.buyerEvidence).toHaveLength(kept);
  },
);

test('a refund that needs bank details asks for them, and reads "Refunded" only once sent', async () => {
  const { seller, ref, reopen } = await orderAt('paidOrder', {
    method: 'transfer',
  });
  server.standIns.paystack.behaviour.refunds = 'needs-attention';
  await seller.post(`/api/orders/${ref}/refund`);
  await server.advance(MINUTES);
  server.standIns.reset();

  const owed = await reopen();
  expect(owed.text).not.toMatch(/refunded/i);
  const form = await owed.follow('Give your bank details');
  const refused = await form.press('Send my refund', {
    bankCode: 'Zenith',
    accountNumber: '12345',
  });
  expect(refused.noteOf('accountNumber')).toBe(
    'Enter the 10-digit account number',
  );
  await refused.press('Send my refund', { accountNumber: '012 345 6789' });
  await server.advance(MINUTES);
  expect((await reopen()).text).toContain('Refunded');
  expect((await server.processor()).refunds).toMatchObject([
    { amountKobo: 5000_00, status: 'processed' },
  ]);
});

test('a crypto refund shows its claim link', async () => {
  const { seller, ref, reopen } = await orderAt('paidOrder', {
    method: 'crypto',
  });
  await seller.post(`/api/orders/${ref}/refund`);
  await server.advance(MINUTES);
  expect((await (await reopen()).follow('Claim your refund')).html).toContain(
    'Send to my wallet',
  );
});

test('a dropped order can be ordered again', async () => {
  const { page, stored } = await orderAt('order', { qty: 2 });
  const dropped = await page.press('Drop this order');
  expect((await stored()).status).toBe('cancelled');
  expect((await dropped.follow('Order again')).text).toContain(
    'Total₦10,000.00',
  );
});

test('only a paid order has a receipt, which leaves the order link out', async () => {
  const { ref, buyerToken, reopen } = await orderAt('order');
  expect((await open(`/o/${buyerToken}/receipt`)).text).not.toContain(
    'Receipt',
  );

  await server.pay(ref);
  const { text } = await (await reopen()).follow('Receipt');
  expect(text).toContain(ref);
  expect(text).toContain('Total paid₦5,000.00');
  expect(text).not.toContain(buyerToken);
});

test('"Find my order" shows orders only after the right code', async () => {
  const phone = newPhone();
  const { ref, buyerToken } = await orderAt('paidOrder', { buyerPhone: phone });
  const find = await open('/find');
  expect((await find.press('Send code')).noteOf('phone')).toContain(
    'Nigerian mobile number',
  );

  const asked = await find.press('Send code', {
    phone: phone.replace('+234', '0'),
  });
  const code = await server.lastCode(phone);
  const wrong = await asked.press('Show my orders', {
    code: code === '000000' ? '111111' : '000000',
  });
  expect(wrong.noteOf('code')).toMatch(/code/);
  expect(wrong.html).not.toContain(buyerToken);

  const found = await wrong.press('Show my orders', { code });
  expect((await found.follow(ref)).url.pathname).toBe(`/o/${buyerToken}`);
});
