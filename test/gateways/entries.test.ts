import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { controls } from '../../dev/server/controls';
import { dropDatabase, runOnce } from '../../dev/server/database';
import { clientFor } from '../support/client';
import { newTestDatabaseUrl } from '../support/database';
import { startTestServer } from '../support/testServer';
import { leastSettings } from './leastSettings';
import { closedPort } from './scriptedServer';

const dev = await startTestServer();

function run(nodeArguments: string[], env: object) {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, TSX_TSCONFIG_PATH: 'server/tsconfig.json', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  onTestFinished(() => {
    child.kill('SIGKILL');
  });
  const ended = Promise.all([once(child, 'exit'), text(child.stderr)]).then(
    ([[code], complaint]) => ({ code, complaint }),
  );
  const log: any[] = [];
  createInterface(child.stdout).on('line', line => log.push(JSON.parse(line)));
  return { child, ended, log };
}

async function runProduction(env: object) {
  return run(['server/dist/main.js'], {
    ...leastSettings,
    DATABASE_URL: dev.ctx.settings.databaseUrl,
    SERVER_SECRET: dev.ctx.settings.secret,
    PAYSTACK_BASE_URL: dev.standIns.paystack.url,
    PAYSTACK_SECRET_KEY: dev.standIns.paystack.secretKey,
    SMTP_URL: `smtp://127.0.0.1:${await closedPort()}`,
    PHOTO_FOLDER: tmpdir(),
    ...env,
  });
}

beforeAll(() => {
  execFileSync(process.execPath, [
    '--import',
    'tsx',
    'server/scripts/build.ts',
  ]);
});

test('production has no /dev, keeps metrics apart, and finishes a checkout when told to stop', async () => {
  const { paystack } = dev.standIns;
  const seller = await dev.newSeller();
  const item = await seller.addItem();
  const { buyerToken } = await seller.order(item);
  await dev.pay((await seller.order(item)).ref, { amountKobo: 200_00 });
  await dev.settle();
  const port = await closedPort();
  const metricsPort = await closedPort();
  const { child, ended } = await runProduction({
    METRICS_PORT: metricsPort,
    PORT: port,
  });
  const buyer = clientFor(`http://127.0.0.1:${port}`);
  await vi.waitFor(() => buyer.get('/ready'), 40_000);
  for (const path of ['/dev', '/dev/outbox', '/dev/processor']) {
    expect((await buyer.send('GET', path)).status).toBe(404);
  }
  for (const control of Object.keys(controls)) {
    expect((await buyer.send('POST', `/dev/${control}`, {})).status).toBe(404);
  }
  expect((await buyer.send('GET', '/metrics')).status).toBe(404);
  await buyer.get(`/api/purchases/${buyerToken}`);
  const metrics = await clientFor(`http://127.0.0.1:${metricsPort}`).get(
    '/metrics',
  );
  expect(metrics.split('\n')).toEqual(
    expect.arrayContaining([
      'rumfa_staff_tasks{kind="mismatched_payment"} 1',
      'rumfa_queue_age_seconds{queue="payouts"} 0',
      'rumfa_audit_breaks 0',
      'rumfa_request_duration_seconds_count{method="GET",route="/api/purchases/:buyerToken",status="200"} 1',
    ]),
  );

  const silentVisitor = connect(port, '127.0.0.1');
  await once(silentVisitor, 'connect');
  const slowVisitor = connect(port, '127.0.0.1');
  slowVisitor.write(`GET /api/purchases/${buyerToken} HTTP/1.1\r\n`);
  paystack.faults.failNext('startCharge', 'slow');
  const paying = buyer.post(`/api/purchases/${buyerToken}/pay`, {
    method: 'transfer',
  });
  await vi.waitUntil(() => paystack.faults.waiting.length === 0, 10_000);
  child.kill('SIGTERM');
  expect((await paying).checkoutUrl).toContain(paystack.url);
  slowVisitor.write('Host: shop.example.com\r\n\r\n');
  expect(await text(slowVisitor)).toMatch(/^HTTP\/1.1 200/);
  expect(await ended).toEqual({ code: 0, complaint: '' });
});

test('production reads a workbook', async () => {
  const port = await closedPort();
  const { token } = await dev.newSeller();
  await runProduction({ PORT: port });
  const seller = clientFor(`http://127.0.0.1:${port}`, token);
  await vi.waitFor(() => seller.get('/ready'), 40_000);
  const file = await writeExcelFile([
    ['Name', 'Price', 'Qty'],
    ['Rice', 1800, 4],
  ]).toBuffer();

  const { sample } = await seller.post('/api/items/import?preview=true', file, {
    'content-type': 'application/octet-stream',
  });

  expect(sample).toMatchObject([
    { name: 'Rice', priceKobo: 1800_00, stock: 4 },
  ]);
});

