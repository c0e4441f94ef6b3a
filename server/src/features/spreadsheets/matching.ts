import type { ItemRow } from './reading/rows';
import { matchKey } from './sameText';

interface Listed {
  id: string;
  name: string;
}

/** The rows that describe one item, and its id if the store already lists it. */
export interface RowGroup {
  itemId?: string;
  rows: [ItemRow, ...ItemRow[]];
}

function idsByName(listed: Listed[]): Map<string, string[]> {
  const ids = new Map<string, string[]>();
  for (const { id, name } of listed) {
    const key = matchKey(name);
    const namesakes = ids.get(key) ?? [];
    namesakes.push(id);
    ids.set(key, namesakes);
  }
  return ids;
}

/** Matches rows to items by an export's id column, or else by name. */
export function groupRows(rows: ItemRow[], listed: Listed[]): RowGroup[] {
  const listedIds = new Set(listed.map(item => item.id));
  const named = idsByName(listed);
  const groups = new Map<string | number, RowGroup>();
  for (const row of rows) {
    const name = row.name && matchKey(row.name);
    const matches =
      row.id && listedIds.has(row.id) ? [row.id] : named.get(name ?? '') ?? [];
    const problem =
      matches.length > 1
        ? `You have ${matches.length} items called “${row.name}”. Rename one, or export your items and edit that file`
        : row.problem;
    const key = matches[0] ?? name ?? row.row;
    const group = groups.get(key);
    if (group) {
      group.rows.push({ ...row, problem });
    } else {
      groups.set(key, { itemId: matches[0], rows: [{ ...row, problem }] });
    }
  }
  return [...groups.values()];
}
