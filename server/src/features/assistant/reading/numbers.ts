import { isPair, type Catalogue } from '../matching/catalogue';
import { isThing } from '../matching/names';
import { localWords } from '../vocabulary/goods';
import { spellings } from '../vocabulary/spellings';
import { brands } from '../vocabulary/things';
import { keyOf, wordFrom } from './words';

const DIGIT = 'one|two|three|four|five|six|seven|eight|nine';
const TENS = 'twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety';
const FEW = `an?|\\d|${DIGIT}`;

const phrase = (source: string): RegExp =>
  new RegExp(`(?<![\\w.])${source}\\b`, 'g');
const TENS_AND_DIGIT = phrase(`(${TENS})[ -](${DIGIT})`);
const HUNDREDS = phrase(`(${FEW}) hundred(?: and (${TENS}|\\d\\d))?`);
const DOZENS = phrase(`(half(?: a)?|${FEW}) dozens?`);
const HOURS = phrase(`(half(?: an)?|${FEW})[ -]?(?:hour|hr)s?`);
const COUPLE = phrase('a couple of');
const TIMES = phrase('([a-z]+) x(\\d+)');

function valueOf(word: string): number {
  return word.startsWith('half')
    ? 0.5
    : Number(spellings.get(word) ?? word.replace(/^(an?|one)$/, '1'));
}

/** "Pie x20" is twenty pies, but "ThinkPad X13" is one laptop. */
function isCountable(text: string): boolean {
  return (isThing(wordFrom(text)) || localWords.has(text)) && !brands.has(text);
}

/** Puts numbers of several words into figures, unless the store's names use those words. */
export function withFigures(sentence: string, catalogue: Catalogue): string {
  return sentence
    .toLowerCase()
    .replace(COUPLE, '2 of')
    .replace(TENS_AND_DIGIT, (_said, tens, digit) =>
      String(valueOf(tens) + valueOf(digit)),
    )
    .replace(HUNDREDS, (_said, count, rest = '0') =>
      String(valueOf(count) * 100 + valueOf(rest)),
    )
    .replace(DOZENS, (said, count) =>
      catalogue.byKey.has(keyOf('dozen')) ? said : String(valueOf(count) * 12),
    )
    .replace(HOURS, (said, count) => {
      const minutes = String(valueOf(count) * 60);
      return isPair(catalogue, minutes, keyOf('minute')) &&
        !isPair(catalogue, String(valueOf(count)), keyOf('hour'))
        ? `${minutes} minutes`
        : said;
    })
    .replace(TIMES, (said, noun, count) =>
      isCountable(noun) && !catalogue.byKey.has(`x${count}`)
        ? `${noun} x ${count}`
        : said,
    );
}
