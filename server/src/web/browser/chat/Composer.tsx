import { MAX_MESSAGE_LENGTH, type NewMessage } from '@rumfa/contract';
import type { VNode } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import { Icon } from '../../parts/Icon';
import { wordsFor } from './api';

interface ComposerProps {
  live: boolean;
  onSend(message: NewMessage): Promise<void>;
}

/** `crypto.randomUUID` is missing from older in-app browsers. */
function newMessageId(): string {
  return [...crypto.getRandomValues(new Uint8Array(32))]
    .map(byte => (byte % 16).toString(16))
    .join('')
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

export function Composer({ live, onSend }: ComposerProps): VNode {
  const [text, setText] = useState('');
  const [fault, setFault] = useState('');
  const [busy, setBusy] = useState(false);
  const box = useRef<HTMLInputElement>(null);
  // Sent again under the same id, a message that did arrive is not doubled.
  const unanswered = useRef<NewMessage>(null);

  useEffect(() => box.current?.focus(), [live]);

  async function send(event: Event): Promise<void> {
    event.preventDefault();
    if (busy || !text.trim()) {
      return;
    }
    if (unanswered.current?.body !== text) {
      unanswered.current = { id: newMessageId(), body: text };
    }
    setBusy(true);
    setFault('');
    try {
      await onSend(unanswered.current);
      unanswered.current = null;
      setText(now => (now.startsWith(text) ? now.slice(text.length) : now));
    } catch (error) {
      setFault(wordsFor(error));
    }
    setBusy(false);
    box.current?.focus();
  }

  return (
    <form class="composer" onSubmit={send}>
      {fault && (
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
