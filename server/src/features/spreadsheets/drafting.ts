import { randomUUID } from 'node:crypto';
import { itemDefaults, settleItem, type ItemOption } from '@rumfa/contract';
import type { ItemDraft } from '../catalogue';
import type { RowGroup } from './matching';
import type { ItemRow } from './reading/rows';
import { sameText } from './sameText';

export interface ItemImport {
  rows: RowGroup['rows'];
  existing: ItemDraft | undefined;
  overwriteStock: boolean;
}

/** The fields that an item's option rows share, and their names in messages. */
export const sharedFields = [
  ['name', 'name'],
  ['type', 'type'],
  ['description', 'description'],
  ['optionLabel', 'option label'],
  ['daysToMake', 'number of days to make'],
  ['protectDefault', 'answer under Protected'],
  ['active', 'answer under Active'],
] as const;

function blankItem(): ItemDraft {
  return {
    ...itemDefaults,
    id: randomUUID(),
    name: '',
    type: 'product',
    priceKobo: 0,
    photoIds: [],
    options: [],
    deletedAt: null,
  };
}

function isFor(row: ItemRow, option: ItemOption): boolean {
  return sameText(row.option, option.name);
}

/** The count that the store already keeps for a row's item or option. */
export function countKept(
  { existing }: ItemImport,
  row: ItemRow,
): number | undefined {
  const counted = row.option
    ? existing?.options.find(option => isFor(row, option))
    : existing;
  return counted?.stock ?? undefined;
}

function termsOf(
  item: ItemImport,
  row: ItemRow,
): Pick<ItemOption, 'priceKobo' | 'stock'> {
  const kept = countKept(item, row);
  return {
    priceKobo: row.priceKobo ?? 0,
    stock: (item.overwriteStock ? row.stock ?? kept : kept ?? row.stock) ?? 0,
  };
}

function optionsOf(item: ItemImport): ItemOption[] {
  const options = [...(item.existing?.options ?? [])];
  for (const row of item.rows) {
    if (row.option) {
      const at = options.findIndex(option => isFor(row, option));
      options[at < 0 ? options.length : at] = {
        ...(options[at] ?? { id: randomUUID(), name: row.option }),
        ...termsOf(item, row),
      };
    }
  }
  return options;
}

/** The item as rows without problems leave it. What they omit stays as it is. */
export function draftOf(item: ItemImport): ItemDraft {
  const { rows, existing } = item;
  const given = sharedFields
    .map(([field]) => [
      field,
      rows.find(row => row[field] !== undefined)?.[field],
    ])
    .filter(([, value]) => value !== undefined);
  return settleItem<ItemDraft>({
    ...(existing ?? blankItem()),
    ...Object.fromEntries(given),
    ...termsOf(item, rows[0]),
    options: optionsOf(item),
  });
}
