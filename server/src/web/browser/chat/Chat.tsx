import type { VNode } from 'preact';
import { useCallback, useState } from 'preact/hooks';
import type { ChatPlace } from '../../store/ChatButton';
import { keepChatToken, readChatToken } from './keptToken';
import { StartChat } from './StartChat';
import { Thread } from './Thread';

/** An order's chat is reached by its link alone, so its token is never kept. */
export function Chat({ place }: { place: ChatPlace }): VNode {
  const { handle, buyerToken } = place;
  const [token, setToken] = useState(() =>
    buyerToken ? null : readChatToken(handle),
  );
  const changeToken = useCallback(
    (next: string | null) => {
      if (!buyerToken) {
        keepChatToken(handle, next);
      }
      setToken(next);
    },
    [handle, buyerToken],
  );
  return token ? (
    <Thread place={place} token={token} onToken={changeToken} />
  ) : (
    <StartChat place={place} onToken={changeToken} />
  );
}
