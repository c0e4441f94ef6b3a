import type { CatalogueChanges, CatalogueChangesQuery } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { newestFirst, pageOf } from '../../db/paging';
import { presentItem } from './present';
import { selectItems } from './records';

/**
 * A number that rises whenever any item of the store has changed.
 *
 * Writers only clear an item's version. It is stamped here, after they have
 * committed, so a slow one can never land behind a version already given out.
 * Versions follow the clock, so they keep rising after a backup is restored.
 */
export async function catalogueVersion(
  ctx: Context,
  storeId: string,
): Promise<number> {
  const nowMs = ctx.clock.now().getTime();
  const unstamped = sql`
    select id from items where store_id = ${storeId} and version is null`;
  const { rows } = await sql<{ version: number | null }>`
    with raised as (
      insert into catalogue_versions as known (store_id, version)
      select ${storeId}, ${nowMs} where exists (${unstamped})
      on conflict (store_id) do update
      set version = greatest(known.version + 1, excluded.version)
      returning version
    ), stamped as (
      update items set version = raised.version from raised
      where id = any(array(${unstamped} for no key update skip locked))
    )
    select coalesce(
      (select version from raised),
      (select version from catalogue_versions where store_id = ${storeId})
    ) as version
  `.execute(ctx.db);
  return rows[0]?.version ?? 0;
}

export async function listChanges(
  ctx: Context,
  storeId: string,
  query: CatalogueChangesQuery,
): Promise<CatalogueChanges> {
  const mark = await catalogueVersion(ctx, storeId);
  // A mark from the future was given out before a restore, so all may differ.
  const since = Number(query.since) > mark ? 0 : Number(query.since);
  const items = await selectItems(ctx, storeId)
    .where(
      query.since
        ? sql<boolean>`(version is null or version > ${since})`
        : sql<boolean>`deleted_at is null`,
    )
    .$call(newestFirst(query))
    .execute();
  const { data, nextCursor } = pageOf(items, query, item => item);
  return {
    data: data
      .filter(item => !item.deletedAt)
      .map(item => presentItem(ctx, item)),
    deletedIds: data.filter(item => item.deletedAt).map(item => item.id),
    nextCursor,
    mark: String(mark),
  };
}
