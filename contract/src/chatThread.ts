// Imports nothing, so that a web page can use it without loading the schemas.

export const MAX_MESSAGE_LENGTH = 1000;

interface Placed {
  id: string;
  position: number;
}

/** One thread from messages that arrived twice or out of order. */
export function mergeMessages<Held extends Placed>(
  held: readonly Held[],
  arrived: readonly Held[],
): Held[] {
  const byId = new Map([...held, ...arrived].map(one => [one.id, one]));
  return [...byId.values()].sort((a, b) => a.position - b.position);
}

/**
 * The position to catch up from: the last before a merged thread's first gap.
 * A live message can arrive ahead of those missed while disconnected.
 */
export function caughtUpTo(thread: readonly Placed[]): number {
  const last = thread.find(
    ({ position }, index) => thread[index + 1]?.position !== position + 1,
  );
  return last?.position ?? 0;
}
