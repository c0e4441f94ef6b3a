import type { OrderStatus } from '@rumfa/contract';
import { sql, type RawBuilder } from 'kysely';
import type { RefundStage } from './tables/money';

/** Checked by the compiler, and not parameters, which no partial index matches. */
function listOf<Word extends string>(...words: Word[]): RawBuilder<unknown> {
  return sql`(${sql.join(words.map(word => sql.lit(word)))})`;
}

const openStatuses = listOf<OrderStatus>(
  'awaiting_payment',
  'paid',
  'shipped',
  'disputed',
);
const endedStages = listOf<RefundStage>('processed', 'settled');

export const isOpenOrder = sql<boolean>`orders.status in ${openStatuses}`;
export const isOpenRefund = sql<boolean>`refunds.stage not in ${endedStages}`;
