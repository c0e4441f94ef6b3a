import type { ShopItem } from '@rumfa/contract';
import { keyOf, keysOf, wordsOf, type Word } from '../reading/words';
import { descriptors, kinds, things } from '../vocabulary/goods';
import { nameLinks } from '../vocabulary/smallTalk';
import { units } from '../vocabulary/units';

export interface Entry {
  item: ShopItem;
  /** The words of its name. */
  words: Word[];
  /** The word that says what it is: "stand" in "Laptop Stand (Black)". */
  head: Word | undefined;
  /** A broader word for it, such as "drink". */
  kindKey: string | undefined;
}

/** A store's active items, indexed by the words of their names. */
export interface Catalogue {
  byId: Map<string, Entry>;
  byKey: Map<string, Entry[]>;
  /** Keys that stand side by side in some name. */
  pairs: Set<string>;
  spellings: Set<string>;
}

const descriptorKeys = keysOf(descriptors);
const thingKeys = keysOf(things);
const kindKeys = new Map(
  [...kinds].map(([member, kind]) => [keyOf(member), keyOf(kind)]),
);

const AFTER_MAIN_PART = /(?<=\S)(?: ?[(,:/|+&]| [-–] | (?:for|with|and) ).*/i;

export function isDescriptor({ key, text }: Word): boolean {
  return (
    descriptorKeys.has(key) ||
    /^\d/.test(text) ||
    (units.has(text) && !thingKeys.has(key))
  );
}

export function isThing({ key }: Word): boolean {
  return thingKeys.has(key);
}

function entryOf(item: ShopItem, written: Word[]): Entry {
  const mainPart = item.name.replace(AFTER_MAIN_PART, '');
  const nouns = (mainPart === item.name ? written : wordsOf(mainPart)).filter(
    (word, index, all) =>
      !isDescriptor(word) &&
      !all[index - 1]?.unit &&
      all[index + 1]?.text !== 'of' &&
      !(units.has(word.text) && all[index - 2]?.unit),
  );
  const head =
    nouns.findLast(word => isThing(word) || kindKeys.has(word.key)) ??
    nouns.at(-1);
  return {
    item,
    words: written.filter(({ text }) => !nameLinks.has(text)),
    head,
    kindKey: head && kindKeys.get(head.key),
  };
}

export function indexCatalogue(items: ShopItem[]): Catalogue {
  const catalogue: Catalogue = {
    byId: new Map(),
    byKey: new Map(),
    pairs: new Set(),
    spellings: new Set(),
  };
  for (const item of items) {
    const entry = entryOf(item, wordsOf(item.name));
    const keys = entry.words.map(({ key }) => key);
    catalogue.byId.set(item.id, entry);
    entry.words.forEach(({ key, text }, index) => {
      catalogue.spellings.add(text);
      catalogue.pairs.add(`${keys[index - 1] ?? ''} ${key}`);
    });
    for (const key of new Set(keys.concat(entry.kindKey ?? []))) {
      const entries = catalogue.byKey.get(key) ?? [];
      entries.push(entry);
      catalogue.byKey.set(key, entries);
    }
  }
  return catalogue;
}
