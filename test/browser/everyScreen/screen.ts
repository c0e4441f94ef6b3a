import type { Page } from '@playwright/test';
import { sheetButton } from '../support/buying';
import { see, type Tour } from './tour';

export interface AppTour extends Tour {
  /** Starts the app on a phone that holds nothing but this sign-in. */
  launch(who: { token: string } | null, path?: string): Promise<void>;
}

export type Steps = (tour: AppTour) => Promise<unknown>;

export interface Screen {
  open: Steps;
  /** Text that shows once the screen is filled. */
  shows: string;
  /** Text that it shows for a store with nothing in it. */
  empty?: string;
  /** The request that it waits for, and so can load and fail on. */
  reads?: RegExp;
  /** Leads to where that wait shows, if not on opening. */
  toReading?: Steps;
  /** Set for a screen that has no offline banner. */
  sameOffline?: true;
  /** Sheets and further states, each reached from the one before. */
  views?: Record<string, Steps>;
}

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first().click();

export const inTurn =
  (...all: Steps[]): Steps =>
  async tour => {
    for (const steps of all) {
      await steps(tour);
    }
  };

export const seeing =
  (text: string | RegExp): Steps =>
  ({ page }) =>
    see(page, text);

/** Takes the steps as one of the sellers in trouble. */
export const asSeller =
  (who: keyof AppTour['sellers'], ...steps: Steps[]): Steps =>
  tour =>
    inTurn(...steps)({ ...tour, seller: tour.sellers[who] });

export const tapping =
  (name: string | RegExp, thenShown?: string | RegExp): Steps =>
  async ({ page }) => {
    await press(page, name);
    if (thenShown) {
      await see(page, thenShown);
    }
  };

export const typing =
  (name: string, text: string): Steps =>
  ({ page }) =>
    page.getByRole('textbox', { name }).first().fill(text);

export const openingSheet = (name: string | RegExp) =>
  inTurn(tapping(name), ({ page }) => page.getByRole('dialog').waitFor());

export const closingSheet: Steps = ({ page }) =>
  sheetButton(page, /^Close$/).click();

export const goingBack = tapping(/^Back$/);
