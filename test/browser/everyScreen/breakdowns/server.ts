import { sql } from 'kysely';
import { dropDatabase } from '../../../../dev/server/database';
import { startDevServer } from '../../../../dev/server/devServer';
import { newTestDatabaseUrl } from '../../../support/database';
import { DAYS, HOURS, marketAt } from '../../../support/market';
import { causeEveryTask } from './everyTask';

// Forked by the tour, which sends it the name of each breakdown to suffer.

const REQUESTS_ALLOWED = 1500;

const databaseUrl = newTestDatabaseUrl();
const server = await startDevServer({
  databaseUrl,
  port: 0,
  logLevel: 'silent',
  rateLimits: { requestsPerIp: { max: REQUESTS_ALLOWED, seconds: HOURS } },
});
const { db } = server.ctx;

const breakdowns = {
  everyTask: () => causeEveryTask(server),
  async brokenBooks() {
    await sql`update orders set fee_kobo = fee_kobo + 1 where status = 'completed'`.execute(
      db,
    );
    await sql`update balances set held = held + 1`.execute(db);
    await marketAt(server.url).advance(DAYS);
  },
  brokenDatabase: () => sql`alter table stores rename to lost`.execute(db),
  async tooManyRequests() {
    for (let sent = 0; sent < REQUESTS_ALLOWED; sent++) {
      await server.app.inject('/favicon.svg');
    }
  },
};
export type Breakdown = keyof typeof breakdowns;

process.on('message', async (name: Breakdown) => {
  await breakdowns[name]();
  process.send!(name);
});
process.once('disconnect', async () => {
  await server.close();
  await dropDatabase(databaseUrl);
  process.exit();
});
process.send!(server.url);
