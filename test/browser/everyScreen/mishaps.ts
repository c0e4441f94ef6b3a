import { randomUUID } from 'node:crypto';
import { MINUTES } from '../../support/market';
import { expect } from '../fixtures';
import type { Steps } from './screen';
import { long } from './words';

export const connected =
  (online: boolean): Steps =>
  ({ page }) =>
    page.context().setOffline(!online);

export const stalling =
  (url: RegExp): Steps =>
  ({ page }) =>
    page.route(url, () => {});

export const REASON = 'Rumfa is busy – try again in a minute';

/** From here on, the server turns these requests down with `REASON`. */
export const refusing =
  (url: RegExp): Steps =>
  ({ page }) =>
    page.route(url, route =>
      route.fulfill({
        status: 429,
        json: { error: { code: 'rate_limited', message: REASON } },
      }),
    );

export const answeringAgain: Steps = ({ page }) =>
  page.unrouteAll({ behavior: 'ignoreErrors' });

/** Edits an item while Meta is down, or while it rejects products. */
export const failingToSync =
  (how: 'down' | 'reject'): Steps =>
  async ({ market, seller, items }) => {
    const item = `/api/items/${items.product.id}`;
    await market.anyone.post(`/dev/channels/meta/${how}`);
    await seller.patch(item, {
      description: `${long.note} ${randomUUID()}`,
    });
    const stateAMinuteOn = async () => {
      await market.advance(MINUTES);
      return (await seller.get(item)).syncState;
    };
    await expect.poll(stateAMinuteOn, { intervals: [0] }).toBe('failed');
    await market.anyone.post('/dev/channels/meta/recover');
  };
