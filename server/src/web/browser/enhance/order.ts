import { fetchPage } from './fetchPage';

const SHORTEST_WAIT_MS = 1500;
const LONGEST_WAIT_MS = 60_000;
const LONGEST_UNPAID_WAIT_MS = 10_000;

function orderIn(page?: Document): HTMLElement | null | undefined {
  return page?.querySelector<HTMLElement>('[data-order]');
}

/** Redraws the order page when there is news, asking less often as time passes. */
export function watchOrder(): void {
  const path = orderIn(document)?.dataset.order;
  if (!path) {
    return;
  }
  let timer: number;

  const check = async (waited: number): Promise<void> => {
    if (document.hidden) {
      return;
    }
    const fresh = orderIn((await fetchPage(path))?.page);
    const shown = orderIn(document)!;
    if (fresh && fresh.dataset.version !== shown.dataset.version) {
      shown.replaceWith(fresh);
      document.getElementById('news')!.textContent =
        fresh.querySelector('h1')!.textContent;
    }
    const unpaid = 'unpaid' in (fresh ?? shown).dataset;
    checkAfter(
      unpaid ? Math.min(waited * 1.2, LONGEST_UNPAID_WAIT_MS) : LONGEST_WAIT_MS,
    );
  };

  function checkAfter(wait: number): void {
    clearTimeout(timer);
    timer = window.setTimeout(check, wait, wait);
  }

  checkAfter(SHORTEST_WAIT_MS);
  document.addEventListener('visibilitychange', () => check(SHORTEST_WAIT_MS));
  window.addEventListener('focus', () => check(SHORTEST_WAIT_MS));
}
