import { formatNaira } from '@rumfa/contract';
import { readPricedChoice } from '../../store/pricedChoice';

function showAmounts(): void {
  for (const shown of document.querySelectorAll<HTMLElement>('[data-shows]')) {
    const { shows, plus = 0 } = shown.dataset;
    const choice = document.querySelector<HTMLInputElement>(
      `[name=${shows}]:checked, select[name=${shows}]`,
    );
    const { kobo } = readPricedChoice(choice?.value);
    if (kobo !== undefined) {
      shown.textContent = formatNaira(Number(plus) + kobo);
      shown.parentElement!.querySelector('[data-unchosen]')?.remove();
    }
  }
}

/** Keeps a price or total in step with the chosen option or delivery area. */
export function watchAmounts(): void {
  document.addEventListener('change', showAmounts);
  // Going back restores what was chosen without a change event.
  window.addEventListener('pageshow', showAmounts);
}
