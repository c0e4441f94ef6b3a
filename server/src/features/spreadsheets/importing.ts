import { setImmediate as letOthersRun } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { ImportQuery, ImportResult, ImportedItem } from '@rumfa/contract';
import type { Context } from '../../context';
import { lockName } from '../../db/locks';
import { inTransaction, type Tx } from '../../db/transaction';
import { countUse } from '../../http/rateLimits';
import {
  findItems,
  lockItems,
  requireRoom,
  saveItems,
  type ItemDraft,
} from '../catalogue';
import { countKept, draftOf, type ItemImport } from './drafting';
import { groupRows } from './matching';
import { problemsOf } from './problems';
import { readRow, type ItemRow } from './reading/rows';
import { readTable } from './reading/table';

const SAMPLE_SIZE = 20;
const ROWS_PER_TURN = 250;

interface Planned {
  row: number;
  draft: ItemDraft;
  outcome: ImportedItem['outcome'];
  stockKept: boolean;
}

/** Maps a long list without keeping other requests waiting. */
async function mapInTurns<From, To>(
  list: From[],
  map: (from: From) => To,
): Promise<To[]> {
  const mapped: To[] = [];
  for (const from of list) {
    if (mapped.push(map(from)) % ROWS_PER_TURN === 0) {
      await letOthersRun();
    }
  }
  return mapped;
}

function plan(item: ItemImport): Planned {
  const draft = draftOf(item);
  const change = isDeepStrictEqual(draft, item.existing)
    ? 'unchanged'
    : 'updated';
  const countsDiffer = item.rows.some(
    row =>
      row.stock !== undefined &&
      row.stock !== (countKept(item, row) ?? row.stock),
  );
  return {
    row: item.rows[0].row,
    draft,
    outcome: item.existing ? change : 'created',
    stockKept: countsDiffer && !item.overwriteStock,
  };
}

function changesFirst(planned: Planned[]): Planned[] {
  return [
    ...planned.filter(({ outcome }) => outcome !== 'unchanged'),
    ...planned.filter(({ outcome }) => outcome === 'unchanged'),
  ];
}

function sampleOf({ row, draft, outcome }: Planned): ImportedItem {
  const { name, type, priceKobo, stock, options } = draft;
  const optionNames = options.map(option => option.name);
  return { row, name, type, priceKobo, stock, optionNames, outcome };
}

async function matchItems(
  tx: Tx,
  storeId: string,
  rows: ItemRow[],
  { preview, overwriteStock }: ImportQuery,
): Promise<ItemImport[]> {
  // Imports take turns, or two at once would each create the same new items.
  await lockName(tx, `import:${storeId}`);
  const listed = await tx.db
    .selectFrom('items')
    .select(['id', 'name'])
    .where('storeId', '=', storeId)
    .where('deletedAt', 'is', null)
    .execute();
  const groups = groupRows(rows, listed);
  const itemIds = groups.flatMap(group => group.itemId ?? []);
  const records = await (preview ? findItems : lockItems)(tx, storeId, itemIds);
  const byId = new Map(
    records.filter(item => !item.deletedAt).map(item => [item.id, item]),
  );
  return groups.map(group => ({
    rows: group.rows,
    existing: byId.get(group.itemId ?? ''),
    overwriteStock,
  }));
}

async function importRows(
  tx: Tx,
  storeId: string,
  rows: ItemRow[],
  query: ImportQuery,
): Promise<Omit<ImportResult, 'notes'>> {
  const items = await matchItems(tx, storeId, rows, query);
  const problems = await mapInTurns(items, problemsOf);
  const sound = items.filter((_item, index) => problems[index]?.length === 0);
  const planned = await mapInTurns(sound, plan);
  const draftsOf = (outcome: Planned['outcome']): ItemDraft[] =>
    planned.filter(item => item.outcome === outcome).map(item => item.draft);
  const created = draftsOf('created');
  const updated = draftsOf('updated');
  await requireRoom(tx, storeId, created.length);
  if (!query.preview) {
    // Lists show the newest first, so this keeps the file's order.
    await saveItems(tx, storeId, [...created.toReversed(), ...updated]);
  }
  return {
    created: created.length,
    updated: updated.length,
    unchanged: draftsOf('unchanged').length,
    skipped: items.length - planned.length,
    stockKept: planned.filter(item => item.stockKept).length,
    problems: problems.flat().sort((one, other) => one.row - other.row),
    sample: changesFirst(planned).slice(0, SAMPLE_SIZE).map(sampleOf),
  };
}

/** Saves every item whose rows are sound, in one transaction, and names the rest. */
export async function importItems(
  ctx: Context,
  storeId: string,
  bytes: Buffer,
  query: ImportQuery,
): Promise<ImportResult> {
  await countUse(ctx, 'spreadsheetsPerSeller', storeId);
  const table = await readTable(ctx, bytes);
  const rows = await mapInTurns(table.lines, line => readRow(table, line));
  const result = await inTransaction(ctx, tx =>
    importRows(tx, storeId, rows, query),
  );
  return { ...result, notes: table.notes };
}
