import type { Page } from '@playwright/test';
import sharp from 'sharp';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });
export const tap = (page: Page, name: string | RegExp) =>
  button(page, name).click();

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
    buffer: await sharp({
      create: { width: 1600, height: 1200, channels: 3, background },
    })
      .jpeg()
      .toBuffer(),
  }));
  await (await chooser).setFiles(await Promise.all(files));
  await gallery.waitFor({ state: 'detached' });
}
