import { clearInterval, setInterval } from 'node:timers';
import { deserialize, serialize } from 'node:v8';
import type { Table } from '../tables';

const SAVE_EVERY_MS = 1000;

/** Restores these fields of a state, and keeps saving them until stopped. */
export function keepFields<State extends object>(
  table: Table<string>,
  state: State,
  fields: (keyof State)[],
): { stop(): void } {
  const snapshot = (): string =>
    serialize(
      Object.fromEntries(fields.map(field => [field, state[field]])),
    ).toString('base64');

  let saved = table.get('state') ?? snapshot();
  Object.assign(state, deserialize(Buffer.from(saved, 'base64')));

  function save(): void {
    const latest = snapshot();
    if (latest !== saved) {
      table.set('state', latest);
      saved = latest;
    }
  }
  const timer = setInterval(save, SAVE_EVERY_MS).unref();
  return {
    stop() {
      clearInterval(timer);
      save();
    },
  };
}
