import type { FastifyInstance } from 'fastify';
import type { Clock } from '../../../server/src/context';
import type { ChannelGateways } from '../../../server/src/gateways/channels';
import { createGoogleGateway } from '../../../server/src/gateways/channels/google';
import { createMetaGateway } from '../../../server/src/gateways/channels/meta';
import { channelControls } from './controls';
import { startGoogleStandIn, type GoogleStandIn } from './google';
import { startMetaStandIn, type MetaStandIn } from './meta';

export { returnToBrowserApp } from './browserReturn';

interface ChannelStandIns {
  meta: MetaStandIn;
  google: GoogleStandIn;
  /** The real adapters, pointed at the stand-ins. */
  gateways: ChannelGateways;
  routes(scope: FastifyInstance): Promise<void>;
  close(): Promise<void>;
}

export async function startChannelStandIns(options: {
  clock: Clock;
  pagesUrl?: string;
  timeoutMs?: number;
}): Promise<ChannelStandIns> {
  const { clock, pagesUrl, timeoutMs } = options;
  const meta = await startMetaStandIn(clock, pagesUrl);
  const google = await startGoogleStandIn(clock, pagesUrl);
  return {
    meta,
    google,
    gateways: {
      meta: createMetaGateway({ ...meta.settings, timeoutMs }),
      google: createGoogleGateway({ ...google.settings, timeoutMs }),
    },
    async routes(scope) {
      await scope.register(meta.pages);
      await scope.register(google.pages);
      await scope.register(channelControls({ meta, google }));
    },
    async close() {
      await Promise.all([meta.close(), google.close()]);
    },
  };
}
