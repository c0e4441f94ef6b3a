import type { Feature } from '../feature';
import type { Routes } from '../http/app';
import { deskRoutes } from './admin/routes';
import { assetRoutes, type Assets } from './assets';
import { brandImageRoutes } from './brandImages';
import { channelReturnRoute } from './channelReturn';
import { servePages } from './pages';
import { buyerRoutes } from './store/routes';

export { loadAssets, type Assets } from './assets';

export function webFeatures(assets: Assets): Feature[] {
  const store: Feature = {
    async routes(app, ctx) {
      await servePages(app, ctx, assets);
      assetRoutes(app, assets);
      brandImageRoutes(app);
      channelReturnRoute(app, ctx);
      await buyerRoutes(app, ctx);
    },
  };
  const desk: Feature = {
    async routes(app, ctx) {
      await servePages(app, ctx, assets);
      await app.register((scope: Routes) => deskRoutes(scope, ctx));
    },
  };
  return [store, desk];
}
