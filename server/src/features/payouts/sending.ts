import { MINUTE_MS, later, type Store } from '@rumfa/contract';
import type { Context } from '../../context';
import { inTransaction } from '../../db/transaction';
import { GatewayError } from '../../gateways/gatewayError';
import { getStore } from '../stores';
import { failPayout, recordTransfer } from './outcomes';
import {
  fixPayout,
  isTooSmall,
  lockPayout,
  savePayout,
  type PayoutRow,
} from './queue';
import { destinationOf, stoppageOf } from './wording';

const RETRY_MS = 15 * MINUTE_MS;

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
    if (payout?.stage !== 'open' || (await waitsOnStore(tx, payout, store))) {
      return;
    }
    await (isTooSmall(payout)
      ? savePayout(tx, payout, { problem: null, checkAt: null })
      : fixPayout(tx, payout, balances));
  });
}

/** Records the processor's word on a payout. False if it has none. */
async function lookUp(ctx: Context, payout: PayoutRow): Promise<boolean> {
  const known = await ctx.gateways.processor.findTransfer(payout.providerRef);
  if (known) {
    await recordTransfer(ctx, payout, known);
  }
  return known !== null;
}

/** What was refused may be only the repeat of a call that did get through. */
async function refuse(ctx: Context, refused: PayoutRow): Promise<void> {
  if (await lookUp(ctx, refused)) {
    return;
  }
  await inTransaction(ctx, async tx => {
    const { payout } = await lockPayout(tx, refused);
    if (payout?.stage === 'sending') {
      await failPayout(tx, payout, 'refused');
    }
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
  await savePayout(ctx, payout, { destination: destinationOf(store) });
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
    await closePayout(ctx, payout);
  } else if (!(await lookUp(ctx, payout)) && payout.stage === 'sending') {
    await send(ctx, payout);
  }
}
