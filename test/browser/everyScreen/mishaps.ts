import { randomUUID } from 'node:crypto';
import { MINUTES } from '../../support/market';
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
    await market.anyone.post(`/dev/channels/meta/${how}`);
    await seller.patch(`/api/items/${items.product.id}`, {
      description: `${long.note} ${randomUUID()}`,
    });
    // Time to send the change, then to ask how it went.
    await market.advance(MINUTES);
    await market.advance(MINUTES);
    await market.anyone.post('/dev/channels/meta/recover');
  };
