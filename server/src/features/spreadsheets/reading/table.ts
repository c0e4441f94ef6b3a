import { MAX_IMPORT_ROWS } from '@rumfa/contract';
import type { Context } from '../../../context';
import { invalid } from '../../../http/refusal';
import { typeIn } from './cells';
import { findHeader, readColumns, titleOf, type Columns } from './columns';
import { readCsv } from './csv';
import { isWorkbook, readWorkbook } from './excel';
import { noHeader, tooManyRows } from './refusals';

export interface Line {
  /** As the seller's spreadsheet numbers it. */
  row: number;
  cells: string[];
}

export interface Table {
  header: string[];
  columns: Columns;
  lines: Line[];
  notes: string[];
}

const MAX_NAMES_IN_NOTE = 20;

function noteOf(opening: string, names: string[]): string[] {
  const listed = names.slice(0, MAX_NAMES_IN_NOTE).join(', ');
  return listed ? [`${opening}: ${listed}.`] : [];
}

/** Traders also write Type over their own categories, like Drinks. */
function withoutCategories(
  { type, ...others }: Columns,
  lines: Line[],
): Columns {
  const isOurs = type?.some(at =>
    lines.some(({ cells }) => typeIn(cells[at] ?? '')),
  );
  return isOurs ? { ...others, type } : others;
}

/** Finds the table of items in a CSV file or an Excel workbook. */
export async function readTable(ctx: Context, bytes: Buffer): Promise<Table> {
  if (bytes.length === 0) {
    throw invalid('That file is empty');
  }
  const sheets = isWorkbook(bytes)
    ? await readWorkbook(ctx, bytes)
    : [{ name: '', rows: readCsv(bytes) }];
  const sheet = sheets.find(({ rows }) => findHeader(rows) >= 0);
  if (!sheet) {
    throw noHeader();
  }
  const headerRow = findHeader(sheet.rows) + 1;
  const header = sheet.rows[headerRow - 1]?.map(titleOf) ?? [];
  const lines = sheet.rows
    .map((cells, index) => ({ row: index + 1, cells }))
    .filter(
      ({ row, cells }) => row > headerRow && cells.some(cell => cell.trim()),
    );
  if (lines.length === 0) {
    throw invalid('That file has no items below its header row');
  }
  if (lines.length > MAX_IMPORT_ROWS) {
    throw tooManyRows();
  }
  const columns = withoutCategories(readColumns(header, headerRow), lines);
  const read = Object.values(columns).flat();
  const otherSheets = sheets.filter(
    other => other !== sheet && other.rows.length > 0,
  );
  const notes = [
    ...noteOf(
      'Columns not read',
      header.filter((title, at) => title && !read.includes(at)),
    ),
    ...noteOf(
      'Sheets not read',
      otherSheets.map(({ name }) => name),
    ),
  ];
  return { header, columns, lines, notes };
}
