import {
  DEFERRAL_LINE,
  messagePreview,
  type Conversation,
  type Message,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { sellerChat } from '../../../shared/chat';
import { useServices } from '../../../shared/context/ServicesContext';
import { useAppSelector } from '../../../shared/redux/hooks';
import {
  selectMessages,
  selectUnsent,
  type Unsent,
} from '../../../shared/redux/slices/threads';
import { Text, layout, useLargeText } from '../../elements';
import type { ColorName } from '../../elements/Text';

const leads = { buyer: '', seller: 'You: ', assistant: 'Assistant: ' };

/** The question that the assistant has just left for the seller. */
function passedOnIn(
  { lastMessage: last }: Conversation,
  thread: Message[] = [],
): Message | undefined {
  return last?.author === 'assistant' && last.body.includes(DEFERRAL_LINE)
    ? thread.find(({ position }) => position === last.position - 1)
    : undefined;
}

function lineFor(
  { lastMessage }: Conversation,
  { draft, outbox }: Unsent,
  passedOn: Message | undefined,
): { lead?: string; color?: ColorName; body?: string } {
  const failed = outbox.find(({ problem }) => problem);
  if (failed) {
    return { lead: 'Not sent: ', color: 'red', body: failed.message.body };
  }
  if (draft.trim()) {
    return { lead: 'Draft: ', color: 'deepPink', body: draft };
  }
  if (passedOn) {
    return { lead: 'For you: ', color: 'amber', body: passedOn.body };
  }
  return lastMessage
    ? { lead: leads[lastMessage.author], body: lastMessage.body }
    : {};
}

/** The last message, unless something waits for the seller. */
export function Preview({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { serverUrl } = useServices();
  const chat = sellerChat(conversation.id);
  const passedOn = useAppSelector(state =>
    passedOnIn(conversation, selectMessages(state, chat)),
  );
  const unsent = useAppSelector(state => selectUnsent(state, chat));
  const ink = conversation.unread ? 'ink' : 'grey';
  const { lead, color = ink, body } = lineFor(conversation, unsent, passedOn);
  return (
    <Text
      typed
      variant="support"
      color={ink}
      numberOfLines={useLargeText() ? 2 : 1}
      style={layout.fill}
    >
      <Text typed variant="support" weight="Medium" color={color}>
        {lead}
      </Text>
      {body && messagePreview(body, serverUrl)}
    </Text>
  );
}
