import {
  VIEWED_ITEM_LABEL,
  formatNaira,
  isOnlyCard,
  messageBlocks,
  type Message,
} from '@rumfa/contract';
import type { ComponentChildren, VNode } from 'preact';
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

interface CardProps {
  url: string;
  picture: VNode;
  children: ComponentChildren;
}

function Card({ url, picture, children }: CardProps): VNode {
  return (
    <a class="chat-card" href={url}>
      {picture}
      <span>{children}</span>
      <Icon name="forward" />
    </a>
  );
}

export function Bubble({ message }: { message: Message }): VNode {
  const { author, body, items, createdAt } = message;
  return (
    <div class={`bubble typed ${author}`}>
      <b class={author === 'buyer' ? 'unseen' : 'label'}>
        {author === 'assistant' && <Icon name="assistant" />}
        {authorNames[author]}
      </b>
      {!isOnlyCard(message) &&
        messageBlocks(body, location.origin).map(block =>
          typeof block === 'string' ? (
            <p class="written">{block}</p>
          ) : (
            <Card
              url={block.url}
              picture={<Thumb url={null} icon={block.icon} />}
            >
              {block.title} <b>{block.detail}</b>
            </Card>
          ),
        )}
      {author === 'buyer' && items.length > 0 && (
        <b class="label">{VIEWED_ITEM_LABEL}</b>
      )}
      {items.map(item => (
        <Card
          key={item.id}
          url={item.url}
          picture={<Thumb url={item.photoUrl} />}
        >
          {item.name} <b class="amount">{formatNaira(item.priceKobo)}</b>
        </Card>
      ))}
      <time dateTime={createdAt}>{sentAt.format(new Date(createdAt))}</time>
    </div>
  );
}
