import { countOf } from '@rumfa/contract';
import {
  factsOf,
  isDenial,
  sentencesOf,
  speaksOf,
  type Sentence,
} from '../matching/descriptions';
import type { Fit } from '../matching/fit';
import { asks, type Question } from '../questions';
import { isAspect, type Aspect } from '../reading/lexicon';
import { holds, lineOf, patternOf } from '../reading/phrases';
import { wordsOf } from '../reading/words';
import { aspects } from '../vocabulary/aspects';
import { units } from '../vocabulary/units';
import { isPlain, readsAsDescription } from './quotable';
import { optionLines } from './wording';

const MOST_SENTENCES = 4;
const SHOWN_IN_NAMES: Aspect[] = [
  'material',
  'size',
  'colour',
  'flavour',
  'weight',
  'duration',
  'condition',
  'servings',
];

const OPEN_QUESTIONS: Aspect[] = ['contents', 'details'];

const evidence = new Map(
  Object.entries(aspects).map(([name, { shownBy }]) => [
    name,
    patternOf(shownBy),
  ]),
);

type Test = (sentence: Sentence) => boolean;

function shows(aspect: Aspect, line: string): boolean {
  const pattern = evidence.get(aspect);
  return pattern !== undefined && holds(line, pattern);
}

/** "How many slides" is answered by a sentence with a number of slides. */
function countTest({ entry }: Fit, { tokens }: Question): Test {
  const counted = tokens[tokens.findIndex(({ text }) => text === 'many') + 1];
  const unit = units.get(counted?.text ?? '');
  // "How many roses in the bouquet?" may be answered in stems.
  const countsOwnParts =
    entry.words.some(({ key }) => key === counted?.key) &&
    tokens.some(({ text }) => ['in', 'inside', 'per'].includes(text));
  return ({ words }) =>
    words.some(
      (word, index) =>
        (word.value !== undefined || word.text === 'one') &&
        (counted?.role !== 'content' ||
          (countsOwnParts && (word.unit ?? 'piece') === 'piece') ||
          (unit !== undefined && (word.unit ?? 'piece') === unit) ||
          words
            .slice(index + 1, index + 5)
            .some(({ key }) => key === counted.key)),
    );
}

export function asksForCount(question: Question): boolean {
  return asks(question, 'count') && !asks(question, 'stock');
}

function quote({ entry }: Fit, telling: Sentence[]): string {
  const sentences = telling
    .slice(0, MOST_SENTENCES)
    .map(({ text }) => text.replace(/(?<![.!?])$/, '.'));
  return `${entry.item.name}: ${sentences.join(' ')}`;
}

function makingLines({ entry: { item } }: Fit): string[] {
  return item.daysToMake
    ? [
        `${item.name} is made to order and takes ${countOf(
          item.daysToMake,
          'day',
        )} to make, not counting delivery.`,
      ]
    : [];
}

function isAboutOptions({ entry: { item } }: Fit, asked: Aspect[]): boolean {
  const written = [item.optionLabel, ...item.options.map(({ name }) => name)];
  const line = lineOf(wordsOf(written.join(' ')));
  return (
    item.options.length > 0 &&
    asked.some(aspect => SHOWN_IN_NAMES.includes(aspect) && shows(aspect, line))
  );
}

/** A withheld sentence on the matter asked may limit what the others say. */
function isHalfTold({ entry, described }: Fit, told: Sentence[]): boolean {
  return sentencesOf(entry.item)
    .filter(sentence => !told.some(({ text }) => text === sentence.text))
    .some(withheld => described.some(token => speaksOf(withheld, token)));
}

function describedLines(fit: Fit, question: Question): string[] {
  const { item, words } = fit.entry;
  const isOpen =
    asks(question, ...OPEN_QUESTIONS) && fit.described.length === 0;
  const facts = factsOf(item).filter(
    (fact, index) =>
      isPlain(fact, fit.entry) &&
      (!isOpen || readsAsDescription(fact, index === 0)),
  );
  const name = { text: item.name, words, line: lineOf(words) };
  const tests: Test[] = [
    ...question.topics.filter(isAspect).map(
      (aspect): Test =>
        sentence =>
          shows(aspect, sentence.line) &&
          (sentence !== name || SHOWN_IN_NAMES.includes(aspect)),
    ),
    ...fit.described.map(
      (token): Test =>
        sentence =>
          speaksOf(sentence, token),
    ),
    ...(asksForCount(question) ? [countTest(fit, question)] : []),
  ];
  if (
    isHalfTold(fit, facts) ||
    !tests.every(test => [name, ...facts].some(test))
  ) {
    return [];
  }
  const tells: Test = fact => tests.some(test => test(fact));
  if (facts.some(tells)) {
    // A denial comes along, as it may limit what the other sentences say.
    return [
      quote(
        fit,
        facts.filter(fact => tells(fact) || isDenial(fact)),
      ),
    ];
  }
  return tests.length > 0 ? [`It is listed as ${item.name}.`] : [];
}

/** What the records say to a question of fact. Nothing, if they do not say. */
export function factLines(fit: Fit, question: Question): string[] {
  if (
    asks(question, 'making') ||
    (asks(question, 'timeTaken') && fit.entry.item.daysToMake)
  ) {
    return makingLines(fit);
  }
  if (isAboutOptions(fit, question.topics.filter(isAspect))) {
    return optionLines(fit);
  }
  return [
    ...describedLines(fit, question),
    ...(asks(question, 'details') ? makingLines(fit) : []),
  ];
}
