import { z } from 'zod';
import type { GoogleSettings } from './google';
import type { MetaSettings } from './meta';

const needed = (channel: string): z.ZodString =>
  z.string(`must be set with the other ${channel} settings`);

const metaSchema = z
  .object({
    META_APP_ID: needed('Meta').regex(/^\d+$/, 'must be digits'),
    META_APP_SECRET: needed('Meta'),
    META_LOGIN_CONFIG_ID: z
      .string()
      .regex(/^\d+$/, 'must be digits')
      .optional(),
    META_API_VERSION: z
      .string()
      .regex(/^v\d+\.\d$/, 'must look like v25.0')
      .default('v25.0'),
  })
  .transform(
    (env): MetaSettings => ({
      appId: env.META_APP_ID,
      appSecret: env.META_APP_SECRET,
      loginConfigId: env.META_LOGIN_CONFIG_ID,
      version: env.META_API_VERSION,
      dialogOrigin: 'https://www.facebook.com',
      graphOrigin: 'https://graph.facebook.com',
    }),
  );

const googleSchema = z
  .object({
    GOOGLE_CLIENT_ID: needed('Google'),
    GOOGLE_CLIENT_SECRET: needed('Google'),
  })
  .transform(
    (env): GoogleSettings => ({
      clientId: env.GOOGLE_CLIENT_ID,
      clientSecret: env.GOOGLE_CLIENT_SECRET,
      urls: {
        consent: 'https://accounts.google.com/o/oauth2/v2/auth',
        oauth: 'https://oauth2.googleapis.com',
        accounts: 'https://mybusinessaccountmanagement.googleapis.com/v1',
        information: 'https://mybusinessbusinessinformation.googleapis.com/v1',
        verifications: 'https://mybusinessverifications.googleapis.com/v1',
      },
    }),
  );

/** Null when none of the channel's variables is set. A blank one is not set. */
function allOrNothing<Settings>(
  schema: z.ZodType<Settings> & { in: z.ZodObject },
  env: NodeJS.ProcessEnv,
): Settings | null {
  const given = Object.keys(schema.in.shape)
    .map(name => [name, env[name]?.trim()])
    .filter(([, value]) => value);
  return given.length > 0 ? schema.parse(Object.fromEntries(given)) : null;
}

export function channelSettingsFrom(env: NodeJS.ProcessEnv): {
  meta: MetaSettings | null;
  google: GoogleSettings | null;
} {
  return {
    meta: allOrNothing(metaSchema, env),
    google: allOrNothing(googleSchema, env),
  };
}
