import { countOf, type AlertKind, type EventAlert } from '@rumfa/contract';
import type { Wording } from './delivery';

interface Unseen extends EventAlert {
  orderRef: string | null;
}

const MAX_NAMED_ORDERS = 3;

function ordersIn(alerts: Unseen[]): string {
  const refs = [...new Set(alerts.map(alert => alert.orderRef))];
  if (refs.length > MAX_NAMED_ORDERS || refs.includes(null)) {
    return countOf(refs.length, 'order');
  }
  return `${refs.length === 1 ? 'order' : 'orders'} ${refs.join(', ')}`;
}

const headlines = {
  order_paid: alerts => `Payment is confirmed for ${ordersIn(alerts)}`,
  dispute: alerts => `A problem was reported with ${ordersIn(alerts)}`,
  chat: () => 'A buyer is waiting for your reply in chat',
} satisfies Partial<Record<AlertKind, (alerts: Unseen[]) => string>>;

export type UrgentKind = keyof typeof headlines;

/** Whether an alert of this kind follows the seller outside the app. */
export function isUrgent(kind: AlertKind): kind is UrgentKind {
  return kind in headlines;
}

export function reminderOf(kind: UrgentKind, alerts: Unseen[]): Wording {
  const headline = headlines[kind](alerts);
  const prompt = 'Open the Rumfa app for the details.';
  const details = alerts.map(({ title, body }) => `${title}\n${body}`);
  return {
    subject: headline,
    text: [`${headline}.`, ...details, prompt].join('\n\n'),
    smsText: `${headline}. ${prompt}`,
  };
}
