import type { Feature } from '../feature';
import { assetRoutes, type Assets } from './assets';

export { loadAssets, type Assets } from './assets';

export function webFeatures(assets: Assets): Feature[] {
  return [{ routes: app => assetRoutes(app, assets) }];
}
