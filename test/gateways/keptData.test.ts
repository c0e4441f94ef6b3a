import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase, ensureDatabase } from '../../dev/server/database';
import { startDevServer } from '../../dev/server/devServer';
import { keptData } from '../../dev/server/keptData';
import { newTestDatabaseUrl } from '../support/database';
import { DAYS, marketAt } from '../support/market';

async function newDatabase() {
  const databaseUrl = newTestDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const { photoFolder, close } = await keptData(databaseUrl);
  onTestFinished(async () => {
    await close();
    await rm(join(photoFolder, '../..'), { recursive: true });
    await dropDatabase(databaseUrl);
  });
  return databaseUrl;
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
  const databaseUrl = await newDatabase();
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

  await dropDatabase(databaseUrl);
  const fresh = await start(databaseUrl);
  expect((await fresh.processor()).charges).toEqual([]);
  expect(+fresh.clock.now()).toBeLessThan(+later);
  expect(await fresh.files.get('kept.jpg')).toBeNull();
});

test('two dev servers on one database share payments, the outbox and the clock', async () => {
  const databaseUrl = await newDatabase();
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
