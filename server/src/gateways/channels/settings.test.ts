import { expect, test } from 'vitest';
import { channelSettingsFrom } from './settings';

test('a channel with no settings is not configured', () => {
  expect(channelSettingsFrom({})).toEqual({ meta: null, google: null });
});

test('each channel is configured by itself', () => {
  expect(
    channelSettingsFrom({ META_APP_ID: '12', META_APP_SECRET: 's' }),
  ).toMatchObject({
    meta: { appId: '12', appSecret: 's', version: 'v25.0' },
    google: null,
  });
});

test.each([
  [{ META_APP_ID: '12' }, 'META_APP_SECRET'],
  [
    { META_APP_ID: '12', META_APP_SECRET: 's', META_API_VERSION: '25' },
    'META_API_VERSION',
  ],
  [{ GOOGLE_CLIENT_SECRET: 's' }, 'GOOGLE_CLIENT_ID'],
])('%o is refused, naming %s', (env, name) => {
  expect(() => channelSettingsFrom(env)).toThrow(name);
});
