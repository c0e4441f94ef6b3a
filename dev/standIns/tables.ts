import { closeSync, fstatSync, openSync, readSync, writeSync } from 'node:fs';

/** Where a stand-in keeps its records. A changed row must be `set` again. */
export interface Table<Row> {
  get(key: string): Row | undefined;
  set(key: string, row: Row): unknown;
  values(): Iterable<Row>;
}

export type OpenTable = <Row>(name: string) => Table<Row>;

export const tablesInMemory: OpenTable = () => new Map();

/**
 * Tables kept as one append-only file of JSON lines. Every read first catches
 * up with the file, so they outlive a restart and processes can share them.
 */
export function tablesInFile(path: string): { open: OpenTable; close(): void } {
  const file = openSync(path, 'a+');
  const tables = new Map<string, Map<string, unknown>>();
  let position = 0;

  function catchUp(): void {
    const unread = Buffer.alloc(fstatSync(file).size - position);
    if (unread.length === 0) {
      return;
    }
    readSync(file, unread, { position });
    position += unread.lastIndexOf('\n') + 1;
    for (const line of unread.toString().split('\n').slice(0, -1)) {
      const [name, key, row] = JSON.parse(line) as [string, string, unknown];
      tables.set(name, (tables.get(name) ?? new Map()).set(key, row));
    }
  }

  function open<Row>(name: string): Table<Row> {
    function rows(): Map<string, Row> {
      catchUp();
      return tables.get(name) ?? new Map();
    }
    return {
      get: key => rows().get(key),
      values: () => rows().values(),
      set: (key, row) =>
        writeSync(file, `${JSON.stringify([name, key, row])}\n`),
    };
  }

  return { open, close: () => closeSync(file) };
}
