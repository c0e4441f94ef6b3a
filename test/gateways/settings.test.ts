import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { readConfiguration } from '../../server/src/settings';
import { leastSettings as least } from './leastSettings';

function complaint(env: object) {
  try {
    readConfiguration({ ...env });
    return '';
  } catch (error: any) {
    return error.message;
  }
}

const namesIn = (message: string) => message.match(/(?<=^ {2})\w+/gm) ?? [];

test('the example file, left blank, has every required setting named at once', () => {
  const example = parseEnv(readFileSync('.env.example', 'utf8'));
  expect(namesIn(complaint(example))).toEqual(Object.keys(least));
  expect(complaint({ ...example, ...least })).toBe('');
});

test('services that are not configured are not offered', () => {
  expect(readConfiguration(least)).toMatchObject({
    address: { host: '127.0.0.1', port: 3000 },
    settings: { feeBasisPoints: 400, proxyHops: 0 },
    gateways: {
      sms: null,
      crypto: null,
      channels: { meta: null, google: null },
    },
  });
});

test('values are read as people write them', () => {
  const { settings } = readConfiguration({
    ...least,
    PUBLIC_URL: ' https://Shop.example.com/ ',
    REVIEWER_EMAILS: 'One@example.com, two@example.com,',
    PLATFORM_FEE_PERCENT: '1.15%',
  });
  expect(settings).toMatchObject({
    publicUrl: 'https://shop.example.com',
    reviewerEmails: ['one@example.com', 'two@example.com'],
    feeBasisPoints: 115,
  });
});

test('a database may be reached by its Unix socket', () => {
  const DATABASE_URL = 'postgres://rumfa@/rumfa?host=/run/postgresql';
  expect(complaint({ ...least, DATABASE_URL })).toBe('');
});

test('a fee of 0 is not the default fee', () => {
  const { settings } = readConfiguration({
    ...least,
    PLATFORM_FEE_PERCENT: '0',
  });
  expect(settings.feeBasisPoints).toBe(0);
});

test.each([
  ['SERVER_SECRET', 'hunter2'],
  ['SERVER_SECRET', 'ab'.repeat(30)],
  ['PUBLIC_URL', 'http://shop.example.com'],
  ['PUBLIC_URL', 'shop.example.com'],
  ['PUBLIC_URL', 'https://example.com/shop'],
  ['PAYSTACK_SECRET_KEY', `pk_test_${'0'.repeat(40)}`],
  ['PAYSTACK_BASE_URL', 'http://paystack.example.com'],
  ['PLATFORM_FEE_PERCENT', '150'],
  ['PLATFORM_FEE_PERCENT', '2,5'],
  ['PLATFORM_FEE_PERCENT', '-1'],
  ['PLATFORM_FEE_PERCENT', '1.234'],
  ['BUYER_EMAIL_DOMAIN', 'rumfa.local'],
  ['REVIEWER_EMAILS', 'desk@example.com, nobody'],
  ['SMTP_URL', 'mail.example.com'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'postgres://rumfa:se/cr#et@db.example.com/rumfa'],
  ['PHOTO_FOLDER', '~/photos'],
])('%s=%s is refused by name, without repeating the value', (name, value) => {
  const message = complaint({ ...least, [name]: value });
  expect(namesIn(message)).toEqual([name]);
  expect(message).not.toContain(value);
});

test.each(
  [
    {
      SMPP_URL: 'ssmpp://sms.example.com',
      SMPP_SYSTEM_ID: 'rumfa',
      SMPP_PASSWORD: 'secret',
      SMPP_SENDER_ID: 'Rumfa',
    },
    {
      BTCPAY_URL: 'https://pay.example.com',
      BTCPAY_STORE_ID: 'store',
      BTCPAY_API_KEY: 'key',
      BTCPAY_WEBHOOK_SECRET: least.SERVER_SECRET,
    },
    {
      S3_ENDPOINT: 'http://s3.example.com:8333',
      S3_BUCKET: 'photos',
      S3_ACCESS_KEY_ID: 'key',
      S3_SECRET_ACCESS_KEY: 'secret',
    },
  ].map(group => [Object.keys(group)[0], group] as const),
)('the group of %s is all or nothing', (_first, group) => {
  expect(complaint({ ...least, ...group })).toBe('');
  for (const name of Object.keys(group)) {
    expect(namesIn(complaint({ ...least, ...group, [name]: '' }))).toEqual([
      name,
    ]);
  }
});
