import type { Catalogue } from './matching/catalogue';
import { MOST_LISTED, mentionsOf, type Mention } from './matching/mentions';
import type { Search } from './matching/search';
import {
  isAboutOwnThing,
  isBackground,
  withoutPurpose,
} from './reading/background';
import { contentOf, type Clause, type Token } from './reading/clauses';
import { factWordsOf, withoutCompanions } from './reading/companions';
import { isAboutItems, isAspect, type Topic } from './reading/lexicon';
import { holds, patternOf } from './reading/phrases';
import { companions } from './vocabulary/companions';
import {
  afterthoughts,
  partQuestions,
  questionStarts,
} from './vocabulary/grammar';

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
const PART_QUESTION = patternOf(partQuestions);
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
  if (asks(clause, 'feature') && /^(do|does|is|are) /.test(clause.line)) {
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

function topicsOf({ topics, line }: Clause, mentions: Mention[]): Topic[] {
  const isOnlyNamed =
    !topics.some(isAboutItems) &&
    mentions.flat().every(({ described }) => described.length === 0);
  if (isOnlyNamed && holds(line, PART_QUESTION)) {
    return [...topics, 'contents'];
  }
  // "What is it made of?" asks for the material, not for any detail at all.
  const exact = topics.filter(topic => topic !== 'details');
  return exact.some(isAspect) ? exact : topics;
}

function companionsOf(clause: Clause): Set<string>[] {
  return [
    asks(clause, 'price', 'total') && companions.price,
    asks(clause, 'stock', 'buy') && companions.stock,
    asksForRange(clause) && companions.range,
  ].filter(words => words !== false);
}

/** A service named by one word keeps its purpose: "registration for my NGO". */
function mentionsIn(tokens: Token[], search: Search): Mention[] {
  const mentions = mentionsOf(tokens, search);
  const fewer = withoutPurpose(tokens, search.catalogue);
  if (
    mentions.length > 0 ||
    search.wants === 'facts' ||
    fewer.length === tokens.length
  ) {
    return mentions;
  }
  const loose = mentionsOf(fewer, search);
  const isVague =
    contentOf(fewer).length < 2 &&
    loose.flat().some(({ entry }) => entry.item.type === 'service');
  return isVague ? [] : loose;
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
      ? factWordsOf(clause, catalogue)
      : withoutCompanions(
          clause.tokens.filter(token => !isBudget(token)),
          companionsOf(clause),
          catalogue,
        );
  const hasContent = contentOf(tokens).length > 0;
  const search = {
    catalogue,
    wants,
    subject:
      wants === 'range'
        ? []
        : subject.flatMap(fits => fits.slice(0, MOST_LISTED)),
  };
  const mentions =
    hasContent && !isAboutOwnThing(clause) ? mentionsIn(tokens, search) : [];
  const isEmptyQuestion =
    clause.topics.every(topic => topic === 'now') &&
    holds(clause.line, QUESTION_START);
  return {
    topics: topicsOf(clause, mentions),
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
  const standsAlone = (clause: Clause): boolean =>
    asksForRange(clause) ||
    contentOf(clause.tokens).some(({ key }) => catalogue.byKey.has(key));
  for (const [index, clause] of clauses.entries()) {
    const named = questions.findLast(({ mentions }) => mentions.length > 0);
    const next = questionOf(clause, catalogue, named?.mentions ?? subject);
    const earlier = questions.at(-1);
    if (
      !next.understood &&
      isBackground(clause) &&
      clauses.slice(index + 1).some(standsAlone)
    ) {
      continue;
    }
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
