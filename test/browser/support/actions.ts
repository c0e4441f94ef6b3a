import type { Page } from '@playwright/test';
import { plain } from '../../sellers/pictures';
import { button, field, type Name } from './locators';

export const tap = (page: Page, name: Name) => button(page, name).click();

export const type = (page: Page, name: Name, text: string) =>
  field(page, name).fill(text);

export function openTab(page: Page, name: string) {
  return page
    .getByRole('tablist', { name: 'Main' })
    .getByRole('tab', { name })
    .click();
}

export async function openFromMenu(page: Page, name: string) {
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page
    .getByRole('navigation', { name: 'Menu' })
    .getByRole('button', { name })
    .click();
}

/** Answers the open camera-or-gallery sheet with a plain picture of each colour. */
export async function choosePhotos(page: Page, ...colours: string[]) {
  const chooser = page.waitForEvent('filechooser');
  const gallery = page.getByRole('button', { name: 'Choose from gallery' });
  await gallery.click();
  const files = colours.map(async background => ({
    name: `${background}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await plain(1600, 1200, background).jpeg().toBuffer(),
  }));
  await (await chooser).setFiles(await Promise.all(files));
  await gallery.waitFor({ state: 'detached' });
}
