import type { Quote } from './checkout';
import { feeLabel, type DeliveryWay } from './delivery';
import type { IconName } from './icons';
import { LOW_STOCK, type ShopItem } from './items';
import { formatNaira } from './naira';
import { formatClockTime, weekdays, type OpeningHours } from './openingHours';
import type { MoneyNote } from './orders';
import type { Storefront } from './stores';
import { countOf } from './text';
import type { Tone } from './tokens';

export type Fact = [label: string, value: string];

type IconNote = MoneyNote & { icon: IconName };

export const shopWords = {
  changed: 'Changed since you chose it',
  protectionAtCheckout:
    'Checkout tells you whether your order is protected, before you pay.',
  chooseOption: 'Choose one of these',
  measurementsHint: 'Add your measurements, or how you want it made.',
  orderLinkHint: 'We send your order link here.',
  bookingHint: 'Nigerian time. If the seller declines it, you are refunded.',
  searchAgain: 'Search for something else, or look through the whole store.',
  noItems: {
    icon: 'stall',
    title: 'Nothing on sale yet',
    detail: 'This store is still setting up. Look again soon.',
  },
  emptyCart: {
    icon: 'cart',
    title: 'Your cart is empty',
    detail: 'What you add from this store waits here.',
  },
} as const;

export function tradingLabel({ suspended, closedNotice }: Storefront): string {
  if (suspended) {
    return 'Suspended';
  }
  return closedNotice ? 'Closed' : 'Open';
}

/** Null while the store takes orders. */
export function closedNote({
  suspended,
  closedNotice: title,
}: Storefront): IconNote | null {
  if (!title) {
    return null;
  }
  return suspended
    ? {
        tone: 'bad',
        icon: 'alert',
        title,
        detail:
          'Do not pay it any other way: Rumfa cannot protect that money. If you have an order here, its link still works.',
      }
    : {
        tone: 'waiting',
        icon: 'pause',
        title,
        detail: 'You can look around, but not order just now.',
      };
}

/** Goes under the store's name, for a buyer whom a link brought past its front page. */
export function trackRecord({ completedOrders }: Storefront): string {
  return completedOrders > 0
    ? `${countOf(completedOrders, 'sale')} on Rumfa`
    : 'New on Rumfa';
}

export function whyUnavailable(
  shop: Storefront,
  item: ShopItem,
): string | null {
  return item.stock === 0
    ? 'Sold out'
    : shop.closedNotice && `The store is ${tradingLabel(shop).toLowerCase()}`;
}

export function hasPriceRange({ options, priceKobo }: ShopItem): boolean {
  return options.some(option => option.priceKobo !== priceKobo);
}

export function priceLabel(item: ShopItem): string {
  return `${hasPriceRange(item) ? 'From ' : ''}${formatNaira(item.priceKobo)}`;
}

export function stockWarning(stock: number | null): string | null {
  if (stock === 0) {
    return 'Sold out';
  }
  return stock !== null && stock <= LOW_STOCK ? `Only ${stock} left` : null;
}

interface Tag {
  label: string;
  tone: Tone;
}

export function itemTags({ type, stock, daysToMake }: ShopItem): Tag[] {
  const warning = stockWarning(stock);
  const tags: Tag[] = [
    type === 'service'
      ? { label: 'Ask for a date at checkout', tone: 'info' }
      : { label: warning ?? 'In stock', tone: warning ? 'waiting' : 'good' },
  ];
  if (daysToMake) {
    const label = `Made to order in ${countOf(daysToMake, 'day')}`;
    tags.push({ label, tone: 'info' });
  }
  return tags;
}

function hoursInWords({ opens, closes }: OpeningHours[number]): string {
  if (opens !== closes) {
    return `${formatClockTime(opens)} – ${formatClockTime(closes)}`;
  }
  return opens === '00:00'
    ? 'All day'
    : `24 hours from ${formatClockTime(opens)}`;
}

/** From Monday. */
export function hoursByDay(hours: OpeningHours): Fact[] {
  const days = weekdays.map((name, weekday): Fact => {
    const day = hours.find(listed => listed.weekday === weekday);
    return [name, day ? hoursInWords(day) : 'Closed'];
  });
  return [...days.slice(1), ...days.slice(0, 1)];
}

export function deliveryFacts({
  deliveryAreas,
  pickupAddress,
}: Storefront): Fact[] {
  const fees = deliveryAreas.map(
    ({ name, feeKobo }): Fact => [name, feeLabel(feeKobo)],
  );
  return pickupAddress ? [...fees, ['Pickup', pickupAddress]] : fees;
}

export function protectionNote(isProtected: boolean): IconNote {
  return isProtected
    ? {
        tone: 'good',
        icon: 'shield',
        title: 'Protected by Rumfa',
        detail:
          'We hold your money until you confirm you received it, or until 72 hours after it is sent or done.',
      }
    : {
        tone: 'neutral',
        icon: 'info',
        title: 'Not protected',
        detail:
          'Your money goes to the seller without waiting for you to confirm.',
      };
}

export function addressWords(
  { fulfilment, daysToShip }: Quote,
  ways: DeliveryWay[],
): { label: string; hint?: string } {
  const days = countOf(daysToShip, 'day');
  const pickup = ways.some(way => way.id === 'pickup')
    ? 'Not needed if you pick it up. '
    : '';
  // With ways to choose from, each shows its own fee.
  const fee = ways.length === 0 ? 'No delivery fee is added. ' : '';
  return fulfilment === 'service'
    ? { label: 'Address or note' }
    : {
        label: 'Delivery address or note',
        hint: `${fee}${pickup}If it is not sent or ready within ${days} of payment, you can ask for your money back.`,
      };
}
