import type { Page } from '@playwright/test';

export type Name = string | RegExp;

// These two look anywhere on the page, so a string must be the whole name.
export const button = (page: Page, name: Name) =>
  page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: Name) =>
  page.getByRole('textbox', { name, exact: true });

export const link = (page: Page, name: Name) =>
  page.getByRole('link', { name });
export const radio = (page: Page, name: Name) =>
  page.getByRole('radio', { name });

export const screen = (page: Page) => page.getByRole('main');
export const screenButton = (page: Page, name: Name) =>
  screen(page).getByRole('button', { name });

export const sheet = (page: Page) => page.getByRole('dialog');
export const sheetButton = (page: Page, name: Name) =>
  sheet(page).getByRole('button', { name });
