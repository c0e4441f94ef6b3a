import type { Catalogue } from './matching/catalogue';
import type { Thread } from './thread';

/** A thread between messages. It holds items by id, so no figure can go stale. */
export interface Memory extends Omit<Thread, 'subject'> {
  subject: { itemId: string; optionId?: string; quantity?: number }[][];
  /** The item page that the buyer last wrote from. */
  viewedItemId?: string;
}

export function freshMemory(itemId?: string): Memory {
  return { subject: itemId ? [[{ itemId }]] : [], topics: [], deferred: false };
}

export function remember(thread: Thread): Memory {
  const subject = thread.subject.map(mention =>
    mention.map(({ entry, option, quantity }) => ({
      itemId: entry.item.id,
      optionId: option?.id,
      quantity,
    })),
  );
  return { ...thread, subject };
}

export function recall(
  { subject, topics, deferred }: Memory,
  catalogue: Catalogue,
): Thread {
  const stillListed = subject.map(mention =>
    mention.flatMap(({ itemId, optionId, quantity }) => {
      const entry = catalogue.byId.get(itemId);
      const option = entry?.item.options.find(({ id }) => id === optionId);
      return entry ? [{ entry, option, quantity, described: [] }] : [];
    }),
  );
  return {
    subject: stillListed.filter(({ length }) => length > 0),
    topics,
    deferred,
  };
}
