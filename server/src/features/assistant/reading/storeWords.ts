import type { Storefront } from '@rumfa/contract';
import type { Catalogue } from '../matching/catalogue';
import { courtesies } from '../vocabulary/smallTalk';
import { beforeArea, storeQuestions } from '../vocabulary/topics';
import { contentOf, type Clause } from './clauses';
import type { StoreTopic } from './lexicon';
import { holds, lineOf, patternOf } from './phrases';
import { respell } from './spelling';
import { wordsOf } from './words';

const BEFORE_AREA = patternOf(beforeArea);
const GREETING = patternOf(courtesies.greeting);
const STORE_QUESTIONS = Object.entries(storeQuestions).map(
  ([topic, { cue, only }]) => ({
    topic: topic as StoreTopic,
    cue: patternOf(cue),
    only: patternOf(only),
  }),
);

function storeQuestionIn(line: string): StoreTopic | undefined {
  const asked = line.replace(GREETING, '').trim();
  return STORE_QUESTIONS.find(
    ({ cue, only }) =>
      holds(asked, cue) && asked.replace(only, '').trim() === '',
  )?.topic;
}

/** Reads a clause that is all about the store: its place, name, link or areas. */
export function withStoreWords(
  clause: Clause,
  store: Pick<Storefront, 'name' | 'deliveryAreas'>,
  catalogue: Catalogue,
): Clause {
  const topic = storeQuestionIn(clause.line);
  if (topic) {
    return { ...clause, topics: [topic], tokens: [] };
  }
  const read = (text: string): string =>
    lineOf(respell(wordsOf(text), catalogue));
  const place = clause.line.replace(BEFORE_AREA, '').trim();
  if (
    holds(clause.line, BEFORE_AREA) &&
    store.deliveryAreas.some(({ name }) => read(name) === place)
  ) {
    return { ...clause, topics: ['areas'], tokens: [] };
  }
  const name = read(store.name).split(' ');
  const greetsByName =
    clause.topics.join() === 'greeting' &&
    contentOf(clause.tokens).every(({ text }) => name.includes(text));
  return greetsByName ? { ...clause, tokens: [] } : clause;
}
