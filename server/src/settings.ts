import { isAbsolute, join } from 'node:path';
import { z } from 'zod';
import type { Settings } from './context';
import type { Gateways } from './gateways';
import { gatewayReaders, photoFolderIn } from './gateways/fromSettings';
import { standardRateLimits } from './http/rateLimits';
import {
  countSetting,
  feeSetting,
  httpsUrlSetting,
  portSetting,
  readEnvironment,
  requiredSetting,
  secretSetting,
  textSetting,
  type Variables,
} from './settingKinds';

interface Address {
  host: string;
  port: number;
}

interface Configuration {
  address: Address;
  metricsAddress: Address | null;
  /** Null when photos go to an S3 store. */
  photoFolder: string | null;
  settings: Settings;
  gateways: Gateways;
}

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

/** The address of a Unix socket has a user and no host, which a URL may not. */
function isDatabaseUrl(url: string): boolean {
  return (
    /^postgres(ql)?:\/\//.test(url) && URL.canParse(url.replace('@/', '@host/'))
  );
}

const serverGroup = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSetting,
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: countSetting(65_535).optional(),
  DATABASE_URL: requiredSetting.refine(
    isDatabaseUrl,
    'must be an address like postgres://user:password@host/rumfa, with the password percent-encoded',
  ),
  PUBLIC_URL: httpsUrlSetting.refine(
    url => url === new URL(url).origin,
    'must have nothing after the host and port',
  ),
  SERVER_SECRET: secretSetting(32),
  PLATFORM_FEE_PERCENT: feeSetting,
  REVIEWER_EMAILS: requiredSetting
    .transform(
      (list): string[] => list.toLowerCase().match(/[^\s,;]+/g) ?? [list],
    )
    .pipe(z.array(z.email('must be e-mail addresses with commas between'))),
  SUPPORT_EMAIL: requiredSetting.pipe(z.email('must be an e-mail address')),
  BUYER_EMAIL_DOMAIN: textSetting(
    /^([a-z\d-]+\.)+(?!(local|test|example)$)[a-z]{2,}$/i,
    'must be a real domain of yours, like buyers.example.com',
  ),
  // A relative one would lie in the release, and be left behind by an upgrade.
  PHOTO_FOLDER: z
    .string()
    .refine(isAbsolute, 'must be a full path, like /var/lib/rumfa')
    .optional(),
  PROXY_HOPS: countSetting(10).default(0),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
    .default('info'),
});

function readServer(given: Variables): Omit<Configuration, 'gateways'> {
  const env = serverGroup.parse(given);
  return {
    address: { host: env.HOST, port: env.PORT },
    metricsAddress: env.METRICS_PORT
      ? { host: env.METRICS_HOST, port: env.METRICS_PORT }
      : null,
    photoFolder: given.S3_ENDPOINT ? null : photoFolderIn(given),
    settings: {
      databaseUrl: env.DATABASE_URL,
      publicUrl: env.PUBLIC_URL,
      secret: env.SERVER_SECRET,
      feeBasisPoints: env.PLATFORM_FEE_PERCENT,
      reviewerEmails: env.REVIEWER_EMAILS,
      supportEmail: env.SUPPORT_EMAIL,
      buyerEmailDomain: env.BUYER_EMAIL_DOMAIN,
      proxyHops: env.PROXY_HOPS,
      logLevel: env.LOG_LEVEL,
      rateLimits: standardRateLimits,
      // The build puts it beside the bundled server.
      workbookReader: [join(import.meta.dirname, 'workbookReader.js')],
    },
  };
}

/** Throws a StartError that names every missing or weak setting. */
export function readConfiguration(env: NodeJS.ProcessEnv): Configuration {
  const { server, ...gateways } = readEnvironment(env, {
    server: readServer,
    ...gatewayReaders,
  });
  return { ...server, gateways };
}
