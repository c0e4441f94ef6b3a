import type { Catalogue } from './matching/catalogue';
import { MOST_LISTED, mentionsOf, type Mention } from './matching/mentions';
import type { Search } from './matching/search';
import { contentOf, type Clause, type Token } from './reading/clauses';
import { isAboutItems, isAspect, type Topic } from './reading/lexicon';
import { lightened } from './reading/lightWords';
import { holds, patternOf } from './reading/phrases';
import { afterthoughts, questionStarts } from './vocabulary/grammar';

export interface Question {
  topics: Topic[];
  /** Empty when the buyer named nothing, and so means the current subject. */
  mentions: Mention[];
  /** The amounts that bound a budget. */
  amounts: number[];
  tokens: Token[];
  /** False when words are left over, or only the seller can answer. */
  understood: boolean;
}

const AFTERTHOUGHT = patternOf(afterthoughts);
const QUESTION_START = patternOf(questionStarts);
const RANGES: Topic[] = ['browse', 'cheapest', 'dearest', 'ceiling', 'funds'];

export function asks(
  { topics }: Pick<Question, 'topics'>,
  ...any: Topic[]
): boolean {
  return any.some(topic => topics.includes(topic));
}

export function asksForRange(question: Pick<Question, 'topics'>): boolean {
  return asks(question, ...RANGES);
}

function wantsOf(clause: Clause): Search['wants'] {
  if (asksForRange(clause)) {
    return 'range';
  }
  if (asks(clause, 'feature') && clause.tokens[0]?.text === 'does') {
    return 'facts';
  }
  if (asks(clause, 'price', 'total', 'buy')) {
    return 'item';
  }
  const isAboutFacts =
    asks(clause, 'feature') ||
    clause.topics.some(isAspect) ||
    (!asks(clause, 'stock') &&
      (asks(clause, 'count') || holds(clause.line, QUESTION_START)));
  return isAboutFacts ? 'facts' : 'item';
}

/** "What is it made of?" asks for the material, not for any detail at all. */
function withoutVagueness(topics: Topic[]): Topic[] {
  const exact = topics.filter(topic => topic !== 'details');
  return exact.some(isAspect) ? exact : topics;
}

function questionOf(
  clause: Clause,
  catalogue: Catalogue,
  subject: Mention[],
): Question {
  const wants = wantsOf(clause);
  const isBudget = (token: Token): boolean =>
    wants === 'range' && token.kobo !== undefined;
  const tokens =
    wants === 'facts'
      ? lightened(clause, catalogue)
      : clause.tokens.filter(token => !isBudget(token));
  const hasContent = contentOf(tokens).length > 0;
  const mentions = hasContent
    ? mentionsOf(tokens, {
        catalogue,
        wants,
        subject:
          wants === 'range'
            ? []
            : subject.flatMap(fits => fits.slice(0, MOST_LISTED)),
      })
    : [];
  const isEmptyQuestion =
    clause.topics.length === 0 && holds(clause.line, QUESTION_START);
  return {
    topics: withoutVagueness(clause.topics),
    mentions,
    tokens,
    amounts: clause.tokens.filter(isBudget).map(({ kobo = 0 }) => kobo),
    understood:
      !asks(clause, 'sellerMatter') &&
      (hasContent ? mentions.length > 0 : !isEmptyQuestion),
  };
}

/** "The blue gown, how much?" is one question in two clauses. */
function completes(earlier: Question, next: Question): boolean {
  const isWhole = ({ topics, mentions }: Question): boolean =>
    mentions.length > 0 &&
    topics.some(topic => isAboutItems(topic) && topic !== 'buy');
  const bothName = earlier.mentions.length > 0 && next.mentions.length > 0;
  return (
    earlier.understood &&
    next.understood &&
    !(isWhole(earlier) && isWhole(next)) &&
    !(bothName && asksForRange(earlier)) &&
    !(
      isWhole(earlier) &&
      (asks(next, 'browse') || (asks(next, 'buy') && asks(next, 'now')))
    )
  );
}

/** A later mention of the same item refines it: "the gown, size 12, 2 pieces". */
function joined(earlier: Question, next: Question): Question {
  const later = next.mentions.flat();
  const isRefined = (mention: Mention): boolean =>
    mention.some(({ entry, option }) =>
      later.some(
        fit => fit.entry === entry && (!option || option === fit.option),
      ),
    );
  return {
    topics: [...earlier.topics, ...next.topics],
    mentions: [
      ...earlier.mentions.filter(mention => !isRefined(mention)),
      ...next.mentions,
    ],
    amounts: [...earlier.amounts, ...next.amounts],
    tokens: [...earlier.tokens, ...next.tokens],
    understood: true,
  };
}

export function questionsOf(
  clauses: Clause[],
  catalogue: Catalogue,
  subject: Mention[],
): Question[] {
  const questions: Question[] = [];
  for (const clause of clauses) {
    const named = questions.findLast(({ mentions }) => mentions.length > 0);
    const next = questionOf(clause, catalogue, named?.mentions ?? subject);
    const earlier = questions.at(-1);
    if (earlier && completes(earlier, next)) {
      questions.splice(-1, 1, joined(earlier, next));
    } else if (!next.understood && holds(clause.line, AFTERTHOUGHT)) {
      questions.splice(-1, 1, next);
    } else {
      questions.push(next);
    }
  }
  return questions;
}
