import type { Feature } from '../feature';
import { assetRoutes, type Assets } from './assets';
import { brandImageRoutes } from './brandImages';
import { servePages } from './pages';
import { buyerRoutes } from './store/routes';

export { loadAssets, type Assets } from './assets';

export function webFeatures(assets: Assets): Feature[] {
  const store: Feature = {
    async routes(app, ctx) {
      await servePages(app, ctx, assets);
      assetRoutes(app, assets);
      brandImageRoutes(app);
      await buyerRoutes(app, ctx);
    },
  };
  return [store];
}
