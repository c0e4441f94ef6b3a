import { once } from 'node:events';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { migrations } from '../../server/src/db/migrations';
import { auditBooks } from '../../server/src/features/audit';
import { openChat } from '../support/chats';
import { clientFor } from '../support/client';
import { DAYS, HOURS, newPhone } from '../support/market';
import { listen } from '../support/sockets';
import { openCluster } from './cluster';
import { persist } from './cluster/trading';

const cluster = await openCluster();
const { db, paystack } = cluster;
const [one, two, third] = await Promise.all([
  cluster.start(),
  cluster.start(),
  cluster.start(),
]);
await cluster.kill(third);

const soon = (read: () => unknown) => expect.poll(read, { timeout: 20_000 });
const count = async (rows: string) =>
  (await sql.raw(`select from ${rows}`).execute(db)).rows.length;

async function paidOrder(seller) {
  const order = await seller.order(await seller.addItem());
  await cluster.pay(order);
  return order;
}

test('servers that start together on an empty database migrate it once', async () => {
  expect(await count('kysely_migration')).toBe(Object.keys(migrations).length);
  expect(await two.anyone.get('/ready')).toEqual({ status: 'ok' });
});

test('events and sign-outs reach a socket on the other server', async () => {
  const seller = await one.newSeller();
  const socket = await listen(two, { token: seller.token });
  const chat = await openChat(one, seller);
  const body = '₦'.repeat(1000);
  await chat.sellerSays(body);
  await soon(() => socket.heard('message:new')).toMatchObject([{ body }]);

  await seller.post('/auth/sign-out');
  await soon(socket.isConnected).toBe(false);
});

test('buyers on both servers hear that the assistant is off', async () => {
  const seller = await one.newSeller();
  const buyers = await Promise.all(
    [one, two].map(async server =>
      listen(server, { chatToken: (await openChat(server, seller)).chatToken }),
    ),
  );

  await seller.patch('/api/store', { assistantEnabled: false });

  for (const buyer of buyers) {
    await soon(() => buyer.heard('conversation:mode')).toMatchObject([
      { mode: 'seller' },
    ]);
  }
});

test('limits on codes and on guesses are shared', async () => {
  const phone = newPhone();
  const replies: any[] = [];
  for (const { anyone } of [one, two, one, two, one, two]) {
    replies.push(await anyone.send('POST', '/auth/otp/request', { phone }));
  }
  expect(replies.map(({ status }) => status === 429)).toEqual([
    false,
    false,
    false,
    false,
    false,
    true,
  ]);

  const code = await one.lastCode(phone);
  const wrong = code === '000000' ? '111111' : '000000';
  await Promise.all(
    [one, two, one, two, one].map(({ anyone }) =>
      anyone.send('POST', '/auth/otp/verify', { phone, code: wrong }),
    ),
  );
  const { body } = await two.anyone.send('POST', '/auth/otp/verify', {
    phone,
    code,
  });
  expect(body.error.code).toBe('code_locked');
});

test('each reminder, release and payout happens once when both sweep', async () => {
  const orders = await Promise.all(
    Array.from({ length: 12 }, async () => {
      const seller = await one.newSeller();
      const order = await paidOrder(seller);
      await seller.post(`/api/orders/${order.ref}/ship`);
      return order;
    }),
  );
  for (let passed = 0; passed < 9 * DAYS; passed += 20 * HOURS) {
    await cluster.advance(20 * HOURS);
  }
  await soon(() => count('graphile_worker.jobs')).toBe(0);
  expect(orders.map(cluster.linksSentFor)).toEqual(orders.map(() => 3));
  expect(paystack.statement().transfers).toMatchObject(
    orders.map(() => ({ amountKobo: 4800_00 })),
  );
  expect(await auditBooks(db)).toEqual([]);
});

test('sockets reconnect, and events and jobs flow, after each cut of the connections', async () => {
  const seller = await one.newSeller();
  const socket = await listen(two, { token: seller.token });
  for (let cut = 0; cut < 2; cut++) {
    await cluster.cutConnections();
    await soon(socket.isConnected).toBe(false);
    await socket.connect();
    const order = await paidOrder(seller);
    await seller.post(`/api/orders/${order.ref}/ship`);
    await soon(() => socket.heard('order:update')).toContainEqual(
      expect.objectContaining({ ref: order.ref, status: 'shipped' }),
    );
    await soon(() => cluster.linksSentFor(order)).toBe(2);
  }
});

