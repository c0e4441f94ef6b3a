import type { Catalogue } from '../matching/catalogue';
import type { Fit } from '../matching/fit';
import { MOST_LISTED, type Mention } from '../matching/mentions';
import { asks, type Question } from '../questions';
import { keyOf } from '../reading/words';
import {
  NO_ANSWER,
  hasOnePrice,
  listLines,
  offerOf,
  type Answer,
} from './wording';

const priceOf = (fit: Fit): number => offerOf(fit).priceKobo;
const isInStock = (fit: Fit): boolean => offerOf(fit).stock !== 0;

function listing(heading: string, fits: Fit[], whenEmpty: string): Answer {
  return fits.length > 0
    ? {
        lines: [heading, ...listLines(fits)],
        subject: [fits.slice(0, MOST_LISTED)],
      }
    : { lines: [whenEmpty], subject: [] };
}

/** What can be bought now, cheapest first, with each option at its own price. */
function byPrice(fits: Fit[]): Fit[] {
  return fits
    .flatMap(fit =>
      hasOnePrice(fit)
        ? [fit]
        : fit.entry.item.options.map(option => ({ ...fit, option })),
    )
    .filter(isInStock)
    .sort((a, b) => priceOf(a) - priceOf(b));
}

function withinBudget(fits: Fit[], amounts: number[]): Answer {
  const most = Math.max(...amounts);
  const least = amounts.find(amount => amount < most) ?? 0;
  return listing(
    'Here is what fits your budget:',
    byPrice(fits)
      .filter(fit => least <= priceOf(fit) && priceOf(fit) <= most)
      .reverse(),
    'Sorry, nothing fits that budget right now.',
  );
}

/** "I have 10k", said of one dearer item, is an offer and not a budget. */
function isHaggling(question: Question, subject: Mention[]): boolean {
  const named = question.mentions.flat();
  const [only, other] = named.length > 0 ? named : subject.flat();
  return (
    only !== undefined &&
    other === undefined &&
    !asks(question, 'browse', 'ceiling') &&
    question.amounts.some(amount => amount < priceOf(only))
  );
}

function wholeRange({ tokens }: Question, catalogue: Catalogue): Fit[] {
  const entries = [...catalogue.byId.values()];
  const services = entries.filter(({ item }) => item.type === 'service');
  const wantsServices =
    services.length > 0 && tokens.some(({ key }) => key === keyOf('service'));
  return (wantsServices ? services : entries).map(entry => ({
    entry,
    described: [],
  }));
}

const ALL_SOLD = 'Sorry, that is sold out right now.';

export function answerAboutRange(
  question: Question,
  catalogue: Catalogue,
  subject: Mention[],
): Answer {
  const fits =
    question.mentions.length > 0
      ? question.mentions.flat()
      : wholeRange(question, catalogue);
  if (fits.length === 0 || isHaggling(question, subject)) {
    return NO_ANSWER;
  }
  if (question.amounts.length > 0) {
    return withinBudget(fits, question.amounts);
  }
  if (asks(question, 'cheapest')) {
    return listing(
      'The most affordable is:',
      byPrice(fits).slice(0, 1),
      ALL_SOLD,
    );
  }
  if (asks(question, 'dearest')) {
    return listing('The most expensive is:', byPrice(fits).slice(-1), ALL_SOLD);
  }
  const shown = question.mentions.length > 0 ? fits : fits.filter(isInStock);
  return asks(question, 'browse')
    ? listing('Here is what we offer:', shown, ALL_SOLD)
    : NO_ANSWER;
}
