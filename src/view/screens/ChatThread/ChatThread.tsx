import type { Conversation } from '@rumfa/contract';
import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../../constants/routes';
import { sellerChat } from '../../../shared/chat';
import { buyerOf, standingOf } from '../../../shared/chat/wording';
import { useAppSelector, useMyStore } from '../../../shared/redux/hooks';
import { useConversationQuery } from '../../../shared/services/chatService';
import { EmptyNotice, Screen } from '../../elements';
import { Composer, MessageList, PendingThread } from '../../elements/chat';
import { BuyerAction } from './BuyerAction';
import { ModeStrip } from './ModeStrip';
import { SellingTools } from './SellingTools';
import { useReading } from './useReading';

function OpenThread({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { handle, assistantEnabled } = useMyStore();
  const chat = sellerChat(conversation.id);
  const onSeen = useReading(conversation);
  return (
    <Screen
      fixed
      typedTitle
      title={buyerOf(conversation)}
      subtitle={standingOf(conversation)}
      actions={<BuyerAction conversation={conversation} />}
      band={assistantEnabled && <ModeStrip conversation={conversation} />}
      footer={
        <>
          <SellingTools chat={chat} />
          <Composer chat={chat} />
        </>
      }
    >
      <MessageList
        chat={chat}
        handle={handle}
        onSeen={onSeen}
        empty={
          <EmptyNotice
            icon="chat"
            title="No messages yet"
            detail="The buyer reads what you write here in the chat on their order page."
          />
        }
      />
    </Screen>
  );
}

export function ChatThreadScreen({
  navigation,
  route: { params },
}: ScreenProps<'ChatThread'>): ReactElement {
  const query = useConversationQuery(params);
  const known = useAppSelector(state =>
    state.knownChats.conversations.find(({ id, orderRef }) =>
      'orderRef' in params
        ? orderRef === params.orderRef
        : id === params.conversationId,
    ),
  );
  const conversation = known ?? query.currentData;

  // A notification names the chat by its id, and must find it already open.
  const conversationId = conversation?.id;
  useEffect(() => {
    if (conversationId && 'orderRef' in params) {
      navigation.replaceParams({ conversationId });
    }
  }, [conversationId, navigation, params]);

  return conversation ? (
    <OpenThread key={conversation.id} conversation={conversation} />
  ) : (
    <Screen fixed title="Chat">
      <PendingThread query={query} />
    </Screen>
  );
}
