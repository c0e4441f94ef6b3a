import type { Feature } from '../../feature';
import { accountRoutes, signInRoutes } from './accountRoutes';
import { bankRoutes, storeRoutes } from './routes';

export { listBanks, resolveAccountName } from './banks';
export { standingOf, storeIdByHandle } from './handles';
export {
  announceChange,
  assistantSwitched,
  payoutAccountChanged,
  storeChanged,
} from './jobs';
export { getStore, getStorefront, getStorefrontById } from './reading';

export const storesFeature: Feature = {
  routes: signInRoutes,
  sellerRoutes(app, ctx) {
    accountRoutes(app, ctx);
    bankRoutes(app, ctx);
    storeRoutes(app, ctx);
  },
};
