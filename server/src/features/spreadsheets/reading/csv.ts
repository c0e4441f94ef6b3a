import { isUtf8 } from 'node:buffer';
import { MAX_IMPORT_ROWS } from '@rumfa/contract';
import Papa from 'papaparse';
import { invalid } from '../../../http/refusal';
import { HEADER_SEARCH_ROWS, findHeader } from './columns';
import { noHeader, tooManyRows, unreadable } from './refusals';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 50_000;
// Leaves room for empty rows among the items.
const MAX_LINES = 5 * MAX_IMPORT_ROWS;

// Papa's own guess goes by even row lengths, which a title row upsets.
function separatorOf(text: string): string {
  const top = text.slice(0, HEADER_SEARCH_LENGTH);
  const separator = SEPARATORS.find(delimiter => {
    const options = { delimiter, preview: HEADER_SEARCH_ROWS };
    return findHeader(Papa.parse<string[]>(top, options).data) >= 0;
  });
  if (!separator) {
    throw noHeader();
  }
  return separator;
}

export function readCsv(bytes: Buffer): string[][] {
  if (!isUtf8(bytes)) {
    throw unreadable();
  }
  const lines = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  const delimiter = separatorOf(lines);
  const spaceBeforeQuote = new RegExp(`[${delimiter}] +(?="[^"])`, 'g');
  const text = lines.replace(spaceBeforeQuote, delimiter);
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: MAX_LINES,
    fastMode: false,
  });
  if (errors[0]) {
    const row = (errors[0].row ?? 0) + 1;
    throw invalid(
      `Row ${row} has a stray quotation mark, which hides the rows after it. Remove it and try again`,
    );
  }
  if (/[\p{L}\p{N}]/u.test(text.slice(meta.cursor))) {
    throw tooManyRows();
  }
  return data;
}
