import { chatModeWords, type OpenedChat } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { buyerChat } from '../../../shared/chat';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { chatTokenRefused } from '../../../shared/redux/slices/buyerChats';
import { messagesReceived } from '../../../shared/redux/slices/threads';
import { api } from '../../../shared/services/api';
import { useBuyerChatQuery } from '../../../shared/services/chatService';
import { useBuyerEvents } from '../../../shared/services/useBuyerEvents';
import { EmptyNotice, Screen } from '../../elements';
import { Composer, MessageList } from '../../elements/chat';
import { AskingAbout } from './AskingAbout';

function useLiveChat(opened: OpenedChat): void {
  const { chatToken } = opened;
  const { invalidateTags } = api.util;
  const dispatch = useAppDispatch();
  useBuyerChatQuery(chatToken);
  useBuyerEvents(
    { chatToken },
    {
      connected: () => dispatch(invalidateTags(['Conversations', 'Messages'])),
      refused: () => dispatch(chatTokenRefused(chatToken)),
      'conversation:mode': () => dispatch(invalidateTags(['Conversations'])),
      'message:new': message =>
        dispatch(
          messagesReceived({ chat: buyerChat(opened), messages: [message] }),
        ),
    },
  );
}

export function BuyerThread({
  opened,
  itemId,
}: {
  opened: OpenedChat;
  itemId?: string;
}): ReactElement {
  useLiveChat(opened);
  const chat = buyerChat(opened);
  const { status, invitation } = chatModeWords[opened.mode];
  return (
    <Screen
      fixed
      typedTitle
      title={opened.storeName}
      subtitle={status}
      footer={
        <>
          {itemId !== undefined && (
            <AskingAbout handle={opened.storeHandle} itemId={itemId} />
          )}
          <Composer chat={chat} itemId={itemId} />
        </>
      }
    >
      <MessageList
        chat={chat}
        handle={opened.storeHandle}
        empty={
          <EmptyNotice
            icon="chat"
            title={
              opened.orderRef
                ? `Ask about order ${opened.orderRef}`
                : 'Ask a question'
            }
            detail={
              opened.orderRef ? chatModeWords.seller.invitation : invitation
            }
          />
        }
      />
    </Screen>
  );
}
