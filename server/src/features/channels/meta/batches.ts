import { MINUTE_MS, later } from '@rumfa/contract';
import type { SentBatch, SentItem } from '../../../db/tables/channels';
import type { Tx } from '../../../db/transaction';
import type { MetaProduct, Rejections } from '../../../gateways/channels';
import { wasRefused } from '../../../gateways/gatewayError';
import { findItems, lockItems, type ItemRecord } from '../../catalogue';
import { gatewayOf } from '../gateways';
import type { ListedStore } from '../listedStore';
import { listedIds, markOf, noteListed, noteRemoved } from '../listings';
import {
  PUSH_GAP_MS,
  duringTurn,
  restUntil,
  type Turn,
  type TurnEnd,
} from '../turn';
import { saveItemStates, type ItemState } from './itemStates';
import { itemIdOf, productsOf, reasonToSkip } from './products';

const MAX_ENTRIES = 3000;
const MIN_ENTRIES = 100;
const FIRST_POLL_MS = 1000;
const BATCH_DEADLINE_MS = 30 * MINUTE_MS;

export interface CatalogTurn extends Turn {
  token: string;
  catalogId: string;
  store: ListedStore;
}

interface Plan {
  items: SentItem[];
  products: MetaProduct[];
  /** Items that Meta neither holds nor should, such as services. */
  leftOut: SentItem[];
}

async function planBatch(turn: CatalogTurn, itemIds: string[]): Promise<Plan> {
  const { ctx, store } = turn;
  const held = new Map<string, string[]>(itemIds.map(id => [id, []]));
  for (const productId of await listedIds(ctx, turn)) {
    held.get(itemIdOf(productId))?.push(productId);
  }
  // Meta reports a batch that is too large as a passing fault.
  let room = Math.max(MIN_ENTRIES, MAX_ENTRIES / 2 ** turn.attempts);
  const plan: Plan = { items: [], products: [], leftOut: [] };
  for (const item of await findItems(ctx, store.id, itemIds)) {
    const products = productsOf(ctx, store, item);
    const removedIds = (held.get(item.id) ?? []).filter(id =>
      products.every(product => product.id !== id),
    );
    const entries = products.length + removedIds.length;
    room -= entries;
    if (room < 0) {
      break;
    }
    const list = entries > 0 ? plan.items : plan.leftOut;
    list.push({ itemId: item.id, mark: markOf(products), removedIds });
    plan.products.push(...products);
  }
  return plan;
}

/** Null `rejections` stand for a batch that Meta never finished. */
function stateOf(
  store: ListedStore,
  item: ItemRecord,
  products: MetaProduct[],
  rejections: Rejections | null,
): ItemState {
  if (!rejections) {
    return { state: 'failed', note: 'Meta did not finish the update' };
  }
  const rejected = products.find(product => product.id in rejections);
  if (rejected) {
    const reason = rejections[rejected.id];
    return {
      state: 'failed',
      note: reason ? `Meta says: ${reason}` : 'Meta did not accept this item',
    };
  }
  const note = reasonToSkip(store, item);
  return { state: note ? 'skipped' : 'synced', note };
}

async function saveBatch(
  tx: Tx,
  storeId: string,
  batch: SentBatch | null,
): Promise<void> {
  await tx.db
    .updateTable('metaCatalogs')
    .set({ batch })
    .where('storeId', '=', storeId)
    .execute();
}

/** An item that has changed since it was sent keeps waiting for the next batch. */
function settle(
  turn: CatalogTurn,
  sent: SentItem[],
  rejections: Rejections | null,
): Promise<void> {
  const marks = new Map(sent.map(({ itemId, mark }) => [itemId, mark]));
  return duringTurn(turn, async tx => {
    // A removal can be invalid only because Meta does not hold that id.
    const removedIds = rejections ? sent.flatMap(item => item.removedIds) : [];
    await noteRemoved(tx, turn, removedIds);
    await saveBatch(tx, turn.storeId, null);
    const items = await lockItems(tx, turn.storeId, [...marks.keys()]);
    const states = items.flatMap(item => {
      const products = productsOf(tx, turn.store, item);
      return markOf(products) === marks.get(item.id)
        ? [{ id: item.id, ...stateOf(turn.store, item, products, rejections) }]
        : [];
    });
    await saveItemStates(tx, states);
  });
}

export async function sendBatch(
  turn: CatalogTurn,
  itemIds: string[],
): Promise<TurnEnd> {
  const { ctx, storeId, token, catalogId } = turn;
  const { items, products, leftOut } = await planBatch(turn, itemIds);
  // Settled first, so that a failure of the batch is not shown as theirs.
  await settle(turn, leftOut, {});
  if (items.length === 0) {
    return { dueAt: ctx.clock.now() };
  }

  const removedIds = items.flatMap(item => item.removedIds);
  const ids = products.map(product => product.id);
  await duringTurn(turn, tx => noteListed(tx, turn, ids));
  const { handle, rejections } = await gatewayOf(ctx, 'meta')
    .catalog(token, catalogId)
    .push(...removedIds.map(removeId => ({ removeId })), ...products);
  const now = ctx.clock.now();
  if (!handle) {
    const isExplained = [...ids, ...removedIds].every(id => id in rejections);
    await settle(turn, items, isExplained ? rejections : null);
    return restUntil(later(now, PUSH_GAP_MS));
  }
  const batch = { handle, sentAt: now.getTime(), items, rejections };
  await duringTurn(turn, tx => saveBatch(tx, storeId, batch));
  return restUntil(later(now, FIRST_POLL_MS));
}

export async function followBatch(
  turn: CatalogTurn,
  batch: SentBatch,
): Promise<TurnEnd> {
  const { ctx, token, catalogId } = turn;
  const age = ctx.clock.now().getTime() - batch.sentAt;
  const isOverdue = age >= BATCH_DEADLINE_MS;
  const outcome = await gatewayOf(ctx, 'meta')
    .batchOutcome(token, catalogId, batch.handle)
    .catch(async error => {
      // Kept through a passing fault, as it could finish after a newer batch.
      if (isOverdue || wasRefused(error)) {
        await duringTurn(turn, tx => saveBatch(tx, turn.storeId, null));
      }
      throw error;
    });
  if (outcome.status === 'running' && !isOverdue) {
    return restUntil(later(ctx.clock.now(), Math.max(FIRST_POLL_MS, age / 5)));
  }
  await settle(
    turn,
    batch.items,
    outcome.status === 'finished'
      ? { ...outcome.rejections, ...batch.rejections }
      : null,
  );
  return restUntil(new Date(batch.sentAt + PUSH_GAP_MS));
}
