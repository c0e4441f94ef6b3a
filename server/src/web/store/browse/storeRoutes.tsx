import { searchQuerySchema, type Shop, type ShopItem } from '@rumfa/contract';
import type { Context } from '../../../context';
import { listShopItems } from '../../../features/catalogue';
import type { Routes } from '../../../http/app';
import { cartStepSchema, withLine } from '../cart/cartLines';
import { previewImage, type Preview } from '../LinkPreview';
import {
  quoteVisit,
  saveCart,
  shopParams,
  shopPath,
  startVisit,
} from '../visit';
import { StorePage } from './StorePage';

function storePreview(ctx: Context, shop: Shop, items: ShopItem[]): Preview {
  return {
    title: shop.name,
    description: `Order from ${shop.name} in ${shop.city}. Pay by card or bank transfer on Rumfa.`,
    url: shop.url,
    image: previewImage(ctx, [
      shop.logoUrl,
      ...items.map(item => item.photos[0]),
    ]),
  };
}

export function storeRoutes(app: Routes, ctx: Context): void {
  const options = {
    schema: { params: shopParams, querystring: searchQuerySchema.loose() },
  };

  app.get('/s/:handle', options, async ({ params, query }, reply) => {
    const [visit, items] = await Promise.all([
      startVisit(ctx, reply, params.handle),
      listShopItems(ctx, params.handle, query),
    ]);
    if (visit.shop.handle !== params.handle) {
      return reply.redirect(shopPath(visit, '', { q: query.q }));
    }
    return reply.page(
      <StorePage
        visit={visit}
        items={items}
        search={query}
        quote={await quoteVisit(ctx, visit)}
        preview={storePreview(ctx, visit.shop, items.data)}
      />,
    );
  });

  app.post(
    '/s/:handle',
    { schema: { ...options.schema, body: cartStepSchema } },
    async ({ params, query, body }, reply) => {
      const visit = await startVisit(ctx, reply, params.handle);
      const saved = saveCart(ctx, reply, visit, withLine(visit.cart, body));
      const here = shopPath(saved, '', { q: query.q, cursor: query.cursor });
      return reply.redirect(`${here}#i-${body.itemId}`, 303);
    },
  );
}
