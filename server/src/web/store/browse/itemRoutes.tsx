import {
  cartLineSchema,
  findLine,
  idSchema,
  priceLabel,
  shopWords,
  type CartLine,
  type Shop,
  type ShopItem,
} from '@rumfa/contract';
import type { FastifyReply } from 'fastify';
import type { z } from 'zod';
import type { Context } from '../../../context';
import { getShopItem } from '../../../features/catalogue';
import { quoteCart } from '../../../features/checkout';
import { recordView } from '../../../features/insights';
import type { Routes } from '../../../http/app';
import { conflict, invalid } from '../../../http/refusal';
import { links } from '../../../links';
import { blankForm, refusedForm, typedIn, type ByField } from '../../forms';
import { packLines, withLine } from '../cart/cartLines';
import { previewImage, type Preview } from '../LinkPreview';
import { readPricedChoice } from '../pricedChoice';
import {
  saveCart,
  shopParams,
  shopPath,
  startVisit,
  type Visit,
} from '../visit';
import { ItemPage } from './ItemPage';

const itemParams = shopParams.extend({ itemId: idSchema });

function itemPreview(ctx: Context, shop: Shop, item: ShopItem): Preview {
  return {
    title: item.name,
    description: `${priceLabel(item)} at ${shop.name}, ${
      shop.city
    }. Order it on Rumfa.`,
    url: links.item(ctx, shop.handle, item.id),
    image: previewImage(ctx, [item.photos[0], shop.logoUrl]),
  };
}

async function openItem(
  ctx: Context,
  reply: FastifyReply,
  { handle, itemId }: z.output<typeof itemParams>,
): Promise<{ visit: Visit; item: ShopItem; preview: Preview }> {
  const [visit, item] = await Promise.all([
    startVisit(ctx, reply, handle),
    getShopItem(ctx, handle, itemId),
  ]);
  return { visit, item, preview: itemPreview(ctx, visit.shop, item) };
}

function chosenLine(item: ShopItem, typed: ByField): CartLine {
  const option = readPricedChoice(typed.option);
  const optionId = item.options.find(({ id }) => id === option.id)?.id;
  if (item.options.length > 0 && !optionId) {
    throw invalid(shopWords.chooseOption, 'option');
  }
  return cartLineSchema.parse({
    itemId: item.id,
    optionId,
    qty: Number(typed.qty),
    note: typed.note,
    unitKoboSeen: option.kobo,
  });
}

function addedTo(cart: CartLine[], line: CartLine): CartLine[] {
  const qty = line.qty + (findLine(cart, line)?.qty ?? 0);
  return withLine(cart, cartLineSchema.parse({ ...line, qty }));
}

async function requireStock(
  ctx: Context,
  shop: Shop,
  cart: CartLine[],
  { itemId, optionId }: CartLine,
): Promise<void> {
  const { lines } = await quoteCart(ctx, shop.handle, { lines: cart });
  const short = lines.find(
    line =>
      line.problem &&
      line.itemId === itemId &&
      line.optionId === (optionId ?? null),
  );
  if (short?.problem) {
    throw conflict('out_of_stock', short.problem, 'qty');
  }
}

export function itemRoutes(app: Routes, ctx: Context): void {
  const options = { schema: { params: itemParams } };

  app.get('/s/:handle/i/:itemId', options, async (request, reply) => {
    const opened = await openItem(ctx, reply, request.params);
    recordView(ctx, {
      storeId: opened.visit.shop.id,
      itemId: opened.item.id,
      viewerKey: opened.visit.viewerKey,
      userAgent: request.headers['user-agent'],
    });
    return reply.page(<ItemPage {...opened} form={blankForm} />);
  });

  app.post('/s/:handle/i/:itemId', options, async (request, reply) => {
    const opened = await openItem(ctx, reply, request.params);
    const { visit, item } = opened;
    const typed = typedIn(request.body);
    try {
      const line = chosenLine(item, typed);
      const lines = typed.buyNow ? [line] : addedTo(visit.cart, line);
      await requireStock(ctx, visit.shop, lines, line);
      const next = typed.buyNow
        ? shopPath(visit, '/checkout', { buy: packLines(lines) })
        : shopPath(saveCart(ctx, reply, visit, lines), '/cart');
      return reply.redirect(next, 303);
    } catch (error) {
      const form = refusedForm(typed, error);
      return reply
        .status(form.status)
        .page(<ItemPage {...opened} form={form} />);
    }
  });
}
