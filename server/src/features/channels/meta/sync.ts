import { DAY_MS, later } from '@rumfa/contract';
import { sql } from 'kysely';
import type { SentBatch } from '../../../db/tables/channels';
import type { Tx } from '../../../db/transaction';
import { channelCodes } from '../../../gateways/channels';
import { codeOf } from '../../../gateways/gatewayError';
import { gatewayOf } from '../gateways';
import { hurryLink } from '../links/waking';
import { getListedStore, type ListedStore } from '../listedStore';
import { listedIds, markOf } from '../listings';
import { duringTurn, type Turn, type TurnEnd } from '../turn';
import { followBatch, sendBatch, type CatalogTurn } from './batches';
import { isUnsent, markItems, unsentItemIds } from './itemStates';
import { itemIdOf } from './products';

const ITEMS_PER_BATCH = 1000;

async function forgetCatalog(tx: Tx, storeId: string): Promise<void> {
  await tx.db
    .deleteFrom('metaCatalogs')
    .where('storeId', '=', storeId)
    .execute();
}

async function showLinked(
  tx: Tx,
  storeId: string,
  metaLinked: boolean,
): Promise<void> {
  await forgetCatalog(tx, storeId);
  await tx.db
    .updateTable('stores')
    .set({ metaLinked })
    .where('id', '=', storeId)
    .execute();
}

export function startMetaSync(tx: Tx, storeId: string): Promise<void> {
  return showLinked(tx, storeId, true);
}

export async function stopMetaSync(tx: Tx, storeId: string): Promise<void> {
  await showLinked(tx, storeId, false);
  await markItems(tx, storeId, sql`true`, null);
}

export async function recordMetaFailure(
  tx: Tx,
  storeId: string,
  note: string,
): Promise<void> {
  await markItems(tx, storeId, isUnsent, 'failed', note);
}

export async function retryMeta(
  tx: Tx,
  storeId: string,
  itemId?: string,
): Promise<void> {
  await hurryLink(tx, storeId, 'meta');
  const which = itemId ? sql`id = ${itemId}` : sql`true`;
  await markItems(
    tx,
    storeId,
    sql`sync_state = 'failed' and ${which}`,
    'waiting',
  );
}

/** An idle link is looked at daily, so that the seller hears of its end. */
function idle({ ctx, expiresAt }: Turn): TurnEnd {
  const tomorrow = later(ctx.clock.now(), DAY_MS);
  return { dueAt: expiresAt && expiresAt < tomorrow ? expiresAt : tomorrow };
}

async function openCatalog(
  turn: Turn,
  token: string,
  store: ListedStore,
): Promise<TurnEnd> {
  const tag = `Rumfa ${store.id.slice(0, 8)}`;
  const catalog = await gatewayOf(turn.ctx, 'meta').findOrCreateCatalog(token, {
    name: `${store.name} (${tag})`,
    tag,
  });
  await duringTurn(turn, tx =>
    tx.db
      .insertInto('metaCatalogs')
      .values({ storeId: store.id, catalog })
      .onConflict(known => known.column('storeId').doUpdateSet({ catalog }))
      .execute(),
  );
  return catalog ? { dueAt: turn.ctx.clock.now() } : idle(turn);
}

function resendAll(turn: Turn, storeMark: string): Promise<void> {
  return duringTurn(turn, async tx => {
    await tx.db
      .updateTable('metaCatalogs')
      .set({ storeMark })
      .where('storeId', '=', turn.storeId)
      .execute();
    const heldIds = (await listedIds(tx, turn)).map(itemIdOf);
    const which = sql`deleted_at is null or id = any(${heldIds})`;
    await markItems(tx, turn.storeId, which, 'waiting');
  });
}

async function updateCatalog(
  turn: CatalogTurn,
  saved: { storeMark: string | null; batch: SentBatch | null },
): Promise<TurnEnd> {
  const { ctx, store, token } = turn;
  if (saved.batch) {
    return followBatch(turn, saved.batch);
  }
  // Every product depends on these.
  const storeMark = markOf([store.name, store.url, store.withdrawn]);
  if (saved.storeMark !== storeMark) {
    await resendAll(turn, storeMark);
  }
  const itemIds = await unsentItemIds(ctx, store.id, ITEMS_PER_BATCH);
  if (itemIds.length > 0) {
    return sendBatch(turn, itemIds);
  }
  await gatewayOf(ctx, 'meta').checkAccess(token);
  return idle(turn);
}

export async function syncCatalogue(
  turn: Turn,
  token: string,
): Promise<TurnEnd> {
  const { ctx, storeId } = turn;
  const store = await getListedStore(ctx, storeId);
  const saved = await ctx.db
    .selectFrom('metaCatalogs')
    .selectAll()
    .where('storeId', '=', storeId)
    .executeTakeFirst();
  if (!saved?.catalog) {
    return openCatalog(turn, token, store);
  }
  try {
    const catalogId = saved.catalog.id;
    return await updateCatalog({ ...turn, token, store, catalogId }, saved);
  } catch (error) {
    if (codeOf(error) === channelCodes.gone) {
      await duringTurn(turn, tx => forgetCatalog(tx, storeId));
    }
    throw error;
  }
}
