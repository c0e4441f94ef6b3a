import type {
  BuyerDetails,
  Cart,
  PayLinkOffer,
  PlacedOrder,
} from '@rumfa/contract';
import type { Context } from '../../context';
import { conflict, notFound } from '../../http/refusal';
import {
  orderBasket,
  quoteBasket,
  shopOf,
  type Basket,
  type Caller,
} from '../checkout';
import { getStorefrontById } from '../stores';
import type { PayLinkRow } from './making';

const closedBecause = {
  paid: 'This link has already been paid',
  withdrawn: 'The seller has withdrawn this link',
};

function findLink(ctx: Context, token: string): Promise<PayLinkRow> {
  return ctx.db
    .selectFrom('payLinks')
    .selectAll()
    .where('token', '=', token)
    .executeTakeFirstOrThrow(() => notFound('pay link'));
}

async function basketOf(
  ctx: Context,
  link: PayLinkRow,
  delivery: Cart['delivery'],
): Promise<Basket> {
  const { lines, status } = link;
  return {
    store: await getStorefrontById(ctx, link.storeId),
    offer: {
      payLinkId: link.id,
      itemIds: lines.flatMap(line => line.itemId ?? []),
      read: () => ({ lines, protected: link.protected, changes: [] }),
      refusal:
        status === 'open'
          ? undefined
          : conflict('link_closed', closedBecause[status]),
    },
    delivery,
  };
}

export async function getPayLinkOffer(
  ctx: Context,
  token: string,
  delivery?: Cart['delivery'],
): Promise<PayLinkOffer> {
  const link = await findLink(ctx, token);
  const basket = await basketOf(ctx, link, delivery);
  return {
    status: link.status,
    shop: shopOf(ctx, basket.store),
    quote: await quoteBasket(ctx, basket),
  };
}

/** Several buyers may reach payment; the first to pay wins, and the rest are refunded. */
export async function orderFromPayLink(
  ctx: Context,
  token: string,
  details: BuyerDetails,
  caller: Caller,
): Promise<PlacedOrder> {
  const basket = await basketOf(
    ctx,
    await findLink(ctx, token),
    details.delivery,
  );
  return orderBasket(ctx, basket, details, caller);
}
