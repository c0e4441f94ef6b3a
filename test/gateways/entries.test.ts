import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { text } from 'node:stream/consumers';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { clientFor } from '../support/client';
import { startTestServer } from '../support/testServer';
import { leastSettings } from './leastSettings';
import { closedPort } from './scriptedServer';

const dev = await startTestServer();

function run(entry: string, env: object) {
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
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

function runProduction(env: object) {
  return run('server/dist/main.js', {
    ...leastSettings,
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
  const { child, ended } = runProduction({
    METRICS_PORT: metricsPort,
    PORT: port,
    DATABASE_URL: dev.ctx.settings.databaseUrl,
    PAYSTACK_BASE_URL: paystack.url,
    PAYSTACK_SECRET_KEY: paystack.secretKey,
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

test.each([
  ['the dev entry', (env: object) => run('dev/server/main.ts', env)],
  ['production', runProduction],
])(
  '%s says in one line that the database cannot be reached',
  async (_entry, start) => {
    const place = `127.0.0.1:${await closedPort()}/rumfa`;
    const { ended } = start({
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
