import { homedir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import {
  httpUrlSetting,
  httpsUrlSetting,
  optionalGroup,
  requiredSetting,
  secretSetting,
  textSetting,
  urlSetting,
  type Variables,
} from '../settingKinds';
import type { Gateways } from '.';
import { createBtcPay } from './btcpay';
import { channelGatewaysFrom } from './channels';
import { createDiskStorage } from './diskStorage';
import { createPaystack } from './paystack';
import { createS3Storage } from './s3Storage';
import { createSmppSender } from './smpp';
import { createSmtpSender } from './smtp';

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
  SMTP_URL: urlSetting(
    /^smtps?$/,
    'smtps://user:password@host, with the password percent-encoded',
  ),
  MAIL_FROM: textSetting(
    /^([^<>]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/,
    'must be a sender like Rumfa <orders@example.com>',
  ),
});

const smppGroup = optionalGroup({
  SMPP_URL: urlSetting(/^s?smpp$/, 'ssmpp://host:3550'),
  SMPP_SYSTEM_ID: requiredSetting,
  SMPP_PASSWORD: requiredSetting,
  SMPP_SYSTEM_TYPE: z.string().optional(),
  SMPP_SENDER_ID: textSetting(
    /^[\w .-]{1,11}$/,
    'must be at most 11 plain letters or digits',
  ),
});

const btcPayGroup = optionalGroup({
  BTCPAY_URL: httpsUrlSetting,
  BTCPAY_STORE_ID: requiredSetting,
  BTCPAY_API_KEY: requiredSetting,
  BTCPAY_WEBHOOK_SECRET: secretSetting(20),
});

const s3Group = optionalGroup({
  S3_ENDPOINT: httpUrlSetting,
  S3_BUCKET: textSetting(/^[a-z\d][a-z\d.-]{2,62}$/, 'is not a bucket name'),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: requiredSetting,
  S3_SECRET_ACCESS_KEY: requiredSetting,
});

/** The default is outside the release, so that an upgrade loses nothing. */
export function photoFolderIn(given: Variables): string {
  return given.PHOTO_FOLDER ?? join(homedir(), 'rumfa-photos');
}

export const gatewayReaders: {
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
