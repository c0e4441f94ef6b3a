import { buyerDetailsSchema, formatNaira } from '@rumfa/contract';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../../context';
import { getPayLinkOffer, orderFromPayLink } from '../../../features/payLinks';
import type { Routes } from '../../../http/app';
import { links } from '../../../links';
import { blankForm, refusedForm, typedIn, type Form } from '../../forms';
import { findOpenOrder, remember } from '../cookies';
import { previewImage } from '../LinkPreview';
import { byToken } from '../paths';
import { PayLinkPage } from './PayLinkPage';
import { placedPath, senderOf, typedDetails } from './placing';

async function showPayLink(
  ctx: Context,
  reply: FastifyReply,
  token: string,
  form: Form,
): Promise<FastifyReply> {
  const [offer, openOrder] = await Promise.all([
    getPayLinkOffer(ctx, token),
    findOpenOrder(ctx, reply.request),
  ]);
  const { shop, quote } = offer;
  const preview = {
    title: `Pay ${shop.name}`,
    description: `${formatNaira(quote.totalKobo)}, ${
      quote.protected ? 'protected by' : 'through'
    } Rumfa. Pay by card or bank transfer.`,
    url: links.payLink(ctx, token),
    image: previewImage(ctx, [quote.lines[0]?.photoUrl, shop.logoUrl]),
  };
  return reply
    .status(form.status)
    .page(
      <PayLinkPage
        {...offer}
        openOrder={openOrder}
        preview={preview}
        form={form}
        now={ctx.clock.now()}
        here={`/p/${token}`}
      />,
    );
}

export function payLinkRoutes(app: Routes, ctx: Context): void {
  app.get('/p/:token', byToken, ({ params }, reply) =>
    showPayLink(ctx, reply, params.token, blankForm),
  );

  app.post('/p/:token', byToken, async (request, reply) => {
    const { token } = request.params;
    const typed = typedIn(request.body);
    try {
      const details = buyerDetailsSchema.parse(typedDetails(request, typed));
      const placed = await orderFromPayLink(
        ctx,
        token,
        details,
        senderOf(ctx, request, typed),
      );
      remember(ctx, reply, 'order', placed.buyerToken, `/p/${token}`);
      return reply.redirect(placedPath(ctx, placed), 303);
    } catch (error) {
      return showPayLink(ctx, reply, token, refusedForm(typed, error));
    }
  });
}
