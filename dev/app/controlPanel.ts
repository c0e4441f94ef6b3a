import { phone, type Feature } from './device/controls';

/** Lets a person, through the side panel, or a test work the stand-in phone. */
export function connectControlPanel(): void {
  window.phone = phone;

  document
    .querySelectorAll<HTMLInputElement>('#controls [type=checkbox]')
    .forEach(box => {
      const feature = box.name as Feature;
      box.checked = phone.get(feature) !== 'denied';
      box.onchange = () =>
        phone.set(feature, box.checked ? 'granted' : 'denied');
    });

  const size = document.querySelector<HTMLInputElement>(
    '#controls [type=range]',
  );
  size?.addEventListener('input', () => phone.setFontScale(size.valueAsNumber));

  const form = document.querySelector<HTMLFormElement>('#controls form');
  form?.addEventListener('submit', event => {
    event.preventDefault();
    phone.openLink(String(new FormData(form).get('link')));
  });
}
