import {
  formatDateAndTime,
  type IconName,
  type OrderStatus,
  type SharedOrder,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import { Icon } from './Icon';

const setbackIcons: Partial<Record<OrderStatus, IconName>> = {
  disputed: 'alert',
  refunded: 'refund',
  cancelled: 'close',
  expired: 'close',
};

/** An entry that moves the order no further, such as a wrong payment, gets no tick. */
function iconOf(status: OrderStatus, before?: OrderStatus): IconName {
  return setbackIcons[status] ?? (status === before ? 'info' : 'check');
}

export function Timeline({
  order,
}: {
  order: Pick<SharedOrder, 'timeline' | 'stepsAhead'>;
}): VNode {
  return (
    <ol class="timeline typed">
      {order.timeline.map(({ status, title, note, at }, index) => (
        <li
          class={`done ${status}`}
          aria-current={
            index === order.timeline.length - 1 ? 'step' : undefined
          }
        >
          <span class="marker">
            <Icon name={iconOf(status, order.timeline[index - 1]?.status)} />
          </span>
          <b>{title}</b>
          {note && <p class="written">{note}</p>}
          <time class="quiet" dateTime={at}>
            {formatDateAndTime(at)}
          </time>
        </li>
      ))}
      {order.stepsAhead.map(title => (
        <li>
          <span class="marker" />
          {title} <p class="quiet">Not yet</p>
        </li>
      ))}
    </ol>
  );
}
