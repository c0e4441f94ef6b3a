import { DAY_MS, MINUTE_MS, later, type Store } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { inTransaction } from '../../db/transaction';
import { GatewayError } from '../../gateways/gatewayError';
import { getStore } from '../stores';
import { LAST_LOOK_MS, fixPayout, putPayoutBack } from './fixing';
import { failPayout, lookUpTransfer, recordTransfer } from './outcomes';
import { isTooSmall, queuePayout } from './queue';
import { lockPayout, savePayout, type PayoutRow } from './records';
import { destinationOf, stoppageOf } from './wording';

const RETRY_MS = 15 * MINUTE_MS;
// How long after its failure a transfer that cannot be looked up stops others.
const DOUBT_MS = 2 * DAY_MS;

function soon(ctx: Context): Date {
  return later(ctx.clock.now(), RETRY_MS);
}

/** Puts the payout off if the store may not be paid now. */
async function waitsOnStore(
  ctx: Context,
  payout: PayoutRow,
  store: Store,
): Promise<boolean> {
  const stoppage = stoppageOf(store, ctx.clock.now());
  if (stoppage) {
    await savePayout(ctx, payout, { checkAt: stoppage.until ?? soon(ctx) });
  }
  return stoppage !== null;
}

function closePayout(ctx: Context, due: PayoutRow): Promise<void> {
  return inTransaction(ctx, async tx => {
    const { payout, balances } = await lockPayout(tx, due);
    const store = await getStore(tx, due.storeId);
    const putOff = Number(payout?.checkAt) > Number(due.checkAt);
    if (
      payout?.stage !== 'open' ||
      putOff ||
      (await waitsOnStore(tx, payout, store))
    ) {
      return;
    }
    await (isTooSmall(payout)
      ? savePayout(tx, payout, { problem: null, checkAt: null })
      : fixPayout(tx, payout, balances));
  });
}

/** What was refused may be only the repeat of a call that did get through. */
async function refuse(ctx: Context, refused: PayoutRow): Promise<void> {
  if (await lookUpTransfer(ctx, refused)) {
    return;
  }
  await inTransaction(ctx, async tx => {
    const { payout } = await lockPayout(tx, refused);
    if (payout?.stage === 'sending') {
      await failPayout(tx, payout, 'refused');
    }
  });
}

/** A transfer that failed lately may have gone since, with this same money. */
async function recheckFailures(ctx: Context, storeId: string): Promise<void> {
  const { rows } = await sql<PayoutRow>`
    select * from payouts
    where store_id = ${storeId} and stage = 'failed' and check_at is not null
  `.execute(ctx.db);
  for (const failed of rows) {
    const doubtEnds = Number(failed.checkAt) - LAST_LOOK_MS + DOUBT_MS;
    await lookUpTransfer(ctx, failed).catch(err => {
      if (
        !(err instanceof GatewayError) ||
        Number(ctx.clock.now()) < doubtEnds
      ) {
        throw err;
      }
    });
  }
}

/**
 * Notes that a call is about to be made. A payout that the processor cannot
 * have is withdrawn instead if the store has come to owe us since it was fixed.
 */
function clearForSending(
  ctx: Context,
  due: PayoutRow,
  destination: string,
): Promise<boolean> {
  return inTransaction(ctx, async tx => {
    const { payout, balances } = await lockPayout(tx, due);
    if (payout?.stage !== 'sending') {
      return false;
    }
    const stillOurs = !payout.destination || payout.problem === 'low_balance';
    if (stillOurs && balances.debt > 0) {
      await putPayoutBack(tx, payout, 'withdrawn');
      await queuePayout(tx, payout.storeId, 0);
      return false;
    }
    await savePayout(tx, payout, { destination, problem: null });
    return true;
  });
}

async function send(ctx: Context, payout: PayoutRow): Promise<void> {
  const store = await getStore(ctx, payout.storeId);
  if (await waitsOnStore(ctx, payout, store)) {
    return;
  }
  if (!store.payoutRecipientCode) {
    return refuse(ctx, payout);
  }
  await recheckFailures(ctx, store.id);
  if (!(await clearForSending(ctx, payout, destinationOf(store)))) {
    return;
  }
  try {
    const transfer = await ctx.gateways.processor.sendTransfer({
      reference: payout.providerRef,
      amountKobo: payout.amountKobo,
      recipientCode: store.payoutRecipientCode,
      reason: 'Rumfa payout',
    });
    await recordTransfer(ctx, payout, transfer);
  } catch (err) {
    if (!(err instanceof GatewayError) || err.code === 'duplicate_reference') {
      throw err;
    } else if (err.code === 'low_balance') {
      await savePayout(ctx, payout, { problem: err.code, checkAt: soon(ctx) });
    } else if (err.fault === 'refused') {
      ctx.log.warn({ err }, 'a payout was refused');
      await refuse(ctx, payout);
    } else {
      throw err;
    }
  }
}

/**
 * Takes a due payout one step on. Its reference is always looked up first, so
 * a step that failed or was cut short at any point is safe to take again.
 */
export async function advancePayout(
  ctx: Context,
  payout: PayoutRow,
): Promise<void> {
  if (payout.stage === 'open') {
    return closePayout(ctx, payout);
  }
  const found = await lookUpTransfer(ctx, payout);
  if (payout.stage === 'failed') {
    await savePayout(ctx, payout, { checkAt: null });
  } else if (payout.stage === 'sending' && !found) {
    await send(ctx, payout);
  }
}
