import type { OpenedChat } from '@rumfa/contract';
import type { VNode } from 'preact';
import { useCallback, useEffect, useState } from 'preact/hooks';
import { FormErrors, TextField } from '../../parts/Field';
import { Headline } from '../../parts/Headline';
import type { ChatPlace } from '../../store/ChatButton';
import { callApi, wordsFor } from './api';
import { ChatHead } from './ChatHead';

interface StartChatProps {
  place: ChatPlace;
  onToken(token: string): void;
}

export function StartChat({ place, onToken }: StartChatProps): VNode {
  const { handle, storeName, buyerToken } = place;
  const [chatPhone, setPhone] = useState('');
  const [fault, setFault] = useState<string>();
  const [busy, setBusy] = useState(false);

  const open = useCallback(
    async (buyerPhone?: string) => {
      setBusy(true);
      try {
        const chat = await (buyerToken
          ? callApi<OpenedChat>(`/purchases/${buyerToken}/chat`, {})
          : callApi<OpenedChat>(`/shops/${handle}/chats`, { buyerPhone }));
        onToken(chat.chatToken);
      } catch (error) {
        setFault(wordsFor(error));
        setBusy(false);
      }
    },
    [handle, buyerToken, onToken],
  );

  useEffect(() => {
    if (buyerToken) {
      void open();
    }
  }, [buyerToken, open]);

  function start(event: Event): void {
    event.preventDefault();
    if (!busy) {
      void open(chatPhone);
    }
  }

  const form = {
    typed: { chatPhone },
    errors: fault ? { chatPhone: fault } : {},
  };
  return (
    <>
      <ChatHead title={storeName} status="Chat" />
      <form class="chat-start stack" onSubmit={start} noValidate>
        <Headline
          level="h2"
          icon="chat"
          title="Ask a question"
          detail={
            buyerToken
              ? 'This chat is about your order.'
              : 'Give your number first, so the seller can reach you if you leave.'
          }
        />
        {buyerToken ? (
          <FormErrors form={form} />
        ) : (
          <TextField
            form={form}
            name="chatPhone"
            label="Phone number"
            input={{
              type: 'tel',
              autocomplete: 'tel',
              autofocus: true,
              onInput: event => setPhone(event.currentTarget.value),
            }}
          />
        )}
        <button class="button" aria-busy={busy || undefined}>
          Start chat
        </button>
      </form>
    </>
  );
}
