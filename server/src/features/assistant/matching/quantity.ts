import type { Token } from '../reading/clauses';
import { keysOf, type Word } from '../reading/words';
import { containers, packs, plainCounters, units } from '../vocabulary/units';
import type { Entry } from './catalogue';
import { factsOf } from './descriptions';

const MAX_QUANTITY = 10_000;
/** From here up, a number asked of a packed item may mean its pieces. */
const MANY = 6;
const packKeys = keysOf(packs);

function writtenAbout(entry: Entry): Word[] {
  return [...entry.words, ...factsOf(entry.item).flatMap(fact => fact.words)];
}

/** Whether one of this unit is one of the item. Not so a litre of a 5 L soup. */
export function isSoldBy(entry: Entry, unit: string): boolean {
  const written = writtenAbout(entry);
  if (written.some(word => word.unit === unit && word.value !== 1)) {
    return false;
  }
  return (
    plainCounters.has(unit) ||
    written.some(({ text }) => units.get(text) === unit) ||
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
  const isPacked = entry.words.some(
    word => packKeys.has(word.key) && word.key !== entry.head?.key,
  );
  return counted?.value ?? (isPacked ? MANY : undefined);
}

/** Whether a number can only mean that many of the item as it is listed. */
export function counts(number: Token, entry: Entry, tokens: Token[]): boolean {
  const { value = 0, unit, reads } = number;
  if (!Number.isInteger(value) || value < 1 || value > MAX_QUANTITY) {
    return false;
  }
  if (reads === 'label' || (unit && !isSoldBy(entry, unit))) {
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
