import type { VNode } from 'preact';
import { Icon } from '../../parts/Icon';

export function ChatHead({
  title,
  status,
}: {
  title: string;
  status: string;
}): VNode {
  return (
    <form class="chat-head dark" method="dialog">
      <p class="top-title typed">
        <b>{title}</b>
        <small>{status}</small>
      </p>
      <button class="round" aria-label="Close the chat">
        <Icon name="close" />
      </button>
    </form>
  );
}
