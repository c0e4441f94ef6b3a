import { afterEach, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer({ startAt: '2027-03-01T09:00:00Z' });
const seller = await server.newSeller();
const item = await seller.addItem({ stock: 100 });
afterEach(server.standIns.reset);

const statusOf = async (ref: string) =>
  (await seller.get(`/api/orders/${ref}`)).status;

test('the server knows the address of the port it was given', async () => {
  expect(server.ctx.settings.publicUrl).toBe(server.app.listeningOrigin);
  expect(await server.anyone.get('/health')).toEqual({ status: 'ok' });
});

test('the clock jumps by the seconds asked for', async () => {
  const before = await server.advance();
  const after = await server.advance(3600);
  expect(before.toISOString()).toMatch(/^2027-03-01T09:0/);
  expect(Math.round((+after - +before) / 60_000)).toBe(60);
});

test('the outbox finds a number in any spelling, newest first, by pages', async () => {
  for (const text of ['one', 'two', 'three']) {
    await server.ctx.gateways.sms!.send({ to: '+2348031234567', text });
  }
  for (const to of ['0803 123 4567', '+2348031234567', '2348031234567']) {
    const first = await server.anyone.get(`/dev/outbox?limit=2&to=${to}`);
    const second = await server.anyone.get(
      `/dev/outbox?limit=2&to=${to}&cursor=${first.nextCursor}`,
    );
    expect(first.data.map(({ body }) => body)).toEqual(['three', 'two']);
    expect(second).toMatchObject({ data: [{ body: 'one' }], nextCursor: null });
  }
});

test.each(['card', 'transfer', 'crypto'])(
  'paying by %s answers once the order is paid and the buyer told',
  async method => {
    const { ref, buyerToken } = await seller.order(item, { method });
    await server.pay(ref, { deliveries: 3 });
    const sent = server.standIns.outbox.messages();
    expect(sent.filter(({ body }) => body.includes(buyerToken))).toHaveLength(
      1,
    );
    expect(await statusOf(ref)).toBe('paid');
  },
);

test('a lost webhook leaves the money taken, and can be sent again', async () => {
  const { ref } = await seller.order(item, { qty: 3 });
  await server.pay(ref, { deliveries: 0 });
  expect((await server.processor()).charges.at(-1).amountKobo).toBe(15_000_00);
  expect(await statusOf(ref)).toBe('awaiting_payment');
  await server.anyone.post('/dev/resend', { ref });
  expect(await statusOf(ref)).toBe('paid');
});

test('held webhooks arrive when delivery resumes', async () => {
  await server.anyone.post('/dev/behaviour', { webhooks: 'hold' });
  const { ref } = await seller.paidOrder(item);
  expect(await statusOf(ref)).toBe('awaiting_payment');
  await server.anyone.post('/dev/behaviour', { webhooks: 'deliver' });
  expect(await statusOf(ref)).toBe('paid');
});

test('each payment takes the newest attempt still unpaid, until none is left', async () => {
  const { ref, buyerToken, checkoutUrl } = await seller.order(item);
  const again = await server.anyone.post(`/api/purchases/${buyerToken}/pay`, {
    method: 'transfer',
  });
  for (const url of [again.checkoutUrl, checkoutUrl]) {
    await server.pay(ref);
    expect(url).toContain((await server.processor()).charges.at(-1).reference);
  }
  await expect(server.pay(ref)).rejects.toThrow('no unpaid payment attempt');
  await expect(server.pay('UNKNOWN')).rejects.toThrow('404');
});

test('moving the clock retries a failing job, and still comes to an end', async () => {
  const buyerPhone = '+2348039990000';
  server.standIns.outbox.failNext('sms', 'unavailable', Infinity);
  await seller.paidOrder(item, { buyerPhone });
  await server.advance();
  expect(await server.outbox(buyerPhone)).toHaveLength(0);

  await server.anyone.post('/dev/reset');
  await server.advance();
  expect(await server.outbox(buyerPhone)).toHaveLength(1);
});

test('the dev page shows codes, and its buttons work or say why not', async () => {
  const code = await server.lastCode(seller.phone);
  expect(await server.anyone.get(`/dev?to=${seller.phone}`)).toContain(
    `>${code}<`,
  );

  const { ref } = await seller.order(item);
  const pressPay = () =>
    fetch(`${server.url}/dev?control=pay`, {
      method: 'POST',
      body: new URLSearchParams({ ref }),
    });
  expect((await pressPay()).redirected).toBe(true);
  expect(await statusOf(ref)).toBe('paid');
  expect(await (await pressPay()).text()).toContain(
    'no unpaid payment attempt',
  );
});
