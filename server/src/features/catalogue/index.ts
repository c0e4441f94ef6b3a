import type { Feature } from '../../feature';
import { forgetOldEdits } from './once';
import { addEditingRoutes, addReadingRoutes, addShopRoutes } from './routes';

export { catalogueVersion } from './changeFeed';
export { findItems, lockItems, type ItemRecord } from './records';
export { requireRoom } from './room';
export { catalogueChanged, saveItems, type ItemDraft } from './saving';
export { listItems } from './sellerItems';
export { getShopItem, listActiveItems, listShopItems } from './shop';
export { moveStock, type StockMove } from './stock';

export const catalogueFeature: Feature = {
  routes: addShopRoutes,
  sellerRoutes(app, ctx) {
    addReadingRoutes(app, ctx);
    addEditingRoutes(app, ctx);
  },
  sweeps: [{ name: 'old item edits', everySeconds: 3600, run: forgetOldEdits }],
};
