import { optionalGroup, textSetting, type Variables } from '../../settingKinds';
import type { GoogleSettings } from './google';
import type { MetaSettings } from './meta';

const digits = textSetting(/^\d+$/, 'must be digits');
const word = textSetting(/^\S+$/, 'must have no spaces');

const metaGroup = optionalGroup({
  META_APP_ID: digits,
  META_APP_SECRET: word,
  META_LOGIN_CONFIG_ID: digits.optional(),
  META_API_VERSION: textSetting(/^v\d+\.\d$/, 'must look like v25.0').default(
    'v25.0',
  ),
});

const googleGroup = optionalGroup({
  GOOGLE_CLIENT_ID: word,
  GOOGLE_CLIENT_SECRET: word,
});

export function channelSettingsFrom(given: Variables): {
  meta: MetaSettings | null;
  google: GoogleSettings | null;
} {
  const meta = metaGroup(given);
  const google = googleGroup(given);
  return {
    meta: meta && {
      appId: meta.META_APP_ID,
      appSecret: meta.META_APP_SECRET,
      loginConfigId: meta.META_LOGIN_CONFIG_ID,
      version: meta.META_API_VERSION,
      dialogOrigin: 'https://www.facebook.com',
      graphOrigin: 'https://graph.facebook.com',
    },
    google: google && {
      clientId: google.GOOGLE_CLIENT_ID,
      clientSecret: google.GOOGLE_CLIENT_SECRET,
      urls: {
        consent: 'https://accounts.google.com/o/oauth2/v2/auth',
        oauth: 'https://oauth2.googleapis.com',
        accounts: 'https://mybusinessaccountmanagement.googleapis.com/v1',
        information: 'https://mybusinessbusinessinformation.googleapis.com/v1',
        verifications: 'https://mybusinessverifications.googleapis.com/v1',
      },
    },
  };
}
