import { expect } from 'vitest';
import { auditBooks } from '../../../server/src/features/audit';
import { DAYS } from '../../support/market';
import type { TestServer } from '../../support/testServer';
import type { Round } from './scripts';
import { decideChargeback, plays } from './steps';
import { moneyTasks, settleTask, type Trade } from './trade';

export async function expectSoundBooks({ server, stall }: Trade) {
  expect(await auditBooks(server.ctx.db, stall.storeId)).toEqual([]);
}

/** Webhooks held back earlier arrive, newest first, amid the steps and sweeps. */
export async function playRound(
  server: TestServer,
  trades: Trade[],
  round: Round,
) {
  const { paystack, crypto } = server.standIns;
  server.clock.advance(round.seconds);
  const late = [paystack, crypto].map(({ webhooks }) => {
    webhooks.held.reverse();
    const released = webhooks.release();
    webhooks.mode = round.webhooks;
    return released;
  });
  Object.assign(paystack.behaviour, round.behaviour);
  for (const [call, fault] of round.faults) {
    paystack.faults.failNext(call, fault);
    if (call === 'createRefund') {
      crypto.faults.failNext('createRefundClaim', fault);
    }
  }
  await Promise.all([
    ...late,
    server.background.sweepAll(),
    ...trades.flatMap((trade, at) =>
      round.steps[at].map(step => plays[step.kind](trade, step)),
    ),
  ]);
  await server.drain();
}

/** Does what the providers, buyers and staff are being waited on for. */
async function unblock(trade: Trade) {
  const { paystack, crypto } = trade.server.standIns;
  const { chargebacks, transfers, refunds, claims } = trade.atProviders();
  chargebacks
    .filter(row => row.status === 'open')
    .forEach((row, at) =>
      decideChargeback(trade, row.chargeReference, at % 2 === 0),
    );
  transfers
    .filter(row => row.status === 'pending' || row.status === 'otp')
    .forEach(row => paystack.endTransfer(row.reference, 'success'));
  refunds
    .filter(row => row.status !== 'processed' && row.status !== 'failed')
    .forEach(row => paystack.endRefund(row.id, 'processed'));
  claims.filter(row => !row.paid).forEach(row => crypto.takeClaim(row.id));
  for (const task of await moneyTasks(trade)) {
    await settleTask(trade, task);
  }
}

/**
 * Ends the faults and lets time pass. Lost webhooks stay lost, but for those
 * that we may never ask about: the opening of a chargeback, and a transfer's
 * very late change.
 */
export async function windDown(server: TestServer, trades: Trade[]) {
  const { paystack, crypto } = server.standIns;
  server.standIns.reset();
  await Promise.all([paystack.webhooks.release(), crypto.webhooks.release()]);
  const references = new Set(
    trades.flatMap(trade => {
      const { charges, transfers } = trade.atProviders();
      return [...charges, ...transfers].map(row => row.reference);
    }),
  );
  const surprises = trades.flatMap(trade => trade.surprises);
  await paystack.webhooks.resend(
    ({ event, reference }) =>
      surprises.includes(`${event} ${reference}`) ||
      (references.has(reference) && /dispute\.create|reversed/.test(event)),
  );
  // The first wait outlasts the gap between checks on the oldest checkout page.
  for (const days of [90, 4, 1, 1]) {
    await Promise.all(trades.map(unblock));
    await server.drain();
    await server.advance(days * DAYS);
  }
}
