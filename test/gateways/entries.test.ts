import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { text } from 'node:stream/consumers';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { clientFor } from '../support/client';
import { startTestServer } from '../support/testServer';
import { leastSettings } from './leastSettings';
import { closedPort } from './scriptedServer';

const dev = await startTestServer();

function run(nodeArguments: string[], env: object) {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, TSX_TSCONFIG_PATH: 'server/tsconfig.json', ...env },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  onTestFinished(() => {
    child.kill('SIGKILL');
  });
  const ended = Promise.all([once(child, 'exit'), text(child.stderr)]).then(
    ([[code], complaint]) => ({ code, complaint }),
  );
  return { child, ended };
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
  expect((await buyer.send('GET', '/dev')).status).toBe(404);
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
  paystack.faults.failNext('startCharge', 'slow');
  const paying = buyer.post(`/api/purchases/${buyerToken}/pay`, {
    method: 'transfer',
  });
  await vi.waitUntil(() => paystack.faults.waiting.length === 0, 10_000);
  child.kill('SIGTERM');
  expect((await paying).checkoutUrl).toContain(paystack.url);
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
