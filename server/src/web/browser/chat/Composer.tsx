import {
  MAX_MESSAGE_LENGTH,
  type Message,
  type NewMessage,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import { useEffect, useLayoutEffect, useRef, useState } from 'preact/hooks';
import { Icon } from '../../parts/Icon';
import { wordsFor } from './api';

interface ComposerProps {
  live: boolean;
  thread: readonly Message[];
  onSend(message: NewMessage): Promise<void>;
}

/** `crypto.randomUUID` is missing from older in-app browsers. */
function newMessageId(): string {
  return [...crypto.getRandomValues(new Uint8Array(32))]
    .map(byte => (byte % 16).toString(16))
    .join('')
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

export function Composer({ live, thread, onSend }: ComposerProps): VNode {
  const [text, setText] = useState('');
  const [fault, setFault] = useState('');
  const box = useRef<HTMLInputElement>(null);
  // Sent again under the same id, a message that did arrive is not doubled.
  const [unanswered, setUnanswered] = useState<NewMessage | null>(null);
  const busy = unanswered !== null && !fault;

  useEffect(() => box.current?.focus(), [live]);

  // The thread settles it, since a message can arrive though its reply is lost.
  useLayoutEffect(() => {
    if (unanswered && thread.some(({ id }) => id === unanswered.id)) {
      const { body } = unanswered;
      setText(now => (now.startsWith(body) ? now.slice(body.length) : now));
      setUnanswered(null);
    }
  }, [thread, unanswered]);

  async function send(event: Event): Promise<void> {
    event.preventDefault();
    if (busy || !text.trim()) {
      return;
    }
    const message =
      unanswered?.body === text
        ? unanswered
        : { id: newMessageId(), body: text };
    setUnanswered(message);
    setFault('');
    await onSend(message).catch(error => setFault(wordsFor(error)));
    box.current?.focus();
  }

  return (
    <form class="composer" onSubmit={send}>
      {unanswered && fault && (
        <p class="error" role="alert">
          {fault}
        </p>
      )}
      <input
        ref={box}
        aria-label="Message"
        placeholder="Type a message"
        autocomplete="off"
        enterkeyhint="send"
        maxLength={MAX_MESSAGE_LENGTH}
        disabled={!live}
        value={text}
        onInput={event => setText(event.currentTarget.value)}
      />
      <button
        class="round"
        aria-label="Send"
        aria-busy={busy || undefined}
        disabled={!live}
      >
        <Icon name="send" />
      </button>
    </form>
  );
}
