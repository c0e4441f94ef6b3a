import { MINUTE_MS, later } from '@rumfa/contract';
import { sql } from 'kysely';
import type { PayoutProblem } from '../../db/tables/money';
import type { Tx } from '../../db/transaction';
import type { PayoutRow } from './records';

export const MIN_PAYOUT_KOBO = 100_00;
// Orders that become payable close together share one transfer fee.
const GATHERING_MS = 10 * MINUTE_MS;

/**
 * Keeps one open payout for as long as the store has available money, at that
 * amount less its debt. Call it after any posting that changes either. Only
 * a `problem` puts an open payout off.
 *
 * Each reference follows from the store's last. So a database restored from an
 * old backup arrives at those used since, and finds the transfers already made.
 */
export async function queuePayout(
  tx: Tx,
  storeId: string,
  waitMs = GATHERING_MS,
  problem: PayoutProblem | null = null,
): Promise<void> {
  await sql`
    with purse as (
      select available, debt from balances where store_id = ${storeId}
    ), emptied as (
      delete from payouts using purse
      where store_id = ${storeId} and stage = 'open' and available = 0
    )
    insert into payouts (
      store_id, amount_kobo, problem, check_at, created_at, provider_ref
    )
    select ${storeId}, greatest(available - debt, 0), ${problem},
      ${later(tx.now, waitMs)}, ${tx.now}, md5(coalesce((
        select provider_ref from payouts
        where store_id = ${storeId} and stage <> 'open' order by seq desc limit 1
      ), ${storeId}))::uuid
    from purse where available > 0
    on conflict (store_id) where stage = 'open' do update set
      amount_kobo = excluded.amount_kobo,
      problem = coalesce(excluded.problem, payouts.problem),
      check_at = case when excluded.problem is null
        then least(payouts.check_at, excluded.check_at)
        else excluded.check_at
      end`.execute(tx.db);
}

export function isTooSmall({
  amountKobo,
}: Pick<PayoutRow, 'amountKobo'>): boolean {
  return amountKobo > 0 && amountKobo < MIN_PAYOUT_KOBO;
}
