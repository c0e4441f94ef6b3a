import { inLagos, nairaDigits } from '@rumfa/contract';
import Papa from 'papaparse';
import { guardText } from '../textGuard';
import type { Cell, Export } from './cells';

function textOf(cell: Cell): string {
  if (typeof cell === 'string') {
    return guardText(cell);
  }
  if (cell instanceof Date) {
    return inLagos(cell).format('YYYY-MM-DD HH:mm');
  }
  return cell === null || typeof cell === 'number'
    ? String(cell ?? '')
    : nairaDigits(cell.kobo);
}

function linesOf(rows: Cell[][]): string {
  // Some programs also split at these, which would start a new cell inside text.
  const quotes = (text: string): boolean => /[;\t]/.test(text);
  const texts = rows.map(row => row.map(textOf));
  return `${Papa.unparse(texts, { quotes })}\r\n`;
}

export async function* writeCsv({
  titles,
  batches,
}: Export): AsyncGenerator<string> {
  // Without the mark, Excel garbles ₦ and accented letters.
  yield Papa.BYTE_ORDER_MARK + linesOf([titles]);
  for await (const rows of batches) {
    yield linesOf(rows);
  }
}
