import type { PlacedOrder } from '@rumfa/contract';
import { browse, chat, choose, placeOrder } from './buyers';
import type { Stall } from './opening';

export const DAYS_OF_HISTORY = 21;

type Step = (stall: Stall, order: PlacedOrder) => Promise<unknown>;

const bySeller =
  (action: string): Step =>
  ({ asSeller }, { ref }) =>
    asSeller('POST', `/api/orders/${ref}/${action}`);
const pay: Step = ({ asBuyer }, { ref }) =>
  asBuyer('POST', '/dev/pay', { ref });
const ship = bySeller('ship');
const confirm: Step = ({ asBuyer }, { buyerToken }) =>
  asBuyer('POST', `/api/purchases/${buyerToken}/confirm`);
const complain: Step = ({ asBuyer, plan }, { buyerToken }) =>
  asBuyer('POST', `/api/purchases/${buyerToken}/dispute`, {
    reason: plan.complaint,
  });

/** An order takes one step a day, so the newest are still on their way. */
const SALE = [pay, ship, confirm];

/** The courses of the orders placed so many days ago, where not left to chance. */
const plannedCourses: Record<number, Step[][]> = {
  12: [SALE, [pay, bySeller('refund')]],
  9: [SALE, [bySeller('cancel')]],
  7: [[pay, ship], []],
  3: [[pay, ship, complain]],
  2: [SALE],
  1: [SALE, SALE],
  0: [SALE, SALE, []],
};

/** Gives a function that plays one day at the stall. Call it for each in turn. */
export function tradingAt(
  stall: Stall,
): (daysAgo: number, now: Date) => Promise<void> {
  const orders: { order: PlacedOrder; stepsLeft: Step[] }[] = [];

  return async (daysAgo, now) => {
    const day = `${stall.store.handle} ${daysAgo}`;
    if (daysAgo === 0) {
      await stall.asSeller('POST', '/api/alerts/seen');
    }
    await browse(stall, day);
    const courses =
      plannedCourses[daysAgo] ??
      choose([[], [SALE], [SALE], [SALE, SALE]], day) ??
      [];
    for (const [n, course] of courses.entries()) {
      const order = await placeOrder(
        stall,
        `${day} order ${n}`,
        orders.length,
        now,
      );
      orders.push({ order, stepsLeft: [...course] });
    }
    for (const { order, stepsLeft } of orders) {
      await stepsLeft.shift()?.(stall, order);
    }
    const conversation = stall.plan.chats.at(-1 - daysAgo);
    if (conversation) {
      await chat(stall, conversation);
    }
  };
}
