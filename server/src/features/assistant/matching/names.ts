import type { ShopItem } from '@rumfa/contract';
import { keyOf, keysOf, wordsOf, type Word } from '../reading/words';
import {
  descriptors,
  kinds,
  localWords,
  nameTails,
  stuffs,
} from '../vocabulary/goods';
import { nameLinks } from '../vocabulary/grammar';
import { accessories, brands, things } from '../vocabulary/things';
import { beforeLabel, units } from '../vocabulary/units';

export interface Entry {
  item: ShopItem;
  /** The words of its name. */
  words: Word[];
  /** The word that says what it is: "stand" in "Laptop Stand (Black)". */
  head: Word | undefined;
  /** A broader word for it, such as "drink". */
  kindKey: string | undefined;
}

const descriptorKeys = keysOf(descriptors);
const accessoryKeys = keysOf(accessories);
const thingKeys = keysOf(things);
const goodsKeys = keysOf([...things, ...stuffs, ...[...kinds].flat()]);
export const kindKeys = new Map(
  [...kinds].map(([member, kind]) => [keyOf(member), keyOf(kind)]),
);

const CODE_OR_PARTICIPLE = /\d|^..?$|..[^e]ed$/;
const AFTER_MAIN_PART =
  /(?<=\S)(?: ?[(,:/|+&]| [-–] | (?:for|with|and) | paint (?:bucket|rubber)).*/i;

export function isDescriptor({ key, text }: Word): boolean {
  return (
    descriptorKeys.has(key) ||
    /^\d/.test(text) ||
    (units.has(text) && !thingKeys.has(key))
  );
}

export function isAccessory({ key }: Word): boolean {
  return accessoryKeys.has(key);
}

export function isThing({ key }: Word): boolean {
  return thingKeys.has(key);
}

/** A thing, material or food that could be sold on its own. */
export function isGoods({ key, text }: Word): boolean {
  return goodsKeys.has(key) || localWords.has(text);
}

/** As in "Crate of Eggs", "Sunscreen SPF 50" and "Exercise Book 60 Leaves". */
function isMeasure(word: Word, index: number, words: Word[]): boolean {
  const endsOnCount =
    index > 1 &&
    index === words.length - 1 &&
    words[index - 1]?.value !== undefined;
  return (
    words[index + 1]?.text === 'of' ||
    (beforeLabel.has(word.text) && !isThing(word)) ||
    (endsOnCount && !isThing(word) && !isAccessory(word)) ||
    (units.has(word.text) &&
      words
        .slice(0, index)
        .slice(-2)
        .some(({ unit }) => unit))
  );
}

/** The words before any bracket, "for" or "with" that could name a thing. */
function nounsOf(name: string, written: Word[]): Word[] {
  const [first, second] = written;
  // "Tick and Flea Shampoo" is a shampoo, but "Rice and Fried Fish" is rice.
  const startsWithPair =
    first &&
    second?.text === 'and' &&
    written.length > 3 &&
    !isThing(first) &&
    !localWords.has(first.text);
  const mainPart = (
    startsWithPair ? name.replace(/ (and|&) /i, ' ') : name
  ).replace(AFTER_MAIN_PART, '');
  return (mainPart === name ? written : wordsOf(mainPart)).filter(
    (word, index, words) =>
      !isDescriptor(word) &&
      !isMeasure(word, index, words) &&
      !nameTails.has(word.text) &&
      !nameLinks.has(word.text),
  );
}

export function entryOf(item: ShopItem): Entry {
  const written = wordsOf(item.name);
  const nouns = nounsOf(item.name, written);
  const known = nouns.findLast(word => isThing(word) || kindKeys.has(word.key));
  const head =
    nouns.findLast(
      word =>
        !brands.has(word.text) &&
        (isThing(word) || !CODE_OR_PARTICIPLE.test(word.text)),
    ) ??
    known ??
    nouns.at(-1);
  const isOfKind = known && (known === head || !isThing(known));
  return {
    item,
    words: written.filter(({ text }) => !nameLinks.has(text)),
    head,
    kindKey: isOfKind ? kindKeys.get(known.key) : undefined,
  };
}
