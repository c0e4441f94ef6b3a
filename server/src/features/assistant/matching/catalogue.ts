import type { ShopItem } from '@rumfa/contract';
import { entryOf, type Entry } from './names';

/** A store's active items, indexed by the words of their names. */
export interface Catalogue {
  byId: Map<string, Entry>;
  byKey: Map<string, Entry[]>;
  /** The keys that come straight after a key in some name. */
  followers: Map<string, Set<string>>;
  spellings: Set<string>;
}

function fileUnder({ byKey }: Catalogue, key: string, entry: Entry): void {
  const entries = byKey.get(key);
  if (!entries) {
    byKey.set(key, [entry]);
  } else if (entries.at(-1) !== entry) {
    entries.push(entry);
  }
}

function addEntry(catalogue: Catalogue, entry: Entry): void {
  const { byId, followers, spellings } = catalogue;
  byId.set(entry.item.id, entry);
  let before: Set<string> | undefined;
  for (const { key, text } of entry.words) {
    fileUnder(catalogue, key, entry);
    spellings.add(text);
    before?.add(key);
    before = followers.get(key) ?? followers.set(key, new Set()).get(key);
  }
  if (entry.kindKey) {
    fileUnder(catalogue, entry.kindKey, entry);
  }
}

/** Whether two keys stand side by side in some name. */
export function isPair(
  { followers }: Catalogue,
  first = '',
  second = '',
): boolean {
  return followers.get(first)?.has(second) ?? false;
}

/** Each sale changes a catalogue, so names already read in `earlier` are reused. */
export function indexCatalogue(
  items: ShopItem[],
  earlier?: Catalogue,
): Catalogue {
  const catalogue: Catalogue = {
    byId: new Map(),
    byKey: new Map(),
    followers: new Map(),
    spellings: new Set(),
  };
  for (const item of items) {
    const known = earlier?.byId.get(item.id);
    addEntry(
      catalogue,
      known?.item.name === item.name ? { ...known, item } : entryOf(item),
    );
  }
  return catalogue;
}
