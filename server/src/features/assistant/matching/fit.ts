import type { ItemOption } from '@rumfa/contract';
import { contentOf, type Token } from '../reading/clauses';
import { holds, lineOf, patternOf } from '../reading/phrases';
import { agree, keysOf, wordsOf, type Word } from '../reading/words';
import { serviceVerbs } from '../vocabulary/grammar';
import { beforeUnit, units } from '../vocabulary/units';
import { isDescriptor, type Entry } from './names';
import { factsOf, speaksOf } from './descriptions';
import { counts, isSoldBy } from './quantity';

const serviceKeys = keysOf(serviceVerbs);
const BEFORE_UNIT = patternOf(beforeUnit);

/** An item that accounts for every content word of a mention. */
export interface Fit {
  entry: Entry;
  option?: ItemOption;
  quantity?: number;
  /** The words that only its description accounts for. */
  described: Token[];
}

/** In "2 egusi" the number counts bowls, though "Egusi 2L" has a 2 in it. */
function looksCounted(token: Token, tokens: Token[]): boolean {
  const content = contentOf(tokens);
  const isPartitive = tokens[tokens.indexOf(token) + 1]?.text === 'of';
  const leads =
    content[0] === token && (isPartitive || !content.every(isDescriptor));
  return (
    Number.isInteger(token.value) &&
    token.reads !== 'label' &&
    (token.reads === 'quantity' || leads)
  );
}

/** The tokens that a name has, with the unit of each number among them. */
export function namedBy(name: Word[], tokens: Token[]): Token[] {
  const isNamed = (token: Token, index: number): boolean =>
    name.some(
      (word, at) =>
        agree(word, token) &&
        (!looksCounted(token, tokens) ||
          (token.unit
            ? token.unit === word.unit || token.unit === 'piece'
            : name[at + 1]?.key === tokens[index + 1]?.key ||
              word.unit === 'piece')),
    );
  return tokens.filter((token, index) => {
    const before = tokens[index - 1];
    return (
      isNamed(token, index) || (before?.unit && isNamed(before, index - 1))
    );
  });
}

export function unnamed(entry: Entry, tokens: Token[]): Token[] {
  const named = namedBy(entry.words, tokens);
  return contentOf(tokens).filter(
    token => !named.includes(token) && token.key !== entry.kindKey,
  );
}

function chosenOption(
  { item }: Entry,
  tokens: Token[],
  rest: Token[],
): { option?: ItemOption; used: Token[] } {
  const [best, next] = item.options
    .map(option => {
      const name = wordsOf(option.name);
      const used = namedBy(name, tokens).filter(token => rest.includes(token));
      const score = used.length + Number(used.length === name.length) / 2;
      return { option, used, score };
    })
    .filter(({ used }) => used.length > 0)
    .sort((a, b) => b.score - a.score);
  const label = namedBy(wordsOf(item.optionLabel ?? ''), rest);
  return {
    option: best?.score === next?.score ? undefined : best?.option,
    used: [...(best?.used ?? []), ...label],
  };
}

function quantityAmong(
  entry: Entry,
  tokens: Token[],
  rest: Token[],
): Token | undefined {
  const { name, options, description } = entry.item;
  const couldBeASize =
    /\d/.test(name) || options.length > 0 || /size/i.test(description);
  const standsAlone = tokens.every(
    token => token.role !== 'content' || token === rest[0],
  );
  return rest.find(
    token =>
      (looksCounted(token, tokens) ||
        token.unit ||
        (standsAlone && !couldBeASize)) &&
      counts(token, entry, tokens),
  );
}

/** As in "a plate of", "per yard" and "2 bags", for an item that is sold so. */
function isOwnUnit(token: Token, entry: Entry, tokens: Token[]): boolean {
  const unit = units.get(token.text);
  const at = tokens.indexOf(token);
  const measures =
    tokens[at + 1]?.text === 'of' ||
    holds(lineOf(tokens.slice(0, at)), BEFORE_UNIT) ||
    token.text.endsWith('ly');
  return unit !== undefined && measures && isSoldBy(entry, unit);
}

/** In "online or physical?", a fact about either word answers both. */
function alternativesTo(token: Token, tokens: Token[]): Token[] {
  const at = tokens.indexOf(token);
  return tokens.filter(
    (other, index) =>
      other === token ||
      (Math.abs(index - at) === 2 && tokens[(index + at) / 2]?.text === 'or'),
  );
}

/** Accounts for each word by the item's name, options, units, price or facts. */
export function fitOf(entry: Entry, tokens: Token[]): Fit | undefined {
  const beyondName = unnamed(entry, tokens);
  if (beyondName.length === 0) {
    return { entry, described: [] };
  }
  const { option, used } = chosenOption(entry, tokens, beyondName);
  const rest = beyondName.filter(token => !used.includes(token));
  const quantity = quantityAmong(entry, tokens, rest);
  const open = rest.filter(
    token =>
      token !== quantity &&
      !(entry.item.type === 'service' && serviceKeys.has(token.key)) &&
      (quantity || token.kobo !== (option ?? entry.item).priceKobo) &&
      !isOwnUnit(token, entry, tokens),
  );
  const facts = open.length > 0 ? factsOf(entry.item) : [];
  const described = open.filter(token =>
    facts.some(fact => speaksOf(fact, token)),
  );
  return open.every(token =>
    alternativesTo(token, tokens).some(either => described.includes(either)),
  )
    ? { entry, option, quantity: quantity?.value, described }
    : undefined;
}
