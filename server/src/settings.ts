import { homedir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import type { Settings } from './context';
import type { Gateways } from './gateways';
import { createBtcPay } from './gateways/btcpay';
import { channelGatewaysFrom } from './gateways/channels';
import { createDiskStorage } from './gateways/diskStorage';
import { createPaystack } from './gateways/paystack';
import { createS3Storage } from './gateways/s3Storage';
import { createSmppSender } from './gateways/smpp';
import { createSmtpSender } from './gateways/smtp';
import { standardRateLimits } from './http/rateLimits';
import {
  countSetting,
  feeSetting,
  httpUrlSetting,
  httpsUrlSetting,
  optionalGroup,
  portSetting,
  readEnvironment,
  secretSetting,
  textSetting,
  urlSetting,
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
const required = z.string('is not set');

const serverGroup = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSetting,
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: countSetting(65_535).optional(),
  DATABASE_URL: textSetting(
    /^postgres(ql)?:\/\//,
    'must be an address like postgres://user:password@host/rumfa',
  ),
  PUBLIC_URL: httpsUrlSetting.refine(
    url => url === new URL(url).origin,
    'must have nothing after the host and port',
  ),
  SERVER_SECRET: secretSetting(32),
  PLATFORM_FEE_PERCENT: feeSetting,
  REVIEWER_EMAILS: required
    .transform(
      (list): string[] => list.toLowerCase().match(/[^\s,;]+/g) ?? [list],
    )
    .pipe(z.array(z.email('must be e-mail addresses with commas between'))),
  BUYER_EMAIL_DOMAIN: textSetting(
    /^([a-z\d-]+\.)+(?!(local|test|example)$)[a-z]{2,}$/i,
    'must be a real domain of yours, like buyers.example.com',
  ),
  PROXY_HOPS: countSetting(10).default(0),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
    .default('info'),
});

const paystackGroup = z.object({
  PAYSTACK_SECRET_KEY: textSetting(
    /^sk_(live|test)_\w{20,}$/,
    'must be the whole secret key, which begins sk_live_ or sk_test_',
  ),
  PAYSTACK_SIGNING_SECRET: textSetting(
    /^whsec_\S{16,}$/,
    'must be the whole signing secret, which begins whsec_',
  ).optional(),
  PAYSTACK_BASE_URL: httpsUrlSetting.default('https://api.paystack.co'),
});

const mailGroup = z.object({
  SMTP_URL: urlSetting(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: textSetting(
    /^([^<>]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/,
    'must be a sender like Rumfa <orders@example.com>',
  ),
});

const smppGroup = optionalGroup({
  SMPP_URL: urlSetting(/^s?smpp$/, 'ssmpp://host:3550'),
  SMPP_SYSTEM_ID: required,
  SMPP_PASSWORD: required,
  SMPP_SYSTEM_TYPE: z.string().optional(),
  SMPP_SENDER_ID: textSetting(
    /^[\w .-]{1,11}$/,
    'must be at most 11 plain letters or digits',
  ),
});

const btcPayGroup = optionalGroup({
  BTCPAY_URL: httpsUrlSetting,
  BTCPAY_STORE_ID: required,
  BTCPAY_API_KEY: required,
  BTCPAY_WEBHOOK_SECRET: secretSetting(20),
});

const s3Group = optionalGroup({
  S3_ENDPOINT: httpUrlSetting,
  S3_BUCKET: textSetting(/^[a-z\d][a-z\d.-]{2,62}$/, 'is not a bucket name'),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: required,
  S3_SECRET_ACCESS_KEY: required,
});

/** The default is outside the release, so that an upgrade loses nothing. */
function photoFolderIn(given: Variables): string {
  return given.PHOTO_FOLDER ?? join(homedir(), 'rumfa-photos');
}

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
      buyerEmailDomain: env.BUYER_EMAIL_DOMAIN,
      proxyHops: env.PROXY_HOPS,
      logLevel: env.LOG_LEVEL,
      rateLimits: standardRateLimits,
    },
  };
}

const gatewayReaders: {
  [Name in keyof Gateways]: (given: Variables) => Gateways[Name];
} = {
  processor(given) {
    const env = paystackGroup.parse(given);
    return createPaystack({
      baseUrl: env.PAYSTACK_BASE_URL,
      secretKey: env.PAYSTACK_SECRET_KEY,
      signingSecret: env.PAYSTACK_SIGNING_SECRET,
    });
  },
  mail(given) {
    const env = mailGroup.parse(given);
    return createSmtpSender({ url: env.SMTP_URL, from: env.MAIL_FROM });
  },
  sms(given) {
    const env = smppGroup(given);
    return (
      env &&
      createSmppSender({
        url: env.SMPP_URL,
        systemId: env.SMPP_SYSTEM_ID,
        password: env.SMPP_PASSWORD,
        systemType: env.SMPP_SYSTEM_TYPE,
        senderId: env.SMPP_SENDER_ID,
      })
    );
  },
  crypto(given) {
    const env = btcPayGroup(given);
    return (
      env &&
      createBtcPay({
        baseUrl: env.BTCPAY_URL,
        storeId: env.BTCPAY_STORE_ID,
        apiKey: env.BTCPAY_API_KEY,
        webhookSecret: env.BTCPAY_WEBHOOK_SECRET,
      })
    );
  },
  files(given) {
    const env = s3Group(given);
    return env
      ? createS3Storage({
          endpoint: env.S3_ENDPOINT,
          bucket: env.S3_BUCKET,
          region: env.S3_REGION,
          accessKeyId: env.S3_ACCESS_KEY_ID,
          secretAccessKey: env.S3_SECRET_ACCESS_KEY,
        })
      : createDiskStorage(photoFolderIn(given));
  },
  channels: channelGatewaysFrom,
};

/** Throws a StartError that names every missing or weak setting. */
export function readConfiguration(env: NodeJS.ProcessEnv): Configuration {
  const { server, ...gateways } = readEnvironment(env, {
    server: readServer,
    ...gatewayReaders,
  });
  return { ...server, gateways };
}
