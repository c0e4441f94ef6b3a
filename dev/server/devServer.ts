import { join } from 'node:path';
import { bundleAssets } from '../../server/scripts/bundleAssets';
import type { Settings } from '../../server/src/context';
import type { Gateways } from '../../server/src/gateways';
import { createDiskStorage } from '../../server/src/gateways/diskStorage';
import {
  standardRateLimits,
  type RateLimits,
} from '../../server/src/http/rateLimits';
import {
  buildServer,
  type RumfaServer,
  type ServerParts,
} from '../../server/src/server';
import { startStandIns, type StandIns } from '../standIns';
import { holdAddress } from './address';
import { createDevClock, type DevClock } from './clock';
import { ensureDatabase } from './database';
import { keptData, passingData } from './keptData';
import { addDevRoutes } from './routes';
import { drain, settle, sharingRuns } from './settle';

export const DEV_REVIEWER = 'reviewer@example.com';

export interface DevServerOptions {
  databaseUrl: string;
  /** 0 takes any free one. */
  port: number;
  host?: string;
  /** Where its links lead, if not to itself. */
  publicUrl?: string;
  rateLimits?: RateLimits;
  logLevel?: string;
  feeBasisPoints?: number;
  reviewerEmails?: string[];
  startAt?: Date | string;
  /** These replace the stand-ins' own. A null one is not configured. */
  gateways?: Partial<Gateways>;
  /** How long the payment clients wait for a reply. */
  gatewayTimeoutMs?: number;
  /** Whether photos, the clock and the stand-ins' records outlive a restart. */
  keepData?: boolean;
  extend?: ServerParts['extend'];
}

/** What `/dev` points a newcomer to. The entry that starts it fills this in. */
export interface Guide {
  appUrl?: string;
  logins: { store: string; handle: string; phone: string }[];
}

export interface DevServer extends RumfaServer {
  url: string;
  clock: DevClock;
  standIns: StandIns;
  guide: Guide;
  /** Waits for the jobs and webhooks under way. */
  drain(): Promise<unknown>;
  /** Runs everything that is due, sweeps and retries too, until none is left. */
  settle(): Promise<void>;
  close(): Promise<void>;
}

function settingsFrom(options: DevServerOptions, publicUrl: string): Settings {
  return {
    databaseUrl: options.databaseUrl,
    publicUrl,
    secret: 'for development only, so it is no secret',
    feeBasisPoints: options.feeBasisPoints ?? 400,
    reviewerEmails: options.reviewerEmails ?? [DEV_REVIEWER],
    supportEmail: 'help@example.com',
    buyerEmailDomain: 'buyers.example.com',
    proxyHops: 0,
    logLevel: options.logLevel ?? 'warn',
    rateLimits: options.rateLimits ?? standardRateLimits,
    workbookReader: [
      '--import',
      'tsx',
      join(import.meta.dirname, '../../server/src/workbookReader.ts'),
    ],
  };
}

async function assemble(
  options: DevServerOptions,
  onClose: (...steps: (() => unknown)[]) => void,
): Promise<Omit<DevServer, 'close'>> {
  const { databaseUrl, host = '127.0.0.1', keepData } = options;
  await ensureDatabase(databaseUrl);
  const data = await (keepData ? keptData(databaseUrl) : passingData());
  onClose(data.close);

  const clock = createDevClock(data.openTable('clock'));
  if (options.startAt) {
    clock.set(new Date(options.startAt));
  }
  const { url, port, release } = await holdAddress(host, options.port);
  const publicUrl = options.publicUrl ?? url;
  const standIns = await startStandIns({
    clock,
    openTable: data.openTable,
    // A stand-in's own port changes at each start, and a phone cannot reach it.
    pagesUrl: keepData ? publicUrl : undefined,
    timeoutMs: options.gatewayTimeoutMs ?? 4000,
  });
  onClose(standIns.paystack.close, standIns.crypto.close);
  standIns.paystack.webhooks.sendTo(`${url}/webhooks/paystack`);
  standIns.crypto.webhooks.sendTo(`${url}/webhooks/crypto`);

  const tools = {
    clock,
    standIns,
    guide: { logins: [] },
    drain: sharingRuns(() => drain(server.ctx.db, standIns)),
    settle: () => settle(server, standIns),
  };
  const files = createDiskStorage(data.photoFolder);
  const server: RumfaServer = await buildServer({
    settings: settingsFrom(options, publicUrl),
    gateways: { ...standIns.gateways, files, ...options.gateways },
    clock,
    assets: await bundleAssets(),
    async extend(app, ctx) {
      await options.extend?.(app, ctx);
      await addDevRoutes(app, { ...tools, ctx });
    },
  });
  onClose(
    () => server.app.close(),
    () => standIns.channels.close(),
  );

  await server.app.ready();
  await release();
  await server.app.listen({ host, port });
  return { ...server, ...tools, url };
}

/** The real server, with stand-ins for every outside service and `/dev`. */
export async function startDevServer(
  options: DevServerOptions,
): Promise<DevServer> {
  const closingSteps: (() => unknown)[] = [];
  async function close(): Promise<void> {
    for (const step of closingSteps.splice(0).reverse()) {
      await step();
    }
  }
  try {
    const onClose = closingSteps.push.bind(closingSteps);
    return { ...(await assemble(options, onClose)), close };
  } catch (error) {
    await close();
    throw error;
  }
}
