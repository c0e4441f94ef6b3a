import { checkoutSchema } from '@rumfa/contract';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../../context';
import { placeOrder } from '../../../features/checkout';
import type { Routes } from '../../../http/app';
import { blankForm, refusedForm, typedIn, type Form } from '../../forms';
import { unpackLines } from '../cart/cartLines';
import { remember } from '../cookies';
import {
  quoteVisit,
  saveCart,
  shopParams,
  startVisit,
  type Visit,
} from '../visit';
import { CheckoutPage } from './CheckoutPage';
import { placedPath, senderOf, typedDetails } from './placing';

async function showCheckout(
  ctx: Context,
  reply: FastifyReply,
  visit: Visit,
  form: Form,
): Promise<FastifyReply> {
  const { buy } = typedIn(reply.request.query);
  const cart = buy ? unpackLines(buy) : visit.cart;
  const quote = await quoteVisit(ctx, { ...visit, cart });
  return reply
    .status(form.status)
    .page(
      <CheckoutPage
        visit={visit}
        buy={buy}
        quote={quote}
        form={form}
        now={ctx.clock.now()}
      />,
    );
}

export function checkoutRoutes(app: Routes, ctx: Context): void {
  const options = { schema: { params: shopParams } };

  app.get('/s/:handle/checkout', options, async ({ params }, reply) => {
    const visit = await startVisit(ctx, reply, params.handle);
    return showCheckout(ctx, reply, visit, blankForm);
  });

  app.post('/s/:handle/checkout', options, async (request, reply) => {
    const visit = await startVisit(ctx, reply, request.params.handle);
    const { handle } = visit.shop;
    const typed = typedIn(request.body);
    try {
      const checkout = checkoutSchema.parse({
        ...typedDetails(request, typed),
        lines: unpackLines(typed.lines),
      });
      const placed = await placeOrder(
        ctx,
        handle,
        checkout,
        senderOf(ctx, request, typed),
      );
      if (!typedIn(request.query).buy) {
        saveCart(ctx, reply, visit, []);
      }
      remember(ctx, reply, 'order', placed.buyerToken, `/s/${handle}`);
      return reply.redirect(placedPath(ctx, placed), 303);
    } catch (error) {
      return showCheckout(ctx, reply, visit, refusedForm(typed, error));
    }
  });
}
