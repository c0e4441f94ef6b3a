import type { Catalogue } from '../matching/catalogue';
import { lightWords, pronouns, requests } from '../vocabulary/grammar';
import { contentOf, type Clause, type Token } from './clauses';
import { isAspect } from './lexicon';
import { holds, patternOf } from './phrases';

const REQUEST = patternOf(requests);

/** The verb in "does the MC speak Yoruba?", between the item and its object. */
function verbOf({ tokens }: Clause, { byKey }: Catalogue): Token | undefined {
  const at = tokens.findIndex(
    ({ role, key }) => role === 'content' && !byKey.has(key),
  );
  const [before, verb, object] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  const followsItem =
    before && (byKey.has(before.key) || pronouns.has(before.text));
  return tokens[0]?.text === 'does' && followsItem && object?.role === 'content'
    ? verb
    : undefined;
}

/** In "can I put it in the microwave?", only "microwave" has to be described. */
export function lightened(clause: Clause, catalogue: Catalogue): Token[] {
  const { tokens, topics } = clause;
  const verb = verbOf(clause, catalogue);
  const asked = contentOf(tokens).filter(
    ({ key }) => !catalogue.byKey.has(key),
  );
  const light = asked.filter(
    token => token === verb || lightWords.has(token.text),
  );
  const isStillAQuestion =
    light.length < asked.length ||
    topics.some(topic => isAspect(topic) && topic !== 'details');
  return tokens.map(token =>
    isStillAQuestion && !holds(clause.line, REQUEST) && light.includes(token)
      ? { ...token, role: 'filler' }
      : token,
  );
}
