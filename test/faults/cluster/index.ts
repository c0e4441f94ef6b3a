import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { sql } from 'kysely';
import { afterAll, afterEach, expect } from 'vitest';
import { dropDatabase, ensureDatabase } from '../../../dev/server/database';
import { startPaystackStandIn } from '../../../dev/standIns/paystack';
import { bundleCode } from '../../../server/scripts/bundleServer';
import { openDatabase } from '../../../server/src/db/connection';
import { leastSettings } from '../../gateways/leastSettings';
import { newTestDatabaseUrl } from '../../support/database';
import { marketAt, type Market } from '../../support/market';

type Member = Market & { child: ChildProcess };

/** Under server/, so that the bundle finds the server's packages. */
async function bundleMember() {
  await mkdir('server/.data', { recursive: true });
  const folder = await mkdtemp(resolve('server/.data/cluster-'));
  await bundleCode(
    join(import.meta.dirname, 'member.ts'),
    join(folder, 'member.mjs'),
  );
  return folder;
}

/** Server processes that share one new database, one processor and one clock. */
export async function openCluster() {
  const databaseUrl = newTestDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const folder = await bundleMember();
  const ownUrl = new URL(databaseUrl);
  ownUrl.searchParams.set('application_name', 'test');
  const { db, pool } = openDatabase(ownUrl.href, () => {});

  let aheadMs = 0;
  const clock = { now: () => new Date(Date.now() + aheadMs) };
  const paystack = await startPaystackStandIn({ clock });
  const processor = {
    baseUrl: paystack.url,
    secretKey: paystack.secretKey,
    timeoutMs: 1000,
  };
  const env = {
    ...leastSettings,
    DATABASE_URL: databaseUrl,
    PHOTO_FOLDER: folder,
    LOG_LEVEL: 'debug',
  };

  const members: Member[] = [];
  const texts: { to: string; text: string }[] = [];
  const crashes: string[] = [];
  let log = '';

  function load() {
    const child = fork(join(folder, 'member.mjs'), {
      execArgv: [],
      silent: true,
    });
    let complaint = '';
    child.stdout!.on('data', line => (log += line));
    child.stderr!.on('data', line => (log += line));
    child.stderr!.on('data', line => (complaint += line));
    child.on('message', ({ sms }: any) => sms && texts.push(sms));
    child.on('close', () => child.killed || crashes.push(complaint));
    return child;
  }

  // The next process loads its code ahead, which keeps restarts short.
  let spare = load();
  const aimWebhooks = () =>
    paystack.webhooks.sendTo(
      ...members.map(({ url }) => `${url}/webhooks/paystack`),
    );
  const tellAll = (path: string, body?: object) =>
    Promise.all(members.map(({ anyone }) => anyone.post(path, body)));

  async function start(options = {}) {
    const child = spare;
    spare = load();
    child.send({ env, processor, aheadMs, ...options });
    const [{ url }] = await Promise.race([
      once(child, 'message'),
      once(child, 'close'),
    ]);
    expect(crashes).toEqual([]);
    const member = { ...marketAt(url), child };
    members.push(member);
    aimWebhooks();
    return member;
  }

  async function kill(member: Member) {
    expect(crashes).toEqual([]);
    members.splice(members.indexOf(member), 1);
    aimWebhooks();
    member.child.kill('SIGKILL');
    await once(member.child, 'close');
  }

  afterEach(() => {
    expect(crashes.splice(0)).toEqual([]);
  });
  afterAll(async () => {
    paystack.webhooks.sendTo();
    [spare, ...members.map(({ child }) => child)].forEach(child =>
      child.kill('SIGKILL'),
    );
    await Promise.all([paystack.close(), pool.end()]);
    await dropDatabase(databaseUrl);
    await rm(folder, { recursive: true });
  });

  return {
    db,
    clock,
    paystack,
    members,
    texts,
    start,
    kill,
    log: () => log,
    sweep: () => tellAll('/dev/sweep'),
    /** Lets work under way end first: a lease must outlast the calls that it covers. */
    async advance(seconds: number) {
      await tellAll('/dev/sweep');
      aheadMs += seconds * 1000;
      await tellAll('/dev/ahead', { aheadMs });
    },
    cutConnections: () =>
      sql`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name <> 'test'
          and backend_type = 'client backend'`.execute(db),
    /** Stands in for the minute after which a job's lock counts as abandoned. */
    ageJobLocks: () =>
      sql`update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute'
        where locked_at is not null`.execute(db),
    async pay({ checkoutUrl }: { checkoutUrl: string }) {
      paystack.pay(checkoutUrl.split('/').at(-1)!);
      await paystack.webhooks.finish();
    },
    linksSentFor: ({ buyerToken }: { buyerToken: string }) =>
      texts.filter(({ text }) => text.includes(buyerToken)).length,
  };
}

export type Cluster = Awaited<ReturnType<typeof openCluster>>;
