import {
  formatClockTime,
  weekdays,
  type OpeningHours,
  type Storefront,
} from '@rumfa/contract';
import { isStoreTopic, type StoreTopic, type Topic } from '../reading/lexicon';
import type { Answer } from './wording';

/** All that the assistant may know of a store. */
export type StoreFacts = Pick<
  Storefront,
  'name' | 'city' | 'url' | 'openingHours' | 'pickupAddress' | 'deliveryAreas'
>;

function hoursOf(hours: OpeningHours): string {
  const days = hours
    .toSorted((a, b) => a.weekday - b.weekday)
    .map(
      ({ weekday, opens, closes }) =>
        `• ${weekdays[weekday]}: ${formatClockTime(opens)} to ${formatClockTime(
          closes,
        )}`,
    );
  return ['Our opening hours are:', ...days].join('\n');
}

/** Each gives null when the seller has not filled that field in. */
const storeAnswers: Record<StoreTopic, (store: StoreFacts) => string | null> = {
  city: ({ name, city }) => `${name} is based in ${city}.`,
  name: ({ name }) => `This is ${name}.`,
  link: ({ url }) => `You can see everything and order at ${url}`,
  hours: ({ openingHours }) => openingHours && hoursOf(openingHours),
  pickup: ({ pickupAddress }) =>
    pickupAddress && `Orders can be collected at: ${pickupAddress}`,
  areas: ({ deliveryAreas }) => {
    const names = deliveryAreas.map(({ name }) => name).join(', ');
    return names ? `We deliver to: ${names}. Checkout shows each fee.` : null;
  },
};

export function answerAboutStore(topics: Topic[], store: StoreFacts): Answer {
  const asked = [...new Set(topics.filter(isStoreTopic))];
  const lines = asked.flatMap(topic => storeAnswers[topic](store) ?? []);
  return { lines, subject: [], incomplete: lines.length < asked.length };
}

export function courtesyFor(topics: Topic[], store: StoreFacts): string | null {
  if (topics.includes('greeting')) {
    return `Hello, and welcome to ${store.name}! Which item can I help you with?`;
  }
  if (topics.includes('thanks')) {
    return "You're welcome!";
  }
  return topics.includes('agreement')
    ? 'Ask me if you need anything else.'
    : null;
}
