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

/** Fetches a page of messages by its query string, and gives the next cursor. */
type LoadPage = (query: string) => Promise<string | null>;

const PAGE = 'limit=50';

/** Loads what a thread lacks at its end; for an empty one, the latest page. */
export async function loadMissed(
  thread: readonly Placed[],
  load: LoadPage,
): Promise<void> {
  if (thread.length === 0) {
    await load(`${PAGE}&direction=back`);
    return;
  }
  let cursor: string | null = String(caughtUpTo(thread));
  while (cursor) {
    cursor = await load(`${PAGE}&cursor=${cursor}`);
  }
}

export function earlierQuery([first]: readonly Placed[]): string | null {
  return first && first.position > 1
    ? `${PAGE}&direction=back&cursor=${first.position}`
    : null;
}

export function hasGap(thread: readonly Placed[]): boolean {
  return caughtUpTo(thread) !== (thread[thread.length - 1]?.position ?? 0);
}

/** An item that the seller sends has its name as the body, which the card repeats. */
export function isOnlyCard(message: {
  author: string;
  body: string;
  items: readonly { name: string }[];
}): boolean {
  return message.author === 'seller' && message.body === message.items[0]?.name;
}

/** Heads the card on a buyer's message: the item whose page they wrote from. */
export const VIEWED_ITEM_LABEL = 'While viewing';

const PAY_HERE =
  'Never pay into an account given in a chat: Rumfa cannot protect that money.';

/** What a buyer is told about who answers. */
export const chatModeWords = {
  assistant: {
    status: 'Assistant active',
    invitation: `Ask about prices or what is in stock. The assistant answers at once, and passes anything else to the seller.\n\n${PAY_HERE}`,
  },
  seller: {
    status: 'The seller replies here',
    invitation: `Write to the seller. Their reply shows here.\n\n${PAY_HERE}`,
  },
};
