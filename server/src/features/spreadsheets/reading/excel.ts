import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { unzipSync } from 'fflate';
import type { Refusal } from '../../../http/refusal';
import { tooLarge, unreadable } from './refusals';

interface Sheet {
  name: string;
  rows: string[][];
}

const MAX_UNPACKED_BYTES = 24 * 1024 * 1024;
const READER_HEAP_MB = 192;
const READER_TIMEOUT_MS = 20_000;

// Excel shows 15 digits, so a formula's 1980.0000000000002 is 1980.
const READER = `
  const shown = cell =>
    typeof cell === 'number' ? String(Number(cell.toPrecision(15)))
    : cell instanceof Date ? cell.toJSON() ?? ''
    : String(cell ?? '');
  require('node:stream/consumers').arrayBuffer(process.stdin)
    .then(require(process.argv[1]))
    .then(sheets => console.log(JSON.stringify(sheets.map(
      ({ sheet, data }) => ({ name: sheet, rows: data.map(row => row.map(shown)) })
    ))));`;

const library = createRequire(import.meta.url).resolve(
  'read-excel-file/universal',
);

function holdsTooMuch(): Refusal {
  return tooLarge(
    'That workbook holds too much to read. Copy up to 10,000 rows of items into a new one',
  );
}

export function isWorkbook(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}

/** The size that the zip declares, and past which the reader never inflates. */
function unpackedSize(bytes: Buffer): number {
  let total = 0;
  try {
    unzipSync(bytes, {
      filter({ originalSize }) {
        total += originalSize;
        return false;
      },
    });
  } catch {
    throw unreadable();
  }
  return total;
}

/**
 * The library parses without pausing, and pads each row to the widest, so one
 * stray cell far out in a sheet can fill any memory. It runs in its own process.
 */
function runReader(bytes: Buffer): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = execFile(
      process.execPath,
      [`--max-old-space-size=${READER_HEAP_MB}`, '--eval', READER, library],
      { env: {}, timeout: READER_TIMEOUT_MS, maxBuffer: MAX_UNPACKED_BYTES },
      (error, printed) =>
        error
          ? reject(error.code === 1 ? unreadable() : holdsTooMuch())
          : resolve(printed),
    );
    reader.stdin?.on('error', reject).end(bytes);
  });
}

let lastReading: Promise<unknown> = Promise.resolve();

/** Every sheet's cells as text. Workbooks take turns, which bounds memory. */
export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  if (unpackedSize(bytes) > MAX_UNPACKED_BYTES) {
    throw holdsTooMuch();
  }
  const reading = lastReading.then(() => runReader(bytes));
  lastReading = Promise.allSettled([reading]).then(() => undefined);
  return JSON.parse(await reading) as Sheet[];
}
