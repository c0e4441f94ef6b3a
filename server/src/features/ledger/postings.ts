import { sql, type Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/tables';
import type { LedgerAccount } from '../../db/tables/money';
import type { Tx } from '../../db/transaction';
import { write, type Write } from '../../db/writes';

export type Posting = Selectable<Database['postings']>;

export type Leg = [from: LedgerAccount, to: LedgerAccount, kobo: number];

interface Cause {
  /** `<kind>:<id>`. The database refuses a cause that was posted before. */
  cause: string;
  storeId: string;
  orderId?: string;
  payoutId?: string;
}

function postingsOf(tx: Tx, why: Cause, legs: Leg[]): Write {
  const moving = legs.filter(([from, to, kobo]) => kobo !== 0 && from !== to);
  return sql`
    insert into postings (
      cause, store_id, order_id, payout_id, at,
      from_account, to_account, amount_kobo, leg
    )
    select ${why.cause}, ${why.storeId}, ${why.orderId ?? null},
      ${why.payoutId ?? null}, ${tx.now}, legs.*
    from unnest(
      ${moving.map(leg => leg[0])}::text[],
      ${moving.map(leg => leg[1])}::text[],
      ${moving.map(leg => leg[2])}::bigint[]
    ) with ordinality legs`;
}

/** Moves money between accounts. A leg that moves nothing is left out. */
export function post(tx: Tx, why: Cause, legs: Leg[]): Promise<void> {
  return write(tx, postingsOf(tx, why, legs));
}

/** A buyer's money coming in. */
export interface Arrival extends Cause {
  source: 'processor' | 'crypto';
  costKobo: number;
}

export function arrivalPostings(
  tx: Tx,
  arrival: Arrival,
  split: [to: LedgerAccount, kobo: number][],
): Write {
  return postingsOf(tx, arrival, [
    ...split.map(([to, kobo]): Leg => [arrival.source, to, kobo]),
    ['costs', arrival.source, arrival.costKobo],
  ]);
}

/** An order's postings and those of the payout that carried it, oldest first. */
export async function listPostings(
  ctx: Context,
  orderId: string,
): Promise<Posting[]> {
  const { rows } = await sql<Posting>`
    select * from postings
    where order_id = ${orderId}
      or payout_id = (select payout_id from shares where order_id = ${orderId})
    order by seq`.execute(ctx.db);
  return rows;
}
