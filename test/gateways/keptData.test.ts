import { existsSync } from 'node:fs';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import {
  dataPlaceOf,
  dropDatabase,
  withDatabaseName,
} from '../../dev/server/database';
import { startDevServer } from '../../dev/server/devServer';
import { newTestDatabaseUrl } from '../support/database';
import { DAYS, marketAt } from '../support/market';

function newDatabase() {
  const databaseUrl = newTestDatabaseUrl();
  onTestFinished(async () => {
    await dropDatabase(databaseUrl);
    expect(existsSync((await dataPlaceOf(databaseUrl)).parent)).toBe(false);
  });
  return databaseUrl;
}

async function dropByHand(databaseUrl: string) {
  const client = new pg.Client(withDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  await client.query(`drop database ${new URL(databaseUrl).pathname.slice(1)}`);
  await client.end();
}

async function start(databaseUrl: string) {
  const server = await startDevServer({ databaseUrl, port: 0, keepData: true });
  onTestFinished(server.close);
  return {
    ...server,
    ...marketAt(server.url),
    files: server.ctx.gateways.files,
  };
}

test('payments, photos and the clock last exactly as long as their database', async () => {
  const databaseUrl = newDatabase();
  const first = await start(databaseUrl);
  const later = await first.advance(5 * DAYS);
  const seller = await first.newSeller();
  const { ref, buyerToken } = await seller.order(await seller.addItem());
  await first.files.put('kept.jpg', Buffer.from('photo'));
  await first.close();

  const restarted = await start(databaseUrl);
  await restarted.pay(ref);
  const purchase = await restarted.anyone.get(`/api/purchases/${buyerToken}`);
  expect(purchase.status).toBe('paid');
  expect(+restarted.clock.now()).toBeGreaterThan(+later);
  expect(String(await restarted.files.get('kept.jpg'))).toBe('photo');
  await restarted.close();

  await dropByHand(databaseUrl);
  const fresh = await start(databaseUrl);
  expect((await fresh.processor()).charges).toEqual([]);
  expect(+fresh.clock.now()).toBeLessThan(+later);
  expect(await fresh.files.get('kept.jpg')).toBeNull();
});

test('two dev servers on one database share payments, the outbox and the clock', async () => {
  const databaseUrl = newDatabase();
  const [one, other] = await Promise.all([
    start(databaseUrl),
    start(databaseUrl),
  ]);
  const seller = await one.newSeller();
  const { ref } = await seller.order(
    await seller.addItem({ protectDefault: false }),
  );
  await other.pay(ref);
  const later = await other.advance(DAYS);

  expect(await other.lastCode(seller.phone)).toMatch(/^\d{6}$/);
  expect(+one.clock.now()).toBeGreaterThanOrEqual(+later);
  expect((await one.processor()).transfers).toMatchObject([
    { amountKobo: 4800_00, status: 'success' },
  ]);
});
