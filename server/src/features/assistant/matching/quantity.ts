import type { Token } from '../reading/clauses';
import { keysOf, type Word } from '../reading/words';
import {
  bulkUnits,
  containers,
  helpings,
  packs,
  plainCounters,
  units,
} from '../vocabulary/units';
import { isThing, type Entry } from './names';
import { factsOf } from './descriptions';

const MAX_QUANTITY = 10_000;
/** From here up, a number asked of a packed item may mean its pieces. */
const MANY = 6;
const packKeys = keysOf(packs);

function writtenAbout(entry: Entry): Word[] {
  return [...entry.words, ...factsOf(entry.item).flatMap(fact => fact.words)];
}

/** Whether its name calls it a box, crate or the like of something. */
function isPacked({ words, head }: Entry): boolean {
  return words.some(({ key }) => packKeys.has(key) && key !== head?.key);
}

/** Whether one of this unit is one of the item. Not so a litre of a 5 L soup. */
export function isSoldBy(entry: Entry, unit: string): boolean {
  const written = writtenAbout(entry);
  const isInName = entry.words.some(({ text }) => units.get(text) === unit);
  const telling = isInName ? entry.words : written;
  if (telling.some(word => word.unit === unit && word.value !== 1)) {
    return false;
  }
  const isScooped =
    helpings.has(unit) &&
    written.some(({ text }) => bulkUnits.has(units.get(text) ?? ''));
  return (
    (plainCounters.has(unit) &&
      !isScooped &&
      (packKeys.has(unit) || !isPacked(entry))) ||
    (isPacked(entry) ? entry.words : written).some(
      ({ text }) => units.get(text) === unit,
    ) ||
    containers.some(
      container =>
        container.unit === unit &&
        entry.words.some(
          ({ unit: held, value = 0 }) =>
            held === container.holds && value >= container.atLeast,
        ),
    )
  );
}

/** How many pieces one of the item holds, as in "Cupcakes (Box of 12)". */
function packSizeOf(entry: Entry): number | undefined {
  const counted = writtenAbout(entry).find((word, index, written) => {
    const before = written[index - 1];
    const after = written.slice(index + 1, index + 4);
    return (
      (word.value ?? 0) > 1 &&
      (word.unit === 'piece' ||
        (!word.unit &&
          (after.some(({ key }) => key === entry.head?.key) ||
            before?.text === 'of' ||
            units.has(before?.text ?? ''))))
    );
  });
  const isByTheDozen = writtenAbout(entry).some(({ key }) => key === 'dozen');
  return counted?.value ?? (isPacked(entry) || isByTheDozen ? MANY : undefined);
}

/** The 3 in "3 bedroom cleaning", when the item is for 2 bedrooms. */
function isRating(number: Token, entry: Entry, tokens: Token[]): boolean {
  const rated = tokens[tokens.indexOf(number) + 1]?.key;
  const isCountedIn = (words: Word[]): boolean =>
    words.some(
      ({ key }, index) =>
        key === rated && words[index - 1]?.value !== undefined,
    );
  const isName = entry.words.some(({ key }) => key === rated);
  return isName
    ? isCountedIn(entry.words) &&
        !(entry.head && rated === entry.head.key && isThing(entry.head))
    : factsOf(entry.item).some(({ words }) => isCountedIn(words));
}

/** Whether a number can only mean that many of the item as it is listed. */
export function counts(number: Token, entry: Entry, tokens: Token[]): boolean {
  const { value = 0, unit, reads } = number;
  if (!Number.isInteger(value) || value < 1 || value > MAX_QUANTITY) {
    return false;
  }
  if (
    reads === 'label' ||
    (unit ? !isSoldBy(entry, unit) : isRating(number, entry, tokens))
  ) {
    return false;
  }
  const packSize = packSizeOf(entry);
  const namesThePack = tokens.some(({ key }) => packKeys.has(key));
  return (
    packSize === undefined ||
    namesThePack ||
    (unit !== 'piece' && value < Math.min(packSize, MANY))
  );
}
