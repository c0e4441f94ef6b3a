import type { Context } from '../../context';
import type { Routes } from '../../http/app';
import { notFound } from '../../http/refusal';
import { itemRoutes } from './browse/itemRoutes';
import { storeRoutes } from './browse/storeRoutes';
import { cartRoutes } from './cart/routes';
import { payLinkRoutes } from './checkout/payLinkRoutes';
import { checkoutRoutes } from './checkout/routes';
import { findRoutes } from './find/routes';
import { HelpPage } from './HelpPage';
import { LandingPage } from './LandingPage';
import { refundRoutes } from './order/refundRoutes';
import { reportRoutes } from './order/reportRoutes';
import { orderRoutes } from './order/routes';

export async function buyerRoutes(app: Routes, ctx: Context): Promise<void> {
  app.get('/', (_request, reply) => reply.page(<LandingPage ctx={ctx} />));
  app.get('/help', (_request, reply) =>
    reply.page(<HelpPage settings={ctx.settings} />),
  );
  storeRoutes(app, ctx);
  itemRoutes(app, ctx);
  cartRoutes(app, ctx);
  checkoutRoutes(app, ctx);
  payLinkRoutes(app, ctx);
  orderRoutes(app, ctx);
  refundRoutes(app, ctx);
  findRoutes(app, ctx);
  await app.register((scope: Routes) => reportRoutes(scope, ctx));

  // A person who mistypes an address gets a page; a program still gets JSON.
  app.get('/*', (request, reply) => {
    if (request.headers.accept?.includes('text/html')) {
      throw notFound('page');
    }
    return reply.callNotFound();
  });
}
