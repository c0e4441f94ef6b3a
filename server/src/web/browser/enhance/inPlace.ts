import { fetchPage } from './fetchPage';
import { showToast } from './toast';

// Each change rewrites the cart's cookie, so they must go one at a time.
let lastChange = Promise.resolve();

function redraw(fresh: Document, button: HTMLButtonElement): void {
  const label = button.getAttribute('aria-label');
  const home = button.closest('[data-live]');
  for (const region of document.querySelectorAll('[data-live]')) {
    const next = fresh.getElementById(region.id);
    if (next && !next.isEqualNode(region)) {
      region.replaceChildren(...next.childNodes);
    }
  }
  const buttons = [
    ...(home?.querySelectorAll<HTMLElement>('button:enabled') ?? []),
  ];
  const twin = buttons.find(
    other => other.getAttribute('aria-label') === label,
  );
  (twin ?? buttons[0])?.focus({ preventScroll: true });
}

/** Sends a cart form and redraws only the page's live regions. */
export function submitInPlace(
  form: HTMLFormElement,
  button: HTMLButtonElement,
): Promise<void> {
  const fields = [...form.querySelectorAll('input'), button];
  const body = new URLSearchParams(
    fields.map(({ name, value }) => [name, value]),
  );
  lastChange = lastChange.then(async () => {
    const fresh = await fetchPage(form.action, { method: 'POST', body });
    if (fresh && fresh.url !== form.action) {
      // With cookies off the cart is in the address, so every link has changed.
      location.replace(fresh.url);
    } else if (fresh?.page.querySelector('[data-live]')) {
      redraw(fresh.page, button);
    } else {
      showToast(
        fresh?.page.querySelector('h1')?.textContent ??
          'Your cart did not change. Check your connection and try again.',
      );
    }
  });
  return lastChange;
}
