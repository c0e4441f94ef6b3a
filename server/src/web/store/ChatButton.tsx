import type { VNode } from 'preact';
import { Icon } from '../parts/Icon';

/** What the chat script needs to know about the page it opens on. */
export interface ChatPlace {
  handle: string;
  storeName: string;
  itemId?: string;
  buyerToken?: string;
}

interface ChatButtonProps {
  place: ChatPlace;
  look: 'round' | 'chat-bubble' | 'button outline';
  label?: string;
}

export function ChatButton({ place, look, label }: ChatButtonProps): VNode {
  return (
    <button
      type="button"
      class={`${look} scripted`}
      aria-haspopup="dialog"
      aria-label={label ? undefined : 'Chat with the store'}
      data-chat={JSON.stringify(place)}
    >
      <Icon name="chat" />
      {label}
    </button>
  );
}
