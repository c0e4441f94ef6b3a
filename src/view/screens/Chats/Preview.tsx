import type { Conversation } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { sellerChat } from '../../../shared/chat';
import { useAppSelector } from '../../../shared/redux/hooks';
import {
  selectUnsent,
  type Unsent,
} from '../../../shared/redux/slices/threads';
import { layout, Text } from '../../elements';
import type { ColorName } from '../../elements/Text';

const leads = { buyer: '', seller: 'You: ', assistant: 'Assistant: ' };

function lineFor(
  { lastMessage }: Conversation,
  { draft, outbox }: Unsent,
): { lead?: string; color?: ColorName; body?: string } {
  const failed = outbox.find(({ problem }) => problem);
  if (failed) {
    return { lead: 'Not sent: ', color: 'red', body: failed.message.body };
  }
  if (draft.trim()) {
    return { lead: 'Draft: ', color: 'deepPink', body: draft };
  }
  return lastMessage
    ? { lead: leads[lastMessage.author], body: lastMessage.body }
    : {};
}

/** The last message, unless the seller has left something unsent. */
export function Preview({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const unsent = useAppSelector(state =>
    selectUnsent(state, sellerChat(conversation.id)),
  );
  const ink = conversation.unread ? 'ink' : 'grey';
  const { lead, color = ink, body } = lineFor(conversation, unsent);
  return (
    <Text
      typed
      variant="support"
      color={ink}
      numberOfLines={1}
      style={layout.fill}
    >
      <Text typed variant="support" weight="Medium" color={color}>
        {lead}
      </Text>
      {body?.replace(/\s+/g, ' ')}
    </Text>
  );
}
