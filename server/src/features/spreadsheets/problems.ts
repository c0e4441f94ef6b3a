import { MAX_ITEM_OPTIONS, type ImportProblem } from '@rumfa/contract';
import { countKept, sharedFields, type ItemImport } from './drafting';
import type { ItemRow } from './reading/rows';
import { sameText } from './sameText';

type Check = (item: ItemImport, row: ItemRow) => string | undefined;

function isService({ rows, existing }: ItemImport): boolean {
  return (rows.find(row => row.type) ?? existing)?.type === 'service';
}

const repeatsAnotherRow: Check = ({ rows }, row) => {
  const twin = rows.find(
    other =>
      other !== row && (!row.option || sameText(other.option, row.option)),
  );
  return (
    twin &&
    `Row ${twin.row} is the same item. Keep one row, or give each its own name or option`
  );
};

const contradictsAnotherRow: Check = ({ rows }, row) => {
  for (const [field, words] of sharedFields) {
    const first = rows.find(other => other[field] !== undefined);
    if (first && !sameText(first[field], row[field] ?? first[field])) {
      return `Row ${first.row} gives this item a different ${words}. Make them agree`;
    }
  }
  return undefined;
};

const misfitsOptions: Check = (item, row) => {
  const { existing, overwriteStock } = item;
  if (isService(item)) {
    return row.option && 'A service has no options. Give each its own name';
  }
  if (existing?.optionLabel && !row.option) {
    return `“${existing.name}” has options. Give each its own row, named in an Option column`;
  }
  if (
    row.option &&
    existing?.stock &&
    !existing.optionLabel &&
    !overwriteStock
  ) {
    return `Options would replace the ${existing.stock} in stock of “${existing.name}”. Choose to overwrite stock counts`;
  }
  return undefined;
};

const lacksCount: Check = (item, row) =>
  (row.stock ?? countKept(item, row)) === undefined && !isService(item)
    ? 'Say how many you have in a Stock column, or write Service in a Type column'
    : undefined;

const checks = [
  repeatsAnotherRow,
  contradictsAnotherRow,
  misfitsOptions,
  lacksCount,
];

function problemOf(item: ItemImport, row: ItemRow): string | undefined {
  return checks.map(check => check(item, row)).find(Boolean);
}

/** Why an item cannot be imported, by row. One problem leaves all of it out. */
export function problemsOf(item: ItemImport): ImportProblem[] {
  const { rows, existing } = item;
  const added = rows.filter(row => countKept(item, row) === undefined);
  const size = Math.max(
    rows.length,
    added.length + (existing?.options.length ?? 0),
  );
  const tooMany =
    size > MAX_ITEM_OPTIONS
      ? `This item would have over ${MAX_ITEM_OPTIONS} options or rows. Give some another name`
      : undefined;
  return rows.flatMap(row => {
    const message = row.problem ?? tooMany ?? problemOf(item, row);
    return message ? [{ row: row.row, message }] : [];
  });
}
