import { isPair, type Catalogue } from '../matching/catalogue';
import { descriptors } from '../vocabulary/goods';
import {
  beforeNames,
  compoundEnds,
  determiners,
  doubleDuty,
  fillers,
  nounsToo,
} from '../vocabulary/grammar';
import { accessories, things } from '../vocabulary/things';
import { beforeLabel, modelLetters } from '../vocabulary/units';
import type { Span } from './phrases';
import type { Word } from './words';

/** Runs of words that are part of an item's name, whatever else they can mean. */
export function nameSpans(words: Word[], catalogue: Catalogue): Span[] {
  return words.flatMap(({ key, text }, start) => {
    if (isPair(catalogue, key, words[start + 1]?.key)) {
      return [{ start, end: start + 2 }];
    }
    const before = words[start - 1]?.text;
    const isNoun = nounsToo.has(text)
      ? determiners.has(before ?? '')
      : (things.has(text) || accessories.has(text)) &&
        beforeNames.has(before ?? 'the');
    return isNoun && catalogue.byKey.has(key)
      ? [{ start, end: start + 1 }]
      : [];
  });
}

export function isFiller(
  words: Word[],
  index: number,
  { byKey }: Catalogue,
): boolean {
  const [before = '', text = '', after = ''] = [-1, 0, 1].map(
    step => words[index + step]?.text,
  );
  if (
    (modelLetters.has(text) && beforeLabel.has(before)) ||
    (descriptors.has(text) && before !== 'a') ||
    (text === 'other' && before === 'the')
  ) {
    return false;
  }
  const qualifies =
    doubleDuty.has(text) &&
    beforeNames.has(before) &&
    after !== '' &&
    !fillers.has(after);
  const named = byKey.get(words[index - 1]?.key ?? '');
  const endsName =
    text === 'service'
      ? named?.every(({ item }) => item.type === 'product')
      : named && compoundEnds.has(text) && !fillers.has(after);
  return fillers.has(text) && !qualifies && !endsName;
}
