import {
  VIEWED_ITEM_LABEL,
  formatNaira,
  isOnlyCard,
  splitOwnLinks,
  type Message,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import { Icon } from '../../parts/Icon';
import { Thumb } from '../../parts/Thumb';

const authorNames = { buyer: 'You', seller: 'Seller', assistant: 'Assistant' };

const sentAt = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Africa/Lagos',
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
  hourCycle: 'h12',
});

export function Bubble({ message }: { message: Message }): VNode {
  const { author, body, items, createdAt } = message;
  return (
    <div class={`bubble typed ${author}`}>
      <b class={author === 'buyer' ? 'unseen' : 'label'}>
        {author === 'assistant' && <Icon name="assistant" />}
        {authorNames[author]}
      </b>
      {!isOnlyCard(message) && (
        <p class="written">
          {splitOwnLinks(body, location.origin).map(({ text, isLink }) =>
            isLink ? <a href={text}>{text}</a> : text,
          )}
        </p>
      )}
      {author === 'buyer' && items.length > 0 && (
        <b class="label">{VIEWED_ITEM_LABEL}</b>
      )}
      {items.map(item => (
        <a class="item-card" key={item.id} href={item.url}>
          <Thumb url={item.photoUrl} />
          <span>
            {item.name} <b class="amount">{formatNaira(item.priceKobo)}</b>
          </span>
          <Icon name="forward" />
        </a>
      ))}
      <time dateTime={createdAt}>{sentAt.format(new Date(createdAt))}</time>
    </div>
  );
}
