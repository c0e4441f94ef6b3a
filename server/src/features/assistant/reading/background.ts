import type { Catalogue } from '../matching/catalogue';
import { isThing } from '../matching/names';
import { possessions } from '../vocabulary/grammar';
import { concerns, purposes, statementStarts } from '../vocabulary/smallTalk';
import { brands } from '../vocabulary/things';
import type { Clause, Token } from './clauses';
import { isAboutItems, isEnglish } from './lexicon';
import { holds, lineOf, patternOf, spansOf } from './phrases';

const PURPOSE = patternOf(purposes);
const STATEMENT_START = patternOf(statementStarts);
const POSSESSION = patternOf(possessions);
const CONCERN = patternOf(concerns);

/**
 * Leaves out whom or what a purchase is for, as in "mugs for our staff party".
 * A thing, make or number stays: "a charger for my laptop" is another charger.
 */
export function withoutPurpose(tokens: Token[], { byKey }: Catalogue): Token[] {
  const [span] = spansOf(lineOf(tokens), PURPOSE);
  const purpose = span ? tokens.slice(span.start, span.end) : [];
  const narrows = purpose.some(
    token =>
      token.role === 'content' &&
      (isThing(token) || brands.has(token.text) || !isEnglish(token.text)),
  );
  const followsItem = tokens
    .slice(0, span?.start)
    .some(({ key }) => byKey.has(key));
  return followsItem && !narrows
    ? tokens.filter(token => !purpose.includes(token))
    : tokens;
}

export function isAboutOwnThing({ line, topics }: Clause): boolean {
  return holds(line, POSSESSION) && !topics.some(isAboutItems);
}

/** Whether buyers only tell of themselves, with no wish, question or complaint. */
export function isBackground({ line, topics }: Clause): boolean {
  return (
    !topics.includes('sellerMatter') &&
    holds(line, STATEMENT_START) &&
    !holds(line, CONCERN)
  );
}
