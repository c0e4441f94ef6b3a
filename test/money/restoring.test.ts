import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import {
  dataPlaceOf,
  dropDatabase,
  runOnce,
  withDatabaseName,
} from '../../dev/server/database';
import { auditBooks } from '../../server/src/features/audit';
import { listStaffTasks } from '../../server/src/features/casework';
import { newTestDatabaseUrl } from '../support/database';
import { DAYS, MINUTES } from '../support/market';
import { openTestServer } from '../support/testServer';
import { openStall } from './support';

const [live, backup] = [newTestDatabaseUrl(), newTestDatabaseUrl()];
let server = await openTestServer({ databaseUrl: live, keepData: true });
const port = Number(new URL(server.url).port);

afterAll(async () => {
  await server.close();
  await Promise.all([live, backup].map(dropDatabase));
});

async function restartOn(databaseUrl: string, meanwhile: () => unknown) {
  await server.close();
  await meanwhile();
  server = await openTestServer({ databaseUrl, port, keepData: true });
}

function takeBackup() {
  const [from, to] = [live, backup].map(url => new URL(url).pathname.slice(1));
  return restartOn(live, () =>
    runOnce(
      withDatabaseName(live, 'postgres'),
      `create database ${to} template ${from}`,
    ),
  );
}

/** The providers and the clock carry on from where they were. */
async function restoreBackup() {
  const [from, to] = await Promise.all([live, backup].map(dataPlaceOf));
  await restartOn(backup, () =>
    cp(join(from.parent, from.oid), join(to.parent, to.oid), {
      recursive: true,
    }),
  );
}

test('payouts and refunds made since a backup are not made again from it', async () => {
  const stall = await openStall(server, { stock: 20 });
  const first = await stall.shippedOrder(stall.item);
  const second = await stall.shippedOrder(stall.item, { qty: 2 });
  await stall.shippedOrder(stall.item, { qty: 4 });
  const refunded = [
    await stall.paidOrder(stall.item),
    await stall.paidOrder(stall.item, { method: 'crypto' }),
  ];
  const refundBoth = () =>
    Promise.all(
      refunded.map(({ ref }) => stall.post(`/api/orders/${ref}/refund`)),
    );
  const forgotten = await stall.shippedOrder(stall.item);
  const delayed = await stall.paidOrder(stall.item);
  server.standIns.paystack.behaviour.balance = 'low';
  await stall.act(delayed, 'refund');
  await server.advance();
  await takeBackup();
  await server.anyone.post('/dev/dashboard-refund', {
    ref: delayed.ref,
    amountKobo: 1000_00,
  });
  await refundBoth();
  await stall.act(forgotten, 'refund');
  for (const order of [second, first]) {
    await stall.buyerAct(order, 'confirm');
    await server.advance(10 * MINUTES);
  }

  await restoreBackup();
  expect((await stall.payouts()).data).toEqual([]);
  await refundBoth();
  await server.advance(3 * DAYS);
  await server.advance(10 * MINUTES);

  const { paystack, crypto } = server.standIns;
  const { transfers, refunds } = paystack.statement();
  expect(transfers.map(one => one.amountKobo)).toEqual([
    9600_00, 4800_00, 19_200_00,
  ]);
  expect([refunds.length, crypto.statement().claims.length]).toEqual([4, 1]);
  for (const order of [forgotten, delayed]) {
    expect(await stall.view(order)).toMatchObject({
      status: 'refunded',
      refundUnderWay: false,
    });
  }
  expect(await stall.payouts()).toMatchObject({
    availableKobo: 0,
    heldKobo: 0,
    debtKobo: 0,
    data: [19_200_00, 4800_00, 9600_00].map(amountKobo => ({
      amountKobo,
      status: 'sent',
    })),
  });
  expect([
    await auditBooks(server.ctx.db),
    await listStaffTasks(server.ctx),
  ]).toEqual([[], []]);
});
