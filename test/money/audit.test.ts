import { execFile } from 'node:child_process';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { auditBooks, latestAudit } from '../../server/src/features/audit';
import { post } from '../../server/src/features/ledger';
import { DAYS, MINUTES } from '../support/market';
import { startMoneyServer } from './support';

const server = await startMoneyServer();
const { db, settings } = server.ctx;
const stall = await server.stall();
const { storeId } = stall;
const held = await stall.view(await stall.paidOrder(stall.item));
const paidOut = await stall.view(
  await stall.paidOrder(await stall.addItem({ protectDefault: false })),
);
await server.advance(10 * MINUTES);

function runAuditCommand() {
  const env = { ...process.env, DATABASE_URL: settings.databaseUrl };
  return new Promise(resolve =>
    execFile(
      process.execPath,
      ['--import', 'tsx', 'server/src/audit.ts'],
      { env },
      (error, printed) => resolve({ code: error?.code ?? 0, printed }),
    ),
  );
}

const onOrder = (order: any, changes: string) =>
  `update orders set ${changes} where id = '${order.id}'`;

test.each([
  [
    'money is held for it',
    held.ref,
    onOrder(held, "status = 'completed', escrow = 'released'"),
  ],
  [
    'escrow does not hold its total',
    paidOut.ref,
    onOrder(paidOut, "protected = true, escrow = 'held'"),
  ],
  [
    'both paid out and refunded',
    paidOut.ref,
    onOrder(paidOut, "status = 'refunded'"),
  ],
  [
    'exactly what its buyer paid',
    held.ref,
    'update payments set received_kobo = received_kobo + 1',
  ],
  [
    'pay out its amount exactly once',
    paidOut.ref,
    "update payouts set stage = 'failed'",
  ],
  ['balances differ', stall.store.handle, 'update balances set available = 1'],
])(
  'the audit notices that "%s", and says where',
  async (problem, subject, damage) => {
    const trial = await db.startTransaction().execute();
    await sql.raw(damage).execute(trial);
    const breaks = await auditBooks(trial).finally(() =>
      trial.rollback().execute(),
    );

    expect(breaks).toContainEqual({
      subject: expect.stringContaining(subject),
      problem: expect.stringContaining(problem),
    });
  },
);

test('the command and the daily run both name a broken order', async () => {
  await sql.raw(onOrder(held, 'fee_kobo = fee_kobo + 1')).execute(db);
  await server.advance(DAYS);
  const failing = await runAuditCommand();
  await sql.raw(onOrder(held, 'fee_kobo = fee_kobo - 1')).execute(db);

  expect(failing).toEqual({
    code: 1,
    printed: expect.stringContaining(`${held.ref}: The fee kept`),
  });
  expect((await latestAudit(server.ctx))?.breaks[0].subject).toBe(held.ref);
  expect(await runAuditCommand()).toEqual({
    code: 0,
    printed: 'The books balance.\n',
  });
  await server.advance(DAYS);
  expect((await latestAudit(server.ctx))?.breaks).toEqual([]);
});

test('the ledger refuses an edit, a repeated cause and an overdraft', async () => {
  const twice = server.staff(async tx => {
    await post(tx, { cause: 'trial:1', storeId }, [['held', 'available', 1]]);
    await post(tx, { cause: 'trial:1', storeId }, [['fees', 'costs', 2]]);
  });
  await expect(twice).rejects.toThrow('posted_once');
  await expect(
    server.staff(tx =>
      post(tx, { cause: 'trial:2', storeId }, [['available', 'buyers', 1]]),
    ),
  ).rejects.toThrow('balances_available_check');
  await expect(
    sql`update postings set amount_kobo = 1`.execute(db),
  ).rejects.toThrow('append-only');
  await expect(sql`delete from postings`.execute(db)).rejects.toThrow(
    'append-only',
  );
});
