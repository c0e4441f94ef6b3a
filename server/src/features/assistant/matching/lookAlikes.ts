import { contentOf, type Token } from '../reading/clauses';
import { holds, patternOf } from '../reading/phrases';
import { keysOf } from '../reading/words';
import { editions, stuffs } from '../vocabulary/goods';
import { definites } from '../vocabulary/smallTalk';
import { units } from '../vocabulary/units';
import { isDescriptor, isThing, type Entry } from './catalogue';
import { factsOf, mentions } from './descriptions';
import { namedBy, type Fit } from './fit';

const stuffKeys = keysOf(stuffs);
const DENIAL = patternOf(['no|not|without|non|separately|excluded|excludes']);

function isOtherEdition({ words }: Entry, said: Set<string>): boolean {
  return words.some((word, index) => {
    const before = words[index - 1];
    return (
      editions.has(word.text) &&
      !said.has(word.key) &&
      before !== undefined &&
      said.has(before.key) &&
      (/\d/.test(before.text) || editions.has(before.text))
    );
  });
}

/** Whether the buyer named a thing that the item is only for, or made of. */
export function isLookAlike(entry: Entry, tokens: Token[]): boolean {
  const said = new Set(tokens.map(({ key }) => key));
  if (isOtherEdition(entry, said)) {
    return true;
  }
  if (said.has(entry.head?.key ?? '') || said.has(entry.kindKey ?? '')) {
    return false;
  }
  const named = contentOf(namedBy(entry.words, tokens));
  const last = named.findLast(token => !isDescriptor(token));
  const isDefinite = tokens.some(({ text }) => definites.has(text));
  if (last && isThing(last)) {
    return entry.head !== undefined && isThing(entry.head);
  }
  return named.length < 2 && !isDefinite && (!last || stuffKeys.has(last.key));
}

/**
 * Whether words found in the description only describe the item, as in "navy
 * suit". In "iPhone charger" they name something else, at another price.
 */
export function onlyDescribes(fit: Fit, tokens: Token[]): boolean {
  if (fit.described.length === 0) {
    return true;
  }
  const named = contentOf(namedBy(fit.entry.words, tokens));
  const nameEnds = tokens.findLastIndex(token => named.includes(token));
  const denials = factsOf(fit.entry.item).filter(({ line }) =>
    holds(line, DENIAL),
  );
  return fit.described.every(token => {
    const at = tokens.indexOf(token);
    const isLoneUnit =
      units.has(token.text) && token.text.length > 1 && !tokens[at - 1]?.unit;
    const isAttached =
      at < nameEnds
        ? tokens.slice(at, nameEnds).every(({ role }) => role === 'content') ||
          tokens[at - 1]?.text === 'to'
        : tokens
            .slice(nameEnds + 1, at)
            .some(
              ({ text }) =>
                text === 'in' || (nameEnds >= 0 && /^(with|for)$/.test(text)),
            );
    return (
      !isLoneUnit &&
      (isDescriptor(token) || isAttached) &&
      !denials.some(denial => mentions(denial, token))
    );
  });
}
