import { createHash, randomUUID } from 'node:crypto';
import {
  DAY_MS,
  HOUR_MS,
  isLowOnStock,
  later,
  startOfLagosDay,
  type OpenedChat,
  type PlacedOrder,
} from '@rumfa/contract';
import type { Stall } from './opening';
import type { DemoStore } from './stores/demoStore';

const VIEWS_A_DAY = 5;

const buyers = Array.from({ length: 12 }, (_, n) => ({
  buyerName: `Demo Buyer ${n + 1}`,
  buyerPhone: `+2348090000${101 + n}`,
  address: `${n + 1} Demo Street`,
  viewerKey: `demo-buyer-viewer-${n + 1}`,
}));

/** Looks random, but one occasion always gives the same choice. */
export function choose<Choice>(
  choices: Choice[],
  occasion: string,
): Choice | undefined {
  const roll = createHash('sha256').update(occasion).digest().readUInt32BE();
  return choices[roll % choices.length];
}

export async function browse(
  { store, items, asBuyer }: Stall,
  day: string,
): Promise<void> {
  for (let view = 0; view < VIEWS_A_DAY; view++) {
    const item = choose(items.slice(0, 2 + view), `${day} view ${view}`);
    const buyer = choose(buyers, `${day} viewer ${view}`);
    await asBuyer(
      'POST',
      `/api/shops/${store.handle}/items/${item?.id}/views`,
      { viewerKey: buyer?.viewerKey },
    );
  }
}

/** Items that are low on stock are left alone, so they stay so. */
export function placeOrder(
  { store, items, asBuyer }: Stall,
  occasion: string,
  ordersSoFar: number,
  now: Date,
): Promise<PlacedOrder> {
  const pick = <Choice>(choices: Choice[], what: string): Choice | undefined =>
    choose(choices, `${occasion} ${what}`);
  const plentiful = items.filter(item => !isLowOnStock(item));
  const wanted = [pick(plentiful, 'first'), pick(plentiful, 'second')].slice(
    0,
    pick([1, 1, 2], 'lines'),
  );
  const chosen = plentiful.filter(item => wanted.includes(item));
  const tomorrow = later(startOfLagosDay(now), DAY_MS);
  const slots = [8, 9, 10].map(hour => later(tomorrow, hour * HOUR_MS));
  const buyer = buyers[ordersSoFar % buyers.length];

  return asBuyer('POST', `/api/shops/${store.handle}/orders`, {
    ...buyer,
    address: `${buyer?.address}, ${store.city}`,
    method: pick(['card', 'transfer'], 'method'),
    delivery:
      store.pickupAddress &&
      pick(['pickup', ...store.deliveryAreas.map(({ id }) => id)], 'area'),
    bookedFor: chosen.some(({ type }) => type === 'service')
      ? pick(slots, 'slot')
      : null,
    lines: chosen.map(item => ({
      itemId: item.id,
      optionId: pick(item.options, 'option')?.id,
      qty: item.priceKobo < 4000_00 ? 2 : 1,
    })),
  });
}

export async function chat(
  { store, asBuyer, asSeller }: Stall,
  { asks, reply }: DemoStore['chats'][number],
): Promise<void> {
  const { id, chatToken } = await asBuyer<OpenedChat>(
    'POST',
    `/api/shops/${store.handle}/chats`,
    {
      buyerPhone: choose(buyers, asks.join())?.buyerPhone,
    },
  );
  for (const body of asks) {
    await asBuyer('POST', `/api/chats/${chatToken}/messages`, {
      id: randomUUID(),
      body,
    });
  }
  if (reply) {
    await asSeller('POST', `/api/conversations/${id}/messages`, {
      id: randomUUID(),
      body: reply,
    });
  }
}
