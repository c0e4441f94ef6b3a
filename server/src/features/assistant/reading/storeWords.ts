import type { Storefront } from '@rumfa/contract';
import type { Catalogue } from '../matching/catalogue';
import { beforeArea } from '../vocabulary/topics';
import { contentOf, type Clause } from './clauses';
import { holds, lineOf, patternOf } from './phrases';
import { respell } from './spelling';
import { wordsOf } from './words';

const BEFORE_AREA = patternOf(beforeArea);

/** Accounts for a store's own name in a greeting, and its own delivery areas. */
export function withStoreWords(
  clause: Clause,
  store: Pick<Storefront, 'name' | 'deliveryAreas'>,
  catalogue: Catalogue,
): Clause {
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
