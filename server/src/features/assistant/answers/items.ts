import type { Fit } from '../matching/fit';
import { MOST_LISTED, type Mention } from '../matching/mentions';
import { asks, type Question } from '../questions';
import { isAspect } from '../reading/lexicon';
import { asksForCount, factLines } from './facts';
import { offerLines, totalLines } from './offers';
import { NO_ANSWER, listLines, type Answer } from './wording';

function asksForFacts(question: Question, fit: Fit): boolean {
  return (
    fit.described.length > 0 ||
    question.topics.some(isAspect) ||
    asks(question, 'feature', 'making') ||
    asksForCount(question)
  );
}

function aboutItem(fit: Fit, question: Question): Answer {
  const wantsFacts = asksForFacts(question, fit);
  const facts = wantsFacts ? factLines(fit, question) : [];
  const wantsPrice = asks(question, 'price', 'total');
  const isAboutAspect = question.topics.some(isAspect);
  const wantsOffer =
    !wantsFacts ||
    wantsPrice ||
    asks(question, 'details') ||
    (asks(question, 'stock', 'buy') && !isAboutAspect);
  const withStock = !isAboutAspect && (asks(question, 'stock') || !wantsPrice);
  return {
    lines: [
      ...new Set([...(wantsOffer ? offerLines(fit, withStock) : []), ...facts]),
    ],
    subject: [[fit]],
    incomplete:
      wantsFacts &&
      facts.length === 0 &&
      !(asks(question, 'details') && wantsPrice),
  };
}

function aboutMention(mention: Mention, question: Question): Answer {
  const shown = mention.slice(0, MOST_LISTED);
  const answers = shown.map(fit => aboutItem(fit, question));
  if (
    answers.length === 1 ||
    answers.every(({ lines }) => lines.length === 0)
  ) {
    return { ...(answers[0] ?? NO_ANSWER), subject: [shown] };
  }
  return {
    lines: ['Which one do you mean?', ...listLines(mention)],
    subject: [shown],
  };
}

/** "Can I get it today?" and "Are you doing makeup today?" ask for a date. */
function asksForTime(question: Question, fits: Fit[]): boolean {
  const isOfProducts = fits.every(({ entry }) => entry.item.type === 'product');
  return (
    asks(question, 'now') &&
    !asks(question, 'price') &&
    !(asks(question, 'stock') && isOfProducts && !asks(question, 'buy'))
  );
}

/** In "2 each of zobo and meat pie", one number counts every item. */
function oneByOne(fits: Fit[], { tokens }: Question): Mention[] {
  const shared = tokens.some(({ text }) => text === 'each')
    ? fits.find(({ quantity }) => quantity)?.quantity
    : undefined;
  return fits.map(fit => [{ ...fit, quantity: fit.quantity ?? shared }]);
}

export function answerAboutItems(question: Question, named: Mention[]): Answer {
  const fits = named.flat();
  const mentions = asks(question, 'both') ? oneByOne(fits, question) : named;
  const lacksItems = fits.length < (asks(question, 'both') ? 2 : 1);
  if (lacksItems || asksForTime(question, fits)) {
    return NO_ANSWER;
  }
  const answers = mentions.map(mention => aboutMention(mention, question));
  const wantsTotal =
    asks(question, 'total', 'both') ||
    question.tokens.some(({ text }) => text === 'plus') ||
    fits.some(({ quantity }) => quantity);
  return {
    lines: [
      ...answers.flatMap(({ lines }) => lines),
      ...(wantsTotal && fits.length === mentions.length
        ? totalLines(mentions.flat())
        : []),
    ],
    subject: answers.flatMap(({ subject }) => subject),
    incomplete: answers.some(({ incomplete }) => incomplete),
  };
}
