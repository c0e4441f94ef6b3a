import type { FastifyInstance } from 'fastify';
import type { Clock } from '../../../server/src/context';
import type { ChannelGateways } from '../../../server/src/gateways/channels';
import { createGoogleGateway } from '../../../server/src/gateways/channels/google';
import { createMetaGateway } from '../../../server/src/gateways/channels/meta';
import type { OpenTable } from '../tables';
import { channelControls } from './controls';
import { startGoogleStandIn, type GoogleStandIn } from './google';
import { keepFields } from './keeping';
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
  openTable: OpenTable;
  pagesUrl?: string;
  timeoutMs?: number;
}): Promise<ChannelStandIns> {
  const { clock, openTable, pagesUrl, timeoutMs } = options;
  const meta = await startMetaStandIn(clock, pagesUrl);
  const google = await startGoogleStandIn(clock, pagesUrl);
  const keepers = [
    keepFields(openTable('meta'), meta.state, [
      'tokens',
      'businesses',
      'catalogs',
      'batches',
    ]),
    keepFields(openTable('google'), google.state, [
      'refreshTokens',
      'locations',
    ]),
  ];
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
      keepers.forEach(keeper => keeper.stop());
      await Promise.all([meta.close(), google.close()]);
    },
  };
}
