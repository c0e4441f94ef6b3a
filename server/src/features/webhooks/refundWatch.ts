import { HOUR_MS, MINUTE_MS, later } from '@rumfa/contract';
import type { Context } from '../../context';
import { takeIn } from './inbox';

// Shorter than a payout's wait, so that a look falls between release and sending.
const EVERY_MS = 5 * MINUTE_MS;
const LIST_LAG_MS = HOUR_MS;

/** Takes in each refund made since the last look as if its webhook had come. */
export async function watchRefunds(
  ctx: Context,
  { seenUntil }: { seenUntil: Date },
): Promise<void> {
  const now = ctx.clock.now();
  const since = later(seenUntil, -LIST_LAG_MS);
  const made = await ctx.gateways.processor.listRefundsSince(since);
  for (const { chargeId, status, amountKobo } of made) {
    const payment = await ctx.db
      .selectFrom('payments')
      .select('providerRef as chargeReference')
      .where('providerId', '=', chargeId)
      .executeTakeFirst();
    if (payment) {
      await takeIn(ctx, { kind: 'refund', ...payment, status, amountKobo });
    }
  }
  await ctx.db
    .updateTable('refundWatch')
    .set({ seenUntil: now, checkAt: later(now, EVERY_MS) })
    .execute();
}
