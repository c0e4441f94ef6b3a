import { handleJob } from '../../db/jobs';
import type { Feature } from '../../feature';
import { catalogueChanged } from '../catalogue';
import { storeChanged } from '../stores';
import { channelSweep } from './links/sweep';
import { wakeLinks } from './links/waking';
import { addPublicRoutes } from './publicRoutes';
import { addActionRoutes, addLinkRoutes } from './sellerRoutes';

export { receiveConsent } from './links/consent';
export { eraseChannels } from './links/linking';
export { isStillListed } from './listings';

export const channelsFeature: Feature = {
  routes: addPublicRoutes,
  sellerRoutes(app, ctx) {
    addLinkRoutes(app, ctx);
    addActionRoutes(app, ctx);
  },
  // Jobs only mark a link as due. Slow calls would fill the worker's few slots.
  jobs: [catalogueChanged, storeChanged].map(job =>
    handleJob(job, (ctx, { storeId }) => wakeLinks(ctx, storeId)),
  ),
  sweeps: [channelSweep('meta'), channelSweep('google')],
};
