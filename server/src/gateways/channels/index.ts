import type { Variables } from '../../settingKinds';
import { createGoogleGateway } from './google';
import type { GoogleGateway } from './google/googleGateway';
import { createMetaGateway } from './meta';
import type { MetaGateway } from './meta/metaGateway';
import { channelSettingsFrom } from './settings';

export * from './channelSync';
export * from './google/googleGateway';
export * from './meta/metaGateway';

export interface ChannelGateways {
  meta: MetaGateway | null;
  google: GoogleGateway | null;
}

/** Throws a `ZodError` whose issues' paths name the variables at fault. */
export function channelGatewaysFrom(env: Variables): ChannelGateways {
  const { meta, google } = channelSettingsFrom(env);
  return {
    meta: meta && createMetaGateway(meta),
    google: google && createGoogleGateway(google),
  };
}
