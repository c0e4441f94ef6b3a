import { expect, test } from 'vitest';
import { HOURS } from '../support/market';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const newAccount = { bankCode: '044', accountNumber: '0555554321' };

async function payoutCode(seller) {
  await seller.post('/api/store/payout-code');
  return server.lastCode(seller.phone);
}

test('without a code made for it, neither the account nor anything sent with it changes', async () => {
  const seller = await server.newSeller();
  await server.anyone.post('/auth/otp/request', { phone: seller.phone });

  for (const code of [undefined, await server.lastCode(seller.phone)]) {
    const reply = await seller.send('PATCH', '/api/store', {
      ...newAccount,
      city: 'Aba',
      code,
    });
    expect([reply.status, reply.body.error.field]).toEqual([400, 'code']);
  }
  expect(await seller.get('/api/store')).toEqual(seller.store);
});

test('sending the present account again needs no code and pauses nothing', async () => {
  const seller = await server.newSeller();
  const { bankCode, accountNumber } = seller.store;
  expect(await seller.patch('/api/store', { bankCode, accountNumber })).toEqual(
    seller.store,
  );
});

test('a mistyped number leaves the code usable, for one change', async () => {
  const seller = await server.newSeller();
  const code = await payoutCode(seller);
  const change = accountNumber =>
    seller.send('PATCH', '/api/store', { accountNumber, code });

  expect((await change('0001112223')).body.error.field).toBe('accountNumber');
  expect((await change('0111112223')).status).toBe(200);
  expect((await change('0222223334')).body.error.field).toBe('code');
});

test('a change tells the seller and holds payouts for 24 hours', async () => {
  const seller = await server.newSeller();
  await seller.paidOrder(await seller.addItem({ protectDefault: false }));
  const store = await seller.patch('/api/store', {
    ...newAccount,
    code: await payoutCode(seller),
  });

  expect(store).toMatchObject({
    bankName: 'Access Bank',
    accountName: 'TEST ACCOUNT 4321',
    payoutsPausedUntil: expect.any(String),
  });
  expect(store.payoutRecipientCode).not.toBe(seller.store.payoutRecipientCode);
  expect((await server.outbox(seller.phone))[0].body).toMatch(
    /changed to one ending 4321.*24 hours/,
  );
  expect((await seller.get('/api/alerts')).data[0].kind).toBe('account');

  await server.advance(23 * HOURS);
  expect((await server.processor()).transfers).toEqual([]);
  await server.advance(1.5 * HOURS);
  expect((await server.processor()).transfers).toMatchObject([
    { amountKobo: 4800_00 },
  ]);
  expect((await seller.get('/api/payouts')).data[0].note).toContain('4321');
  expect((await seller.get('/api/store')).payoutsPausedUntil).toBeNull();
});