test('the log of a whole sale, failures included, holds no code, token, link or number', async () => {
  const accountNumber = '0246813579';
  const buyer = { buyerPhone: newPhone(), buyerEmail: 'buyer@example.com' };
  const seller = await one.newSeller({ accountNumber });
  paystack.faults.failNext('resolveAccount', 'server_error');
  await seller.send('POST', '/api/banks/resolve', {
    bankCode: '044',
    accountNumber,
  });
  const order = await seller.order(await seller.addItem(), buyer);
  const purchase = `/api/purchases/${order.buyerToken}`;
  await cluster.pay(order);
  const { chatToken } = await one.anyone.post(`${purchase}/chat`);
  await listen(one, { chatToken, buyerToken: order.buyerToken });
  const paths = [`/o/${order.buyerToken}`, purchase, `/api/chats/${chatToken}`];
  for (const path of paths.flatMap(start => [
    start,
    `${start}/nowhere`,
    `${start}/%zz`,
  ])) {
    await seller.send('GET', path);
    await seller.send('PUT', path, Buffer.from(`{${accountNumber}`), {
      'content-type': 'application/json',
    });
  }
  await sql`alter table orders rename to hidden`.execute(db);
  const failed = await one.anyone.send('GET', paths[0]);
  await sql`alter table hidden rename to orders`.execute(db);
  expect(failed.status).toBe(500);
  await seller.post(`/api/orders/${order.ref}/ship`);
  await one.anyone.post(`${purchase}/confirm`);
  paystack.faults.failNext('sendTransfer', 'drop_after_acting');
  await cluster.advance(HOURS);
  await cluster.sweep();

  await soon(cluster.log).toContain('a row of payouts will be tried again');
  const secrets = [
    `\\b${await one.lastCode(seller.phone)}\\b`,
    seller.token,
    order.buyerToken,
    order.checkoutUrl,
    chatToken,
    accountNumber,
    buyer.buyerEmail,
    ...[seller.phone, buyer.buyerPhone].map(phone => phone.slice(4)),
  ];
  const leak = new RegExp(secrets.join('|'));
  expect(
    cluster
      .log()
      .split('\n')
      .filter(line => leak.test(line)),
  ).toEqual([]);
});

/** Leaves one server, which is in the middle of sending an order's link. */
async function caughtSending() {
  const seller = await cluster.members[0].newSeller();
  const order = await seller.order(await seller.addItem());
  await soon(() => count('graphile_worker.jobs')).toBe(0);
  await Promise.all([...cluster.members].map(cluster.kill));
  const member = await cluster.start({ smsHangs: true });
  await Promise.all([once(member.child, 'message'), cluster.pay(order)]);
  return { member, order, seller: clientFor(member.url, seller.token) };
}

test('an order link that a killed server was sending goes out a minute later', async () => {
  const { member, order } = await caughtSending();
  await cluster.kill(member);
  await cluster.start();
  await cluster.sweep();
  expect(await count('graphile_worker.jobs where locked_at is not null')).toBe(
    1,
  );
  await cluster.ageJobLocks();
  await cluster.sweep();
  await soon(() => cluster.linksSentFor(order)).toBe(1);
});

test('jobs still run after a connection is cut just as one is being ticked off', async () => {
  const { member, order, seller } = await caughtSending();
  await db.transaction().execute(async holder => {
    await sql`select from graphile_worker._private_jobs for update`.execute(
      holder,
    );
    member.child.send('go on');
    await soon(() =>
      count(
        "pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      ),
    ).toBe(1);
    await cluster.cutConnections();
  });
  member.child.on(
    'message',
    ({ hanging }: any) => hanging && member.child.send('go on'),
  );
  await persist(() => seller.post(`/api/orders/${order.ref}/ship`));
  await soon(() => cluster.linksSentFor(order)).toBe(2);
});
