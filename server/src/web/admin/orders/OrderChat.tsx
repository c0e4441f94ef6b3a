import type { Message, Page } from '@rumfa/contract';
import type { VNode } from 'preact';
import { Section } from '../../parts/Section';
import { stampOf } from '../wording';

const authors: Record<Message['author'], string> = {
  buyer: 'Buyer',
  seller: 'Seller',
  assistant: 'Assistant',
};

export function OrderChat({ data, nextCursor }: Page<Message>): VNode {
  return (
    <Section title="The order’s chat">
      {nextCursor && <p class="quiet">The latest {data.length} messages.</p>}
      <ol class="ruled">
        {data.map(({ author, body, createdAt }) => (
          <li>
            <p class="spread">
              <b>{authors[author]}</b>
              <span class="quiet">{stampOf(createdAt)}</span>
            </p>
            <p class="typed written">{body}</p>
          </li>
        ))}
      </ol>
    </Section>
  );
}
