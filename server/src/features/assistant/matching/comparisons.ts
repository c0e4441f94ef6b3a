import { contentOf, type Token } from '../reading/clauses';
import { keyOf } from '../reading/words';
import { comparisons } from '../vocabulary/goods';
import type { Fit } from './fit';
import type { Entry } from './names';
import { familyOf, inCatalogue, withMost, type Search } from './search';

/** Picks among the items that the other words fit, or among their siblings. */
type Choice = (named: Entry[], search: Search, said: Token[]) => Entry[];

const hasKey = ({ words }: Entry, key: string): boolean =>
  words.some(word => word.key === key);

function siblingsOf(entries: Entry[], search: Search): Entry[] {
  const subject = entries.slice(0, 1).map(entry => ({ entry, described: [] }));
  return familyOf({ ...search, subject });
}

function nameApartFromMeasure({ words }: Entry): string {
  return words.map(word => word.unit ?? word.key).join(' ');
}

/** "The big shea butter" is the one whose name has the largest measure. */
function bySize(sign: 1 | -1): Choice {
  return (named, search) => {
    const [name, otherName] = new Set(named.map(nameApartFromMeasure));
    const sizes = siblingsOf(named, search).filter(
      entry => nameApartFromMeasure(entry) === name,
    );
    const measureOf = ({ words }: Entry): number =>
      sign * (words.find(word => word.unit)?.value ?? 0);
    return sizes.length > 1 && !otherName
      ? withMost(sizes, measureOf).slice(0, 1)
      : [];
  };
}

/** "Ordinary jollof" is the one whose name a sibling adds to. */
function withoutAddition(addition?: string): Choice {
  return (named, search, said) =>
    named.filter(
      ({ words, head }) =>
        words.every(
          ({ key }) => key === head?.key || said.some(word => word.key === key),
        ) &&
        siblingsOf(named, search).some(
          sibling =>
            sibling.words.length > words.length &&
            words.every(({ key }) => hasKey(sibling, key)) &&
            (!addition || hasKey(sibling, keyOf(addition))),
        ),
    );
}

const choices: Record<string, Choice> = {
  smallest: bySize(-1),
  largest: bySize(1),
  plain: withoutAddition(),
  adult: withoutAddition('kid'),
  // Said of one item, "cheaper" asks for a discount.
  cheaper: (named, { subject }) =>
    named.length > 1 && subject.length > 1
      ? withMost(named, ({ item }) => -item.priceKobo)
      : [],
  other: (named, search) => {
    const [entry, second] = search.subject.map(fit => fit.entry);
    return entry && !second && named.includes(entry)
      ? siblingsOf([entry], search).filter(sibling => sibling !== entry)
      : [];
  },
};

/** Finds an item that is told from its siblings by a word that no name has. */
export function byComparison(tokens: Token[], search: Search): Fit[] {
  const word = contentOf(tokens).find(({ text }) => comparisons.has(text));
  const choose = choices[comparisons.get(word?.text ?? '') ?? ''];
  if (!choose) {
    return [];
  }
  const rest = tokens.filter(token => token !== word);
  const fits =
    contentOf(rest).length > 0 ? inCatalogue(rest, search) : search.subject;
  const named = fits.map(({ entry }) => entry);
  return choose(named, search, rest).map(
    entry => fits.find(fit => fit.entry === entry) ?? { entry, described: [] },
  );
}
