import { sql } from 'kysely';
import type { Feature } from '../feature';
import { forgetEndedWindows } from './rateLimits';
import { unavailable } from './refusal';

/** What the server says about itself, and its own housekeeping. */
export const serviceFeature: Feature = {
  routes(app, ctx) {
    app.get('/health', async () => ({ status: 'ok' }));
    app.get('/ready', async () => {
      await sql`select 1`.execute(ctx.db).catch(() => {
        throw unavailable('The database cannot be reached');
      });
      return { status: 'ok' };
    });
    app.get('/openapi.json', async () => app.swagger());
  },
  sweeps: [
    { name: 'rate windows', everySeconds: 600, run: forgetEndedWindows },
  ],
};
