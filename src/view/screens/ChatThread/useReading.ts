import type { Conversation } from '@rumfa/contract';
import { useEffect, useState } from 'react';
import { useAppDispatch, useOnline } from '../../../shared/redux/hooks';
import { chatHidden, chatShown } from '../../../shared/redux/slices/knownChats';
import { useActOnChatMutation } from '../../../shared/services/chatService';
import { useOnScreen } from '../../../shared/utils/useOnScreen';

/**
 * Silences the chat's notifications while it is on screen. Tell the result the
 * latest position seen, and the chat is marked read once that is its last.
 */
export function useReading({
  id,
  unread,
  lastMessage,
}: Conversation): (position: number) => void {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const onScreen = useOnScreen();
  const [act] = useActOnChatMutation();
  const [seen, setSeen] = useState(0);

  useEffect(() => {
    if (onScreen) {
      dispatch(chatShown(id));
      return () => {
        dispatch(chatHidden(id));
      };
    }
  }, [dispatch, id, onScreen]);

  const last = lastMessage?.position ?? 0;
  const isRead = online && onScreen && unread > 0 && seen >= last;
  useEffect(() => {
    if (isRead) {
      void act({ id, action: 'read' });
    }
  }, [act, id, isRead, last]);

  return setSeen;
}
