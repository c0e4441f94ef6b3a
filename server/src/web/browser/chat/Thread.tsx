import { chatModeWords } from '@rumfa/contract';
import type { VNode } from 'preact';
import { useEffect, useMemo, useRef, useState } from 'preact/hooks';
import { Icon } from '../../parts/Icon';
import type { ChatPlace } from '../../store/ChatButton';
import { Bubble } from './Bubble';
import { ChatHead } from './ChatHead';
import { Composer } from './Composer';
import { ThreadLink, unopenedThread } from './ThreadLink';

interface ThreadProps {
  place: ChatPlace;
  token: string;
  onToken(token: null): void;
}

export function Thread({ place, token, onToken }: ThreadProps): VNode {
  const [{ messages, mode, line }, setState] = useState(unopenedThread);
  const link = useMemo(() => new ThreadLink(token, setState), [token]);
  const scroller = useRef<HTMLDivElement>(null);

  useEffect(() => () => link.close(), [link]);
  useEffect(() => {
    if (line === 'gone') {
      onToken(null);
    }
  }, [line, onToken]);

  const words = mode && chatModeWords[mode];
  const [first] = messages;
  return (
    <>
      <ChatHead
        title={place.storeName}
        status={words?.status ?? 'Connecting…'}
      />
      <div role="status">
        {line === 'offline' && (
          <p class="chat-offline tone-waiting">
            <Icon name="offline" />
            Offline. Reconnecting…
          </p>
        )}
      </div>
      <div
        class="chat-scroller"
        ref={scroller}
        role="log"
        aria-label="Messages"
        tabIndex={0}
      >
        <div class="stack">
          {first && first.position > 1 && (
            <button
              class="button plain small"
              onClick={() => link.loadEarlier()}
            >
              Earlier messages
            </button>
          )}
          {!first && <p class="quiet centred written">{words?.invitation}</p>}
          {messages.map(message => (
            <Bubble key={message.id} message={message} />
          ))}
        </div>
      </div>
      <Composer
        live={line === 'live'}
        thread={messages}
        onSend={async message => {
          await link.send({ ...message, itemId: place.itemId });
          scroller.current?.scrollTo({ top: 0 });
        }}
      />
    </>
  );
}
