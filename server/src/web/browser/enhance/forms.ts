import { submitInPlace } from './inPlace';
import { shrinkPhotos } from './photos';

const BUSY = 'aria-busy';
// A navigation that the buyer stops raises no event, so the button frees itself.
const LONGEST_BUSY_MS = 30_000;

async function submit(event: SubmitEvent): Promise<void> {
  const form = event.target as HTMLFormElement;
  const button = event.submitter as HTMLButtonElement | null;
  if (!button || form.method !== 'post' || event.defaultPrevented) {
    return;
  }
  if (button.hasAttribute(BUSY)) {
    return event.preventDefault();
  }
  const free = (): void => button.removeAttribute(BUSY);
  button.setAttribute(BUSY, 'true');
  window.addEventListener('pageshow', free, { once: true });
  setTimeout(free, LONGEST_BUSY_MS);

  const { inPlace, photoSide } = form.dataset;
  if (inPlace !== undefined) {
    event.preventDefault();
    await submitInPlace(form, button);
    free();
  } else if (photoSide) {
    event.preventDefault();
    await shrinkPhotos(form, Number(photoSide)).finally(() => form.submit());
  }
}

/** Shows that a form is on its way, and ignores a second tap meanwhile. */
export function watchForms(): void {
  document.addEventListener('submit', submit);
}
