import { execFile } from 'node:child_process';
import { unzipSync } from 'fflate';
import pLimit from 'p-limit';
import type { Context } from '../../../context';
import type { Refusal } from '../../../http/refusal';
import type { Sheet } from '../../../workbookReader';
import { tooLarge, unreadable } from './refusals';

const MAX_UNPACKED_BYTES = 24 * 1024 * 1024;
const READER_HEAP_MB = 192;
const READER_TIMEOUT_MS = 20_000;

const oneAtATime = pLimit(1);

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
function runReader({ settings }: Context, bytes: Buffer): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = execFile(
      process.execPath,
      [`--max-old-space-size=${READER_HEAP_MB}`, ...settings.workbookReader],
      { env: {}, timeout: READER_TIMEOUT_MS, maxBuffer: MAX_UNPACKED_BYTES },
      (error, printed) =>
        error
          ? reject(error.code === 1 ? unreadable() : holdsTooMuch())
          : resolve(printed),
    );
    reader.stdin?.on('error', reject).end(bytes);
  });
}

/** Every sheet's cells as text. Workbooks take turns, which bounds memory. */
export async function readWorkbook(
  ctx: Context,
  bytes: Buffer,
): Promise<Sheet[]> {
  if (unpackedSize(bytes) > MAX_UNPACKED_BYTES) {
    throw holdsTooMuch();
  }
  return JSON.parse(await oneAtATime(runReader, ctx, bytes));
}
