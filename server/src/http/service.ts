import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Feature } from '../feature';
import { forgetEndedWindows } from './rateLimits';
import { unavailable } from './refusal';

const READY_WITHIN_MS = 3000;

/** What the server says about itself, and its own housekeeping. */
export const serviceFeature: Feature = {
  routes(app, ctx) {
    app.get('/health', async () => ({ status: 'ok' }));
    app.get('/ready', async () => {
      const answer = await Promise.race([
        sql`select 1`.execute(ctx.db).catch(() => null),
        sleep(READY_WITHIN_MS, null, { ref: false }),
      ]);
      if (!answer) {
        throw unavailable('The database cannot be reached');
      }
      return { status: 'ok' };
    });
    app.get('/openapi.json', async () => app.swagger());
  },
  sweeps: [
    { name: 'rate windows', everySeconds: 600, run: forgetEndedWindows },
  ],
};
