import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  later,
  type Channel,
} from '@rumfa/contract';
import type { Context } from '../../../context';
import type { Sweep } from '../../../feature';
import { channelCodes } from '../../../gateways/channels';
import {
  GatewayError,
  codeOf,
  wasRefused,
} from '../../../gateways/gatewayError';
import { channelWork } from '../channelWork';
import { outageNote, refusalNote } from '../failureNotes';
import { gatewayOf } from '../gateways';
import { LeaseLost, claimTurn, duringTurn, endTurn, type Turn } from '../turn';
import { recordLapse } from './linking';
import { unseal } from './sealing';

const STORES_AT_ONCE = 6;
const TURNS_PER_RUN = 12;
/** A throttle is shown as a failure, and revoking is given up, after this many. */
const PATIENCE = 5;

function lapse(turn: Turn, state: 'expired' | 'revoked'): Promise<void> {
  return duringTurn(turn, tx =>
    recordLapse(tx, turn.storeId, turn.channel, state),
  );
}

async function revoke(turn: Turn, token: string | null): Promise<void> {
  const { ctx, storeId, channel, leaseId } = turn;
  if (token && turn.attempts < PATIENCE) {
    await gatewayOf(ctx, channel)
      .revoke(token)
      .catch(error => wasRefused(error) || Promise.reject(error));
  }
  await ctx.db
    .deleteFrom('channelLinks')
    .where(eb => eb.and({ storeId, channel, leaseId }))
    .execute();
}

async function work(turn: Turn): Promise<void> {
  const { ctx, storeId, channel, expiresAt } = turn;
  const token = unseal(ctx, storeId, turn.sealedToken);
  if (turn.state === 'unlinked') {
    await revoke(turn, token);
  } else if (!token || (expiresAt && expiresAt <= ctx.clock.now())) {
    await lapse(turn, 'expired');
  } else {
    await endTurn(turn, await channelWork[channel].step(turn, token));
  }
}

function pauseAfter(turn: Turn, error: unknown): number {
  const asked = error instanceof GatewayError && error.retryAfterSeconds;
  const doubling = Math.min(MINUTE_MS * 2 ** turn.attempts, HOUR_MS);
  return Math.max(doubling, (asked || 0) * 1000);
}

async function recover(turn: Turn, error: unknown): Promise<void> {
  const { ctx, storeId, channel } = turn;
  const code = codeOf(error);
  if (code === channelCodes.expired || code === channelCodes.revoked) {
    return lapse(turn, code);
  }
  const level = error instanceof GatewayError ? 'warn' : 'error';
  ctx.log[level]({ err: error, storeId }, `${channel} sync failed`);

  const pausedUntil = later(ctx.clock.now(), pauseAfter(turn, error));
  const end = { pausedUntil, dueAt: pausedUntil, attempts: turn.attempts + 1 };
  if (code === channelCodes.throttled && end.attempts < PATIENCE) {
    return endTurn(turn, end);
  }
  const failure = (wasRefused(error) ? refusalNote : outageNote)(channel);
  await duringTurn(turn, async tx =>
    channelWork[channel].recordFailure?.(tx, storeId, failure),
  );
  const dueAt = later(pausedUntil, wasRefused(error) ? DAY_MS : 0);
  return endTurn(turn, { ...end, dueAt, failure });
}

function unlessLeaseLost(error: unknown): void {
  if (!(error instanceof LeaseLost)) {
    throw error;
  }
}

async function takeTurns(ctx: Context, channel: Channel): Promise<number> {
  const running = new Set<Promise<unknown>>();
  let taken = 0;
  while (ctx.gateways.channels[channel] && taken < TURNS_PER_RUN) {
    const turn = await claimTurn(ctx, channel);
    if (!turn) {
      break;
    }
    taken += 1;
    const task: Promise<unknown> = work(turn)
      .catch(unlessLeaseLost)
      .catch(error => recover(turn, error).catch(unlessLeaseLost))
      .catch(err => ctx.log.error({ err }, `${channel} turn was not ended`))
      .finally(() => running.delete(task));
    if (running.add(task).size === STORES_AT_ONCE) {
      await Promise.race(running);
    }
  }
  await Promise.all(running);
  return taken;
}

export function channelSweep(channel: Channel): Sweep {
  return {
    name: `${channel} sync`,
    everySeconds: 1,
    run: ctx => takeTurns(ctx, channel),
  };
}
