import type { Feature } from '../../feature';
import { offerRoutes, payLinkRoutes } from './routes';

export { getPayLinkOffer, orderFromPayLink } from './offers';

export const payLinksFeature: Feature = {
  routes: offerRoutes,
  sellerRoutes: payLinkRoutes,
};
