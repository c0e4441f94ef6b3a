import { contentOf, type Token } from '../reading/clauses';
import { holds, lineOf, patternOf } from '../reading/phrases';
import { units } from '../vocabulary/units';
import { isDescriptor } from './names';
import { factsOf, isDenial, mentions, type Sentence } from './descriptions';
import { namedBy, type Fit } from './fit';

const EXTRAS = patternOf(['with|includes?|has|plus']);
const IN = patternOf(['in']);
const IN_WITH_FOR = patternOf(['in|with|for']);

/** A bag "with leather straps" or with "no leather" is not a leather bag. */
function deniesOrLimits(
  fact: Sentence,
  token: Token,
  qualifies: boolean,
): boolean {
  const { words } = fact;
  const before = words.slice(
    0,
    Math.max(
      0,
      words.findIndex(({ key }) => key === token.key),
    ),
  );
  return isDenial(fact) || (qualifies && holds(lineOf(before), EXTRAS));
}

/**
 * Whether words found in the description only describe the item, as in "navy
 * suit". In "iPhone charger" they name something else, at another price.
 */
export function onlyDescribes(
  { entry, described }: Fit,
  tokens: Token[],
): boolean {
  return described.every(token => {
    const named = contentOf(namedBy(entry.words, tokens));
    const nameEnds = tokens.findLastIndex(other => named.includes(other));
    const at = tokens.indexOf(token);
    const before = tokens[at - 1];
    const qualifies =
      at < nameEnds &&
      (before?.text === 'to' ||
        tokens.slice(at, nameEnds).every(({ role }) => role === 'content'));
    const link = lineOf(tokens.slice(nameEnds + 1, at));
    const isLinked = holds(link, nameEnds < 0 ? IN : IN_WITH_FOR);
    const isLoneUnit =
      units.has(token.text) && token.text.length > 1 && !before?.unit;
    const isLoneNumber =
      token.value !== undefined &&
      !token.unit &&
      token.reads !== 'label' &&
      before?.text !== 'in';
    return (
      !isLoneUnit &&
      !isLoneNumber &&
      (qualifies || isLinked || isDescriptor(token)) &&
      factsOf(entry.item).some(
        fact =>
          mentions(fact, token) && !deniesOrLimits(fact, token, qualifies),
      )
    );
  });
}
