import { DEFERRAL_LINE, type ShopItem } from '@rumfa/contract';
import { answerAboutItems } from './answers/items';
import { answerAboutRange } from './answers/range';
import { storeAnswers, type StoreFacts } from './answers/store';
import { MOST_LISTED, NO_ANSWER, type Answer } from './answers/wording';
import type { Catalogue } from './matching/catalogue';
import type { Mention } from './matching/mentions';
import { freshMemory, recall, remember, type Memory } from './memory';
import { asks, asksForRange, questionsOf, type Question } from './questions';
import { clausesOf, contentOf, type Clause } from './reading/clauses';
import {
  isAboutItems,
  isAspect,
  isStoreTopic,
  type Topic,
} from './reading/lexicon';
import { pointers, pronouns } from './vocabulary/smallTalk';

export interface Turn {
  store: StoreFacts;
  catalogue: Catalogue;
  memory: Memory;
  message: string;
  /** The item whose page the buyer is writing from. */
  viewedItemId?: string;
}

export interface Reply {
  body: string;
  items: ShopItem[];
  /** The seller has to answer all or part of the message. */
  deferred: boolean;
  memory: Memory;
}

/** Where the conversation stands as each question of a message is reached. */
interface Thread {
  subject: Mention[];
  topics: Topic[];
  deferred: boolean;
}

/** A longer message is a story for the seller, and would be slow to read. */
const MOST_WORDS = 70;

function threadOf(turn: Turn, clauses: Clause[]): Thread {
  const { memory, viewedItemId, catalogue } = turn;
  const points = clauses.some(({ tokens }) =>
    tokens.some(({ text }) => pointers.has(text)),
  );
  const meansPage =
    viewedItemId &&
    (points ||
      viewedItemId !== memory.viewedItemId ||
      (memory.subject.length === 0 && !memory.deferred));
  const start = meansPage ? freshMemory(viewedItemId) : memory;
  return { ...start, subject: recall(start, catalogue) };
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

function answerOne(question: Question, thread: Thread, turn: Turn): Answer {
  const { topics, mentions } = question;
  if (!question.understood) {
    return NO_ANSWER;
  }
  if (asksForRange(question)) {
    return answerAboutRange(question, turn.catalogue, thread.subject);
  }
  if (mentions.length > 0 && isOnlyNaming(question) && !asks(question, 'buy')) {
    const carried = thread.topics.filter(
      topic => isAspect(topic) || topic === 'making',
    );
    return thread.topics.includes('sellerMatter')
      ? NO_ANSWER
      : answerAboutItems({ ...question, topics: carried }, mentions);
  }
  if (mentions.length > 0) {
    return answerAboutItems(question, mentions);
  }
  if (!topics.some(isAboutItems)) {
    return { lines: [], subject: [] };
  }
  if (asks(question, 'ordering') && thread.subject.length === 0) {
    return { lines: [storeAnswers.link(turn.store) ?? ''], subject: [] };
  }
  return thread.deferred && asks(question, 'price', 'total', 'duration', 'buy')
    ? NO_ANSWER
    : answerAboutItems(question, thread.subject);
}

function after(thread: Thread, question: Question, answer: Answer): Thread {
  if (answer.lines.length === 0 && !answer.incomplete) {
    return thread;
  }
  const kept = namesUnknownThing(question) ? [] : thread.subject;
  const named = question.mentions.map(fits => fits.slice(0, MOST_LISTED));
  return {
    subject: [answer.subject, named].find(({ length }) => length > 0) ?? kept,
    topics: question.topics,
    deferred:
      !question.understood || (thread.deferred && answer.lines.length === 0),
  };
}

function aboutStore(
  { topics, understood }: Question,
  store: StoreFacts,
): Answer {
  const asked = understood ? [...new Set(topics.filter(isStoreTopic))] : [];
  const lines = asked.flatMap(topic => storeAnswers[topic](store) ?? []);
  return { lines, subject: [], incomplete: lines.length < asked.length };
}

function courtesyFor(questions: Question[], store: StoreFacts): string | null {
  const said = { topics: questions.flatMap(({ topics }) => topics) };
  if (asks(said, 'greeting')) {
    return `Hello, and welcome to ${store.name}! Which item can I help you with?`;
  }
  if (asks(said, 'thanks')) {
    return "You're welcome!";
  }
  return asks(said, 'agreement') ? 'Ask me if you need anything else.' : null;
}

/** Answers what the records confirm, and leaves the rest to the seller. */
export function replyTo(turn: Turn): Reply {
  const { store, catalogue, message, viewedItemId } = turn;
  const isShort = message.split(/[\s\p{P}]+/u).length <= MOST_WORDS;
  const clauses = isShort ? clausesOf(message, catalogue) : [];
  let thread = threadOf(turn, clauses);
  const questions = questionsOf(clauses, catalogue, thread.subject);
  const isAllUnderstood = questions.every(({ understood }) => understood);
  if (questions.some(namesUnknownThing)) {
    thread = { ...thread, subject: [] };
  }
  const answers = questions.flatMap(question => {
    const answer = answerOne(question, thread, turn);
    thread = after(thread, question, answer);
    const isPreamble = !isAllUnderstood && isOnlyNaming(question);
    return [isPreamble ? NO_ANSWER : answer, aboutStore(question, store)];
  });

  const lines = answers.flatMap(answer => answer.lines);
  const said = lines.join('\n') || courtesyFor(questions, store);
  const deferred = !said || answers.some(({ incomplete }) => incomplete);
  const items = answers.flatMap(({ subject }) =>
    subject.flat().map(({ entry }) => entry.item),
  );
  return {
    body: deferred ? [...lines, DEFERRAL_LINE].join('\n') : said,
    items: lines.length > 0 ? [...new Set(items)].slice(0, MOST_LISTED) : [],
    deferred,
    memory: { ...thread, subject: remember(thread.subject), viewedItemId },
  };
}
