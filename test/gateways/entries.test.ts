import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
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

test('production has no /dev, and finishes a checkout when told to stop', async () => {
  expect(await run('server/scripts/build.ts', {}).ended).toMatchObject({
    code: 0,
  });
  const { paystack } = dev.standIns;
  const port = await closedPort();
  const { child, ended } = run('server/dist/main.js', {
    ...leastSettings,
    PORT: port,
    DATABASE_URL: dev.ctx.settings.databaseUrl,
    PAYSTACK_BASE_URL: paystack.url,
    PAYSTACK_SECRET_KEY: paystack.secretKey,
  });
  const seller = await dev.newSeller();
  const { buyerToken } = await seller.order(await seller.addItem());
  const buyer = clientFor(`http://127.0.0.1:${port}`);
  await vi.waitFor(() => buyer.get('/ready'), 40_000);
  expect((await buyer.send('GET', '/dev')).status).toBe(404);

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

test('the dev entry says in one line that the database cannot be reached', async () => {
  const place = `127.0.0.1:${await closedPort()}/rumfa`;
  const { ended } = run('dev/server/main.ts', {
    DATABASE_URL: `postgres://me:hidden@${place}`,
  });
  const { code, complaint } = await ended;
  expect(code).toBe(1);
  expect(complaint.trim().split('\n')).toEqual([
    expect.stringContaining(`Cannot use PostgreSQL at ${place}`),
  ]);
  expect(complaint).not.toContain('hidden');
});
