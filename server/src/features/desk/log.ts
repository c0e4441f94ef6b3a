import type { Page, PageQuery } from '@rumfa/contract';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../../context';
import { newestFirst, pageOf } from '../../db/paging';
import type { Database } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import type { DeskAction } from './actions';
import type { Matter } from './matters';

export interface Decision extends Selectable<Database['decisions']> {
  action: DeskAction;
  orderRef: string | null;
  storeName: string | null;
}

type About = Partial<
  Pick<Decision, 'seq' | 'subjectId' | 'orderId' | 'storeId'>
>;

export async function recordDecision(
  tx: Tx,
  { action, id, order, store, amountKobo, currency, problem }: Matter,
  { reviewer, reason }: { reviewer: string; reason: string },
): Promise<number> {
  const { seq } = await tx.db
    .insertInto('decisions')
    .values({
      reviewer,
      action,
      subjectId: id,
      orderId: order?.id ?? null,
      storeId: store?.id ?? null,
      amountKobo,
      currency,
      problem,
      reason,
      at: tx.now,
    })
    .returning('seq')
    .executeTakeFirstOrThrow();
  return seq;
}

export async function listDecisions(
  ctx: Context,
  about: About,
  query: PageQuery,
): Promise<Page<Decision>> {
  const rows = await ctx.db
    .selectFrom('decisions')
    .selectAll()
    .select([
      sql`(select ref from orders where id = order_id)`.as('orderRef'),
      sql`(select name from stores where id = store_id)`.as('storeName'),
    ])
    .where(eb => eb.and(about))
    .$call(newestFirst(query))
    .$castTo<Decision>()
    .execute();
  return pageOf(rows, query, row => row);
}

/** The newest that matches. */
export async function findDecision(
  ctx: Context,
  about: About,
): Promise<Decision | undefined> {
  return (await listDecisions(ctx, about, { limit: 1 })).data[0];
}

/** Who decided what, and when, stays. The words may name people, so they go. */
export async function eraseDecisionWords(
  tx: Tx,
  storeId: string,
): Promise<void> {
  await tx.db
    .updateTable('decisions')
    .set({ reason: null, problem: null })
    .where('storeId', '=', storeId)
    .where('reason', 'is not', null)
    .execute();
}
