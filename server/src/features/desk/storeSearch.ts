import { emailSchema, parsePhone, type Category } from '@rumfa/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { notFound } from '../../http/refusal';
import { storeIdByHandle } from '../stores';

export interface StoreCard {
  id: string;
  name: string;
  handle: string;
  category: Category;
  city: string;
  phone: string | null;
  email: string | null;
  bankName: string;
  accountNumber: string;
  accountName: string;
  completedOrders: number;
  paused: boolean;
  payoutsPausedUntil: Date | null;
  suspendedAt: Date | null;
  deletionRequestedAt: Date | null;
  erasedAt: Date | null;
  createdAt: Date;
}

async function readCards(
  ctx: Context,
  which: RawBuilder<unknown>,
): Promise<StoreCard[]> {
  const now = ctx.clock.now();
  const { rows } = await sql<StoreCard>`
    select stores.id, name, handle, category, city, phone, email, bank_name,
      account_number, account_name, completed_orders, paused, suspended_at,
      deletion_requested_at, erased_at, stores.created_at,
      case when payouts_paused_until > ${now} then payouts_paused_until end
        as payouts_paused_until
    from stores join sellers on sellers.id = seller_id
    where ${which}`.execute(ctx.db);
  return rows;
}

export async function getStoreCard(
  ctx: Context,
  id: string,
): Promise<StoreCard> {
  const [store] = await readCards(ctx, sql`stores.id = ${id}`);
  if (!store) {
    throw notFound('store');
  }
  return store;
}

/** A word can match every store, so only the first `most` go on to be joined. */
function matching(typed: string, most: number): RawBuilder<unknown> {
  const contact = parsePhone(typed) ?? emailSchema.safeParse(typed).data;
  if (contact) {
    return sql`auth_id = ${contact}`;
  }
  const handle = /\/s\/([\w-]+)/.exec(typed)?.[1] ?? typed;
  return sql`
    stores.id in (
      ${storeIdByHandle(handle)}
      union all
      (select id from stores
      where erased_at is null and plain_words(name || ' ' || handle) @@ (
        select string_agg(quote_literal(lexeme) || ':*', ' & ')::tsquery
        from unnest(plain_words(${typed}))
      )
      order by name, handle limit ${most})
    )`;
}

/**
 * By the start of each word of a name, a link, a handle old or new, or the
 * seller's phone or e-mail. With nothing typed, the suspended stores.
 */
export function searchStores(
  ctx: Context,
  typed: string | undefined,
  { offset, limit }: { offset: number; limit: number },
): Promise<StoreCard[]> {
  const which = typed
    ? matching(typed, offset + limit)
    : sql`suspended_at is not null`;
  return readCards(
    ctx,
    sql`${which} order by name, handle offset ${offset} limit ${limit}`,
  );
}
