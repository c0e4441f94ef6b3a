import { contentOf, type Token } from '../reading/clauses';
import { holds, lineOf, patternOf } from '../reading/phrases';
import { nameTails } from '../vocabulary/goods';
import { determiners } from '../vocabulary/grammar';
import { factsOf, mentions } from './descriptions';
import { isThing, type Entry } from './names';

const BUYING = patternOf(['sell|selling|buy|stock|you (have|get)']);

/** Someone who wants to buy sneakers does not want Sneaker Cleaning. */
export function isServiceForGoods(
  { item, words, head }: Entry,
  tokens: Token[],
): boolean {
  return (
    item.type === 'service' &&
    head !== undefined &&
    isThing(head) &&
    words.some(
      word =>
        nameTails.has(word.text) && !tokens.some(({ key }) => key === word.key),
    ) &&
    holds(lineOf(tokens), BUYING)
  );
}

/** The verb of "to hem my trouser", which only a service can answer. */
function workIn(tokens: Token[]): Token | undefined {
  return tokens.find(
    ({ role }, index) =>
      role === 'content' &&
      tokens[index - 1]?.text === 'to' &&
      contentOf(tokens.slice(0, index)).length === 0 &&
      contentOf(tokens.slice(index + 1)).length > 0,
  );
}

export function isGoodsForWork({ item }: Entry, tokens: Token[]): boolean {
  const verb = workIn(tokens);
  return (
    item.type === 'product' &&
    verb !== undefined &&
    determiners.has(tokens[tokens.indexOf(verb) + 1]?.text ?? '')
  );
}

export function isNamedByItsWork({ item }: Entry, tokens: Token[]): boolean {
  const verb = workIn(tokens);
  return (
    item.type === 'service' &&
    verb !== undefined &&
    !isThing(verb) &&
    factsOf(item).some(fact => mentions(fact, verb))
  );
}
