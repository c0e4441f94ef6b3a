import {
  formatClockTime,
  weekdays,
  type OpeningHours,
  type Storefront,
} from '@rumfa/contract';
import type { StoreTopic } from '../reading/lexicon';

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
export const storeAnswers: Record<
  StoreTopic,
  (store: StoreFacts) => string | null
> = {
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
