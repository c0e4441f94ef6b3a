import { DAY_MS, inLagos } from '@rumfa/contract';
import { Zip, ZipDeflate } from 'fflate';
import { guardText } from '../textGuard';
import type { Cell, Export } from './cells';
import {
  SHEET_CLOSING,
  SHEET_PATH,
  fixedParts,
  sheetOpening,
  styles,
} from './workbookParts';

const EXCEL_DAY_OF_1970 = 25_569;

/** `_x0041_` is how a workbook spells a character, so typing it needs escaping. */
function escaped(text: string): string {
  return text
    .replace(/[&<>]/g, sign => `&#${sign.charCodeAt(0)};`)
    .replace(
      /_(?=x[\da-f]{4}_)|(?![\t\n])[\p{Cc}\ufffe\uffff]/giu,
      sign =>
        `_x${sign.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    );
}

function figureOf(
  cell: Exclude<Cell, string | null>,
): [style: number, value: number] {
  if (cell instanceof Date) {
    const onLagosClock = inLagos(cell).utc(true).valueOf();
    return [styles.time, EXCEL_DAY_OF_1970 + onLagosClock / DAY_MS];
  }
  return typeof cell === 'number'
    ? [styles.count, cell]
    : [styles.money, cell.kobo / 100];
}

function cellXml(cell: Cell, column: number, row: number): string {
  const place = `${String.fromCharCode(65 + column)}${row}`;
  if (cell === null || cell === '') {
    return '';
  }
  if (typeof cell !== 'string') {
    const [style, value] = figureOf(cell);
    return `<c r="${place}" s="${style}"><v>${value}</v></c>`;
  }
  // A text cell needs no guard, unless an import would take its start for one.
  const text = escaped(cell.startsWith("'") ? guardText(cell) : cell);
  const style = row === 1 ? styles.title : styles.text;
  return `<c r="${place}" s="${style}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

/** Streams a workbook of up to 26 columns, holding one batch of rows at a time. */
export async function* writeWorkbook({
  titles,
  batches,
}: Export): AsyncGenerator<Uint8Array> {
  const packed: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    packed.push(bytes);
  });
  const open = (path: string): ZipDeflate => {
    const file = new ZipDeflate(path, { level: 3 });
    zip.add(file);
    return file;
  };
  let written = 0;
  const rowXml = (cells: Cell[]): string => {
    const row = ++written;
    const content = cells.map((cell, column) => cellXml(cell, column, row));
    return `<row r="${row}">${content.join('')}</row>`;
  };

  for (const [path, xml] of Object.entries(fixedParts)) {
    open(path).push(Buffer.from(xml), true);
  }
  const sheet = open(SHEET_PATH);
  sheet.push(Buffer.from(sheetOpening(titles.length) + rowXml(titles)));
  for await (const rows of batches) {
    sheet.push(Buffer.from(rows.map(rowXml).join('')));
    yield* packed.splice(0);
  }
  sheet.push(Buffer.from(SHEET_CLOSING), true);
  zip.end();
  yield* packed;
}
