import type { Catalogue } from '../matching/catalogue';
import { companions } from '../vocabulary/companions';
import { pronouns, requests } from '../vocabulary/grammar';
import { contentOf, type Clause, type Token } from './clauses';
import { isAspect } from './lexicon';
import { holds, patternOf } from './phrases';

const REQUEST = patternOf(requests);
const HOW_MUCH_IT_DOES = /^how (many|long) (.* )?(does|can|will) /;

function unlisted(tokens: Token[], { byKey }: Catalogue): Token[] {
  return contentOf(tokens).filter(({ key }) => !byKey.has(key));
}

function asFillers(tokens: Token[], light: Token[]): Token[] {
  return tokens.map(token =>
    light.includes(token) ? { ...token, role: 'filler' } : token,
  );
}

export function withoutCompanions(
  tokens: Token[],
  words: Set<string>[],
  catalogue: Catalogue,
): Token[] {
  return asFillers(
    tokens,
    unlisted(tokens, catalogue).filter(({ text }) =>
      words.some(list => list.has(text)),
    ),
  );
}

/** The verb after the item: "does the MC speak Yoruba", "how long does it play". */
function verbOf(
  { tokens, line }: Clause,
  catalogue: Catalogue,
): Token | undefined {
  const verb = unlisted(tokens, catalogue).find(token => {
    const before = tokens[tokens.indexOf(token) - 1];
    return (
      before && (catalogue.byKey.has(before.key) || pronouns.has(before.text))
    );
  });
  const object = verb && tokens[tokens.indexOf(verb) + 1];
  const isOnlyALink = object
    ? line.startsWith('does ') &&
      object.role === 'content' &&
      !companions.facts.has(object.text)
    : HOW_MUCH_IT_DOES.test(line);
  return isOnlyALink ? verb : undefined;
}

/** In "can I put it in the microwave?", only "microwave" has to be described. */
export function factWordsOf(clause: Clause, catalogue: Catalogue): Token[] {
  const { tokens, topics } = clause;
  const verb = verbOf(clause, catalogue);
  const asked = unlisted(tokens, catalogue);
  const light = asked.filter(
    token => token === verb || companions.facts.has(token.text),
  );
  const isStillAQuestion =
    light.length < asked.length ||
    topics.some(topic => isAspect(topic) && topic !== 'details');
  return isStillAQuestion && !holds(clause.line, REQUEST)
    ? asFillers(tokens, light)
    : tokens;
}
