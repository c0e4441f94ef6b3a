import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { keepToOneMode } from '../../server/src/startChecks';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

test('a database changes between test and live money only until it has a store', async () => {
  await keepToOneMode(server.ctx.db, 'live');
  await server.newSeller();

  await expect(keepToOneMode(server.ctx.db, 'test')).rejects.toThrow(
    'trade in live money',
  );
  await keepToOneMode(server.ctx.db, 'live');
});

test('a server whose database does not answer says that it is not ready', async () => {
  const { db } = server.ctx;
  const waiting: Promise<unknown>[] = [];
  const lock = sql`select pg_advisory_xact_lock(1)`;

  await db.transaction().execute(async holder => {
    await lock.execute(holder);
    waiting.push(...Array.from({ length: 20 }, () => lock.execute(db)));
    expect((await server.anyone.send('GET', '/ready')).status).toBe(503);
  });

  await Promise.all(waiting);
  expect(await server.anyone.get('/ready')).toEqual({ status: 'ok' });
});

test('a running server recovers when a newer one adds columns', async () => {
  await server.ctx.db.connection().execute(async db => {
    const read = (table: 'items' | 'stores') =>
      db.selectFrom(table).selectAll().where('name', '=', 'Cap').execute();
    await read('items');
    await read('stores');
    await sql`alter table items add newer text; alter table stores add newer text`.execute(
      db,
    );

    await expect(read('items')).rejects.toThrow('cached plan');

    expect(await read('items')).toEqual([]);
    expect(await read('stores')).toEqual([]);
  });
});
