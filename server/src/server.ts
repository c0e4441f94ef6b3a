import { startBackground, type Background } from './background';
import type { Clock, Context, Settings } from './context';
import { openDatabase } from './db/connection';
import { migrate } from './db/migrate';
import type { Feature } from './feature';
import { productFeatures } from './features';
import { requireSeller } from './features/accounts';
import type { Gateways } from './gateways';
import { createHttpApp, type Routes } from './http/app';
import { admitSockets, openSockets } from './realtime';
import { keepToOneMode } from './startChecks';
import { cannotMigrate, cannotUseDatabase } from './startErrors';
import { webFeatures, type Assets } from './web';

export interface ServerParts {
  settings: Settings;
  gateways: Gateways;
  clock: Clock;
  assets: Assets;
  /** Runs before any route is added, so its hooks and plugins cover them all. */
  extend?(app: Routes, ctx: Context): void | Promise<void>;
}

export interface RumfaServer {
  /** Ready to `listen`. Closing it ends the background work and the pool too. */
  app: Routes;
  ctx: Context;
  background: Background;
}

async function addRoutes(
  app: Routes,
  ctx: Context,
  feature: Feature,
): Promise<void> {
  await app.register(async (scope: Routes) => feature.routes?.(scope, ctx));
  await app.register(async (scope: Routes) => {
    scope.addHook('onRoute', route => {
      route.schema = { ...route.schema, security: [{ seller: [] }] };
    });
    scope.addHook('onRequest', request => requireSeller(ctx, request));
    await feature.sellerRoutes?.(scope, ctx);
  });
}

export async function buildServer(parts: ServerParts): Promise<RumfaServer> {
  const { settings, gateways, clock } = parts;
  const app = await createHttpApp(settings);
  const { db, pool, relay } = openDatabase(settings.databaseUrl, err =>
    app.log.warn({ err }, 'database connection lost'),
  );
  await pool.query('select 1').catch(cannotUseDatabase(settings.databaseUrl));
  await migrate(db, pool).catch(cannotMigrate);
  await keepToOneMode(db, gateways.processor.mode);

  const sockets = openSockets(app.server, relay, app.log);
  const ctx: Context = { db, clock, settings, gateways, sockets, log: app.log };
  const features = [...productFeatures, ...webFeatures(parts.assets)];

  await parts.extend?.(app, ctx);
  admitSockets(ctx, features);
  for (const feature of features) {
    await addRoutes(app, ctx, feature);
  }

  const background = await startBackground(ctx, pool, features);
  // Dropping the transports lets phones reconnect to another process.
  app.addHook('preClose', async () => {
    sockets.engine.close();
  });
  app.addHook('onClose', async () => {
    await background.stop();
    await sockets.of('/').adapter.close();
    await Promise.all(
      [pool, relay.listening, relay.publishing].map(one => one.end()),
    );
  });
  return { app, ctx, background };
}
