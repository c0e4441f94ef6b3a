import { answerAboutItems } from './answers/items';
import { answerAboutRange } from './answers/range';
import { answerAboutStore, type StoreFacts } from './answers/store';
import { NO_ANSWER, type Answer } from './answers/wording';
import type { Catalogue } from './matching/catalogue';
import { MOST_LISTED, type Mention } from './matching/mentions';
import { asks, asksForRange, type Question } from './questions';
import { contentOf } from './reading/clauses';
import { isAboutItems, isAspect, type Topic } from './reading/lexicon';
import { pronouns } from './vocabulary/grammar';

export interface Knowledge {
  store: StoreFacts;
  catalogue: Catalogue;
}

/** Where the conversation stands as each question of a message is reached. */
export interface Thread {
  subject: Mention[];
  topics: Topic[];
  /** The last question went to the seller, so "how much?" may be about that. */
  deferred: boolean;
}

/** Whether left-over words may name something that the store does not list. */
function namesUnknownThing(question: Question): boolean {
  return (
    !question.understood &&
    !asks(question, 'sellerMatter') &&
    contentOf(question.tokens).length > 0 &&
    !question.tokens.some(({ text }) => pronouns.has(text))
  );
}

function isOnlyNaming({ topics, mentions }: Question): boolean {
  return (
    topics.every(topic => !isAboutItems(topic) || topic === 'buy') &&
    mentions.flat().every(({ described }) => described.length === 0)
  );
}

/** "And the red one?" repeats the last question, even one about a discount. */
function answerAgain(question: Question, thread: Thread): Answer {
  const { mentions } = question;
  const isCounting = mentions.flat().some(({ quantity }) => quantity);
  const topics = thread.topics.filter(
    topic => !isCounting && (isAspect(topic) || topic === 'making'),
  );
  return asks(thread, 'sellerMatter')
    ? NO_ANSWER
    : answerAboutItems({ ...question, topics }, mentions);
}

function answerOne(
  question: Question,
  thread: Thread,
  { store, catalogue }: Knowledge,
): Answer {
  if (!question.understood) {
    return NO_ANSWER;
  }
  if (asksForRange(question)) {
    return answerAboutRange(question, catalogue, thread.subject);
  }
  if (question.mentions.length > 0) {
    return isOnlyNaming(question) && !asks(question, 'buy')
      ? answerAgain(question, thread)
      : answerAboutItems(question, question.mentions);
  }
  if (!question.topics.some(isAboutItems)) {
    return { lines: [], subject: [] };
  }
  if (asks(question, 'ordering') && thread.subject.length === 0) {
    return answerAboutStore(['link'], store);
  }
  return thread.deferred &&
    asks(question, 'price', 'total', 'duration', 'timeTaken', 'buy')
    ? NO_ANSWER
    : answerAboutItems(question, thread.subject);
}

function after(thread: Thread, question: Question, answer: Answer): Thread {
  const isSilent = answer.lines.length === 0;
  if (isSilent && !answer.incomplete) {
    return thread;
  }
  const kept = namesUnknownThing(question) ? [] : thread.subject;
  const named = question.mentions.map(fits => fits.slice(0, MOST_LISTED));
  return {
    subject: [answer.subject, named].find(({ length }) => length > 0) ?? kept,
    topics: question.topics,
    deferred: !question.understood || (thread.deferred && isSilent),
  };
}

export function answerInTurn(
  questions: Question[],
  start: Thread,
  knowledge: Knowledge,
): { answers: Answer[]; thread: Thread } {
  const isAllUnderstood = questions.every(({ understood }) => understood);
  // An amount that was not understood may be a budget for the range.
  const hasUnreadAmount = questions.some(
    ({ understood, amounts, tokens }) =>
      !understood && (amounts.length > 0 || tokens.some(({ kobo }) => kobo)),
  );
  let thread = questions.some(namesUnknownThing)
    ? { ...start, subject: [] }
    : start;
  const answers = questions.flatMap(question => {
    const answer = answerOne(question, thread, knowledge);
    thread = after(thread, question, answer);
    const dependsOnUnread = asksForRange(question)
      ? hasUnreadAmount
      : !isAllUnderstood && isOnlyNaming(question);
    const asked = question.understood ? question.topics : [];
    return [
      dependsOnUnread ? NO_ANSWER : answer,
      answerAboutStore(asked, knowledge.store),
    ];
  });
  return { answers, thread };
}
