import type { Catalogue } from './matching/catalogue';
import type { Mention } from './matching/mentions';
import type { Topic } from './reading/lexicon';

interface Remembered {
  itemId: string;
  optionId?: string;
  quantity?: number;
}

/** What a follow-up refers to. It holds ids only, so no figure can go stale. */
export interface Memory {
  subject: Remembered[][];
  topics: Topic[];
  /** The last question went to the seller, so "how much?" may be about that. */
  deferred: boolean;
  /** The item page that the buyer last wrote from. */
  viewedItemId?: string;
}

export function freshMemory(itemId?: string): Memory {
  return { subject: itemId ? [[{ itemId }]] : [], topics: [], deferred: false };
}

export function remember(subject: Mention[]): Remembered[][] {
  return subject.map(mention =>
    mention.map(({ entry, option, quantity }) => ({
      itemId: entry.item.id,
      optionId: option?.id,
      quantity,
    })),
  );
}

export function recall({ subject }: Memory, catalogue: Catalogue): Mention[] {
  return subject
    .map(mention =>
      mention.flatMap(({ itemId, optionId, quantity }) => {
        const entry = catalogue.byId.get(itemId);
        const option = entry?.item.options.find(({ id }) => id === optionId);
        return entry ? [{ entry, option, quantity, described: [] }] : [];
      }),
    )
    .filter(mention => mention.length > 0);
}
