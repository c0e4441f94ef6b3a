import { statusLooks, type IconName, type OrderStatus } from '@rumfa/contract';
import type { Option } from '../../elements';

export interface OrderTab extends Option<OrderStatus | undefined> {
  empty: { icon: IconName; title: string; detail: string };
}

function tabOf(value: OrderStatus, empty: OrderTab['empty']): OrderTab {
  return { value, label: statusLooks[value].label, empty };
}

const allOrders: OrderTab = {
  value: undefined,
  label: 'All',
  empty: {
    icon: 'receipt',
    title: 'No orders yet',
    detail:
      'Share your store, and each order shows here as soon as it is placed.',
  },
};

export const orderTabs = [
  allOrders,
  tabOf('awaiting_payment', {
    icon: 'clock',
    title: 'No unpaid orders',
    detail: 'An order waits here for up to 24 hours while its buyer pays.',
  }),
  tabOf('paid', {
    icon: 'box',
    title: 'Nothing to send',
    detail: 'An order shows here once its payment is confirmed.',
  }),
  tabOf('shipped', {
    icon: 'truck',
    title: 'Nothing on its way',
    detail:
      'An order you have sent waits here until its buyer confirms, for at most 72 hours.',
  }),
  tabOf('completed', {
    icon: 'check',
    title: 'No completed orders yet',
    detail: 'An order ends here once its buyer has it.',
  }),
  tabOf('disputed', {
    icon: 'shield',
    title: 'No disputes',
    detail: 'If a buyer reports a problem, you give your side here.',
  }),
];

export function tabFor(status: OrderStatus | undefined): OrderTab {
  return orderTabs.find(({ value }) => value === status) ?? allOrders;
}
