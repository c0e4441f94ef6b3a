import { render } from 'preact';
import type { ChatPlace } from '../../store/ChatButton';
import { Chat } from './Chat';

let sheet: HTMLDialogElement | undefined;

function addSheet(place: ChatPlace): HTMLDialogElement {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = 'chat';
  dialog.setAttribute('aria-label', `Chat with ${place.storeName}`);
  dialog.addEventListener('click', ({ target }) => {
    if (target === dialog) {
      dialog.close();
    }
  });
  render(<Chat place={place} />, dialog);
  return dialog;
}

export function showChat(place: ChatPlace): void {
  sheet ??= addSheet(place);
  if (!sheet.open) {
    sheet.showModal();
  }
}
