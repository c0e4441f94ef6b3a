import { showToast } from './toast';

async function copyLink(button: HTMLElement, url: string): Promise<void> {
  const label = button.lastElementChild!;
  try {
    await navigator.clipboard.writeText(url);
    label.textContent = 'Copied';
  } catch {
    label.textContent = 'Hold the link to copy it';
  }
}

function stepQuantity(button: HTMLElement, step: string): void {
  button.parentElement!.querySelector('input')!.stepUp(Number(step));
}

async function openChat(button: HTMLElement, place: string): Promise<void> {
  button.setAttribute('aria-busy', 'true');
  try {
    const { showChat } = await import('../chat/showChat');
    showChat(JSON.parse(place));
  } catch {
    showToast('Chat did not load. Check your connection and reload the page.');
  } finally {
    button.removeAttribute('aria-busy');
  }
}

/** Slides to a photo without jumping the page or adding to its history. */
function showPhoto(_link: HTMLElement, id: string): void {
  document.getElementById(id)?.scrollIntoView({ block: 'nearest' });
}

const actions: Record<string, (button: HTMLElement, value: string) => unknown> =
  {
    copy: copyLink,
    step: stepQuantity,
    chat: openChat,
    photo: showPhoto,
    print: () => window.print(),
  };

/** Runs the action that a pressed element names in a data attribute. */
export function watchButtons(): void {
  document.addEventListener('click', event => {
    for (const [name, act] of Object.entries(actions)) {
      const button = (event.target as Element).closest<HTMLElement>(
        `[data-${name}]`,
      );
      if (button) {
        event.preventDefault();
        act(button, button.dataset[name]!);
      }
    }
  });
}
