import { itemFields } from '@rumfa/contract';
import { unguardText } from '../textGuard';
import { cellsSchema, type RowValues } from './cells';
import type { Field } from './columns';
import type { Line, Table } from './table';

/** An empty cell leaves its field out. */
export interface ItemRow extends RowValues {
  row: number;
  problem?: string;
}

const MAX_QUOTED_LENGTH = 30;

function textAt(cells: string[], places: number[] = []): string {
  return places
    .map(at => unguardText(cells[at]?.trim() ?? ''))
    .filter(Boolean)
    .join(' / ');
}

function quoted(cell: string): string {
  const cut = cell.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${cell.slice(0, MAX_QUOTED_LENGTH)}${cut}”`;
}

/** An unquoted comma, as in 1,800, pushes the later cells one column along. */
function hasShiftedCells({ header }: Table, cells: string[]): boolean {
  const extra = cells.slice(header.length);
  const splitsNumber = (cell: string, at: number): boolean =>
    /^\d{3}(?:\.\d+)?$/.test(cell) &&
    /^\D{0,4}\d{1,3}$/.test(cells[at - 1] ?? '');
  return (
    extra.some(cell => cell.trim()) ||
    (extra.length > 0 && cells.some(splitsNumber))
  );
}

/** A column called Size says what buyers choose; one called Option does not. */
function labelFromHeader({ header, columns }: Table): string | undefined {
  const title = textAt(header, columns.option).toLowerCase();
  const label = title.charAt(0).toUpperCase() + title.slice(1);
  return /^(?:option|varia)/.test(title)
    ? undefined
    : itemFields.optionLabel.unwrap().safeParse(label).data;
}

export function readRow(table: Table, { row, cells }: Line): ItemRow {
  const read: ItemRow = { row };
  if (hasShiftedCells(table, cells)) {
    read.problem =
      'This row has more cells than the header. Put quotation marks around any value with a comma, like "1,800"';
  }
  for (const [field, places] of Object.entries(table.columns)) {
    const cell = textAt(cells, places);
    const title = textAt(table.header, places);
    const { data, error } = cellsSchema.shape[field as Field].safeParse(
      cell || undefined,
    );
    if (error) {
      read.problem ??= `${title} is ${quoted(cell)}. ${
        error.issues[0]?.message
      }`;
    } else if (cell) {
      Object.assign(read, { [field]: data });
    } else if (field === 'name' || field === 'priceKobo') {
      read.problem ??= `${title} is empty`;
    }
  }
  if (read.option) {
    read.optionLabel ??= labelFromHeader(table);
  }
  if (!read.id && /^(?:grand |sub[ -]?)?totals?:?$/i.test(read.name ?? '')) {
    read.problem = 'This looks like a row of totals, so it is left out';
  }
  return read;
}
