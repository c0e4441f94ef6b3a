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
            <Icon name={setbackIcons[status] ?? 'check'} />
          </span>
          <b>{title}</b>
          {note && <p class="written">{note}</p>}
          <time class="quiet" dateTime={at}>
            {formatDateAndTime(at)}
          </time>
        </li>
      ))}
      {order.stepsAhead.map((title, index) => (
        <li>
          <span class="marker" />
          {index === 0 ? 'Next' : 'Then'}: {title.toLowerCase()}
        </li>
      ))}
    </ol>
  );
}
