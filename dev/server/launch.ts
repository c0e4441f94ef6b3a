import { stop as stopBundler } from 'esbuild';
import { z } from 'zod';
import {
  StartError,
  feeSetting,
  portSetting,
  readEnvironment,
  urlSetting,
} from '../../server/src/settingKinds';
import { cannotUseDatabase } from '../../server/src/startErrors';
import { urlFor } from './address';
import { devDatabaseUrl, ensureDatabase } from './database';
import { holdVisitors, seedDemo } from './demo';
import { startDevServer, type DevServer } from './devServer';
import { seedApart } from './seedApart';

const switchSetting = z.stringbool('must be on or off').default(true);

const devGroup = z.object({
  DATABASE_URL: urlSetting(
    /^postgres(ql)?$/,
    'postgres://localhost:5432/rumfa_dev',
  ).optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSetting,
  PLATFORM_FEE_PERCENT: feeSetting,
  DEV_RATE_LIMITS: switchSetting,
  DEV_DEMO_DATA: switchSetting,
});

async function reachDatabase(): Promise<string> {
  const databaseUrl = devDatabaseUrl();
  await ensureDatabase(databaseUrl).catch(cannotUseDatabase(databaseUrl));
  return databaseUrl;
}

/** Starts the dev server as the environment asks. */
export async function launchDevServer(): Promise<DevServer> {
  const { env } = readEnvironment(process.env, {
    env: given => devGroup.parse(given),
  });
  const options = {
    databaseUrl: await reachDatabase(),
    feeBasisPoints: env.PLATFORM_FEE_PERCENT,
    rateLimits: env.DEV_RATE_LIMITS ? undefined : {},
    keepData: true,
  };
  if (env.DEV_DEMO_DATA && env.PORT !== 0) {
    await seedApart({
      ...options,
      port: 0,
      publicUrl: urlFor(env.HOST, env.PORT),
    });
  }
  const visitors = holdVisitors();
  const server = await startDevServer({
    ...options,
    host: env.HOST,
    port: env.PORT,
    extend: visitors.extend,
  }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new StartError(`Port ${env.PORT} is in use. Set PORT to another.`)
      : error;
  });
  await stopBundler();
  if (env.DEV_DEMO_DATA) {
    await seedDemo(server).catch(err =>
      server.app.log.error({ err }, 'the demo stores are incomplete'),
    );
  }
  visitors.admit();
  return server;
}

export function printAddresses({ url, guide }: DevServer): void {
  const addresses = [
    ['Start here: logins, codes, clock', `${url}/dev`],
    ['The phone app, in a browser', guide.appUrl],
    [
      'A demo web store',
      guide.logins[0] && `${url}/s/${guide.logins[0].handle}`,
    ],
    ['The operations desk', `${url}/admin`],
  ];
  const lines = addresses
    .filter(([, address]) => address)
    .map(([name = '', address]) => `  ${name.padEnd(34)}${address}`);
  console.log(['', 'Rumfa is running.', ...lines, ''].join('\n'));
}
