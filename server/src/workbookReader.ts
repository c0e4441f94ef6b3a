// A process of its own: reads a workbook from its input, and prints its sheets.
import { arrayBuffer } from 'node:stream/consumers';
import readExcelFile from 'read-excel-file/universal';

export interface Sheet {
  name: string;
  rows: string[][];
}

// Excel shows 15 digits, so a formula's 1980.0000000000002 is 1980.
const DIGITS_SHOWN = 15;

function textOf(cell: unknown): string {
  if (typeof cell === 'number') {
    return String(Number(cell.toPrecision(DIGITS_SHOWN)));
  }
  return String((cell instanceof Date ? cell.toJSON() : cell) ?? '');
}

const workbook = await readExcelFile(await arrayBuffer(process.stdin));
const sheets: Sheet[] = workbook.map(({ sheet, data }) => ({
  name: sheet,
  rows: data.map(row => row.map(textOf)),
}));
process.stdout.write(JSON.stringify(sheets));
