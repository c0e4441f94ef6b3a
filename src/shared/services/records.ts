import type { z } from 'zod';
import type { KeyValueStorage } from '../device';

export interface RecordSpec<Value> {
  name: string;
  /** A record written under another version reads as missing. */
  version: number;
  schema: z.ZodType<Value>;
}

/** JSON on the phone, filed under an owner: a seller's id, or `THIS_PHONE`. */
export interface Records {
  /** Null when the record is missing, damaged or of another version. */
  read<Value>(owner: string, spec: RecordSpec<Value>): Promise<Value | null>;
  write<Value>(
    owner: string,
    spec: RecordSpec<Value>,
    value: Value,
  ): Promise<void>;
  clear(owner: string): Promise<void>;
}

export const THIS_PHONE = 'phone';

// Android cannot read a value of about 2 MB. At three bytes a character at
// worst, a part stays under 500 kB.
const PART_LENGTH = 160_000;

function split(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length; ) {
    const cutsAnEmoji =
      (text.codePointAt(start + PART_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + PART_LENGTH + Number(cutsAnEmoji);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

function decode<Value>(text: string, spec: RecordSpec<Value>): Value | null {
  try {
    const { version, value } = JSON.parse(text);
    return version === spec.version ? spec.schema.parse(value) : null;
  } catch {
    return null;
  }
}

/** A record's key holds its number of parts, which sit at `key#0`, `key#1` and on. */
export function createRecords(storage: KeyValueStorage): Records {
  let last: Promise<unknown> = Promise.resolve();

  /** One task at a time, so that a slow write cannot outlive a later clear. */
  function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = last.then(task, task);
    last = result;
    return result;
  }

  async function partKeysOf(key: string): Promise<string[]> {
    const length = Number(await storage.getItem(key));
    return Array.from({ length }, (_, index) => `${key}#${index}`);
  }

  return {
    read: (owner, spec) =>
      inTurn(async () => {
        const keys = await partKeysOf(`${owner}/${spec.name}`);
        const parts = await storage.getMany(keys);
        return decode(keys.map(key => parts[key]).join(''), spec);
      }),

    write: (owner, { name, version }, value) =>
      inTurn(async () => {
        const key = `${owner}/${name}`;
        const parts = split(JSON.stringify({ version, value }));
        const leftOver = (await partKeysOf(key)).slice(parts.length);
        // One transaction: a kill leaves the old record or the new, never a mix.
        await storage.setMany({
          [key]: String(parts.length),
          ...Object.fromEntries(
            parts.map((part, index) => [`${key}#${index}`, part]),
          ),
        });
        if (leftOver.length > 0) {
          await storage.removeMany(leftOver);
        }
      }),

    clear: owner =>
      inTurn(async () => {
        const keys = await storage.getAllKeys();
        await storage.removeMany(
          keys.filter(key => key.startsWith(`${owner}/`)),
        );
      }),
  };
}