test('production logs its settings, and each service that it cannot use', async () => {
  const { log } = await runProduction({
    PORT: 0,
    PLATFORM_FEE_PRECENT: 2,
    PAYSTACK_SECRET_KEY: leastSettings.PAYSTACK_SECRET_KEY,
    S3_ENDPOINT: `http://127.0.0.1:${await closedPort()}`,
    S3_BUCKET: 'photos',
    S3_ACCESS_KEY_ID: 'key',
    S3_SECRET_ACCESS_KEY: 'secret',
  });

  await expect
    .poll(
      () => log.flatMap(({ msg }) => /(?<=check ).*/.exec(msg) ?? []).sort(),
      { timeout: 40_000 },
    )
    .toEqual([
      'PAYSTACK_SECRET_KEY',
      'PHOTO_FOLDER or the S3 settings',
      'SMTP_URL',
    ]);
  expect(log).toContainEqual(
    expect.objectContaining({ feePercent: 4, paystack: 'test', photos: 'S3' }),
  );
});

async function newDatabase(encoding = 'UTF8') {
  const url = newTestDatabaseUrl();
  const name = new URL(url).pathname.slice(1);
  await runOnce(
    dev.ctx.settings.databaseUrl,
    `create database ${name} template template0 locale 'C' encoding '${encoding}'`,
  );
  onTestFinished(() => dropDatabase(url));
  return { url, name };
}

test('production is not ready, but lives, while its database is away', async () => {
  const { url, name } = await newDatabase();
  const port = await closedPort();
  await runProduction({ DATABASE_URL: url, PORT: port });
  const proxy = clientFor(`http://127.0.0.1:${port}`);
  const order = (statement: string) =>
    runOnce(dev.ctx.settings.databaseUrl, statement);
  await vi.waitFor(() => proxy.get('/ready'), 40_000);

  await order(`alter database ${name} allow_connections false`);
  await order(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
  );
  expect((await proxy.send('GET', '/ready')).status).toBe(503);
  expect(await proxy.get('/health')).toEqual({ status: 'ok' });

  await order(`alter database ${name} allow_connections true`);
  await vi.waitFor(() => proxy.get('/ready'), 10_000);
});

async function refusalToStart(env: object) {
  const { code, complaint } = await (
    await runProduction({ PORT: 0, ...env })
  ).ended;
  expect(code).toBe(1);
  expect(complaint.trim()).not.toContain('\n');
  return complaint;
}

test.each(['LATIN1', 'SQL_ASCII'])(
  'production refuses a %s database',
  async encoding => {
    const { url } = await newDatabase(encoding);
    expect(await refusalToStart({ DATABASE_URL: url })).toContain('UTF-8');
  },
);

test('production refuses a database that a newer release has migrated', async () => {
  const { url } = await newDatabase();
  await runOnce(
    url,
    "create table kysely_migration as select '999_later' as name, now()::text as timestamp",
  );
  expect(await refusalToStart({ DATABASE_URL: url })).toContain(
    'A newer release has migrated this database (999_later)',
  );
});

test('a live key is refused on a database of test trade', async () => {
  await dev.newSeller();
  expect(
    await refusalToStart({ PAYSTACK_SECRET_KEY: `sk_live_${'0'.repeat(40)}` }),
  ).toContain('trade in test money');
});

test('production names a port that is in use', async () => {
  expect(await refusalToStart({ PORT: new URL(dev.url).port })).toContain(
    'Check HOST and PORT',
  );
});

test('the built audit command reads the books', () => {
  const printed = execFileSync(process.execPath, ['server/dist/audit.js'], {
    env: { ...process.env, DATABASE_URL: dev.ctx.settings.databaseUrl },
  });

  expect(String(printed)).toBe('The books balance.\n');
});

test.each([
  [
    'the dev entry',
    (env: object) => run(['--import', 'tsx', 'dev/server/main.ts'], env),
  ],
  ['production', runProduction],
])(
  '%s says in one line that the database cannot be reached',
  async (_entry, start) => {
    const place = `127.0.0.1:${await closedPort()}/rumfa`;
    const { ended } = await start({
      DATABASE_URL: `postgres://me:hidden@${place}`,
    });
    const { code, complaint } = await ended;
    expect(code).toBe(1);
    expect(complaint.trim().split('\n')).toEqual([
      expect.stringContaining(`Cannot use PostgreSQL at ${place}`),
    ]);
    expect(complaint).not.toContain('hidden');
  },
);
