import {
  FIRST_ATTEMPT_MS,
  paymentMethodSchema,
  purchaseWords,
} from '@rumfa/contract';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../../context';
import {
  confirmReceipt,
  dropPurchase,
  getPurchase,
  payAgain,
} from '../../../features/orders';
import type { Routes } from '../../../http/app';
import { unavailable } from '../../../http/refusal';
import {
  blankForm,
  refusedForm,
  typedIn,
  type ByField,
  type Form,
} from '../../forms';
import { provenCheckoutUrl } from '../checkout/placing';
import { byToken } from '../paths';
import { ConfirmPage } from './ConfirmPage';
import { OrderPage } from './OrderPage';
import { PlacedPage } from './PlacedPage';
import { ReceiptPage } from './ReceiptPage';

const BUYER_PAGE = /^\/[sp]\/[\w/?=&-]+$/;

const unreached = unavailable(purchaseWords.paymentPageUnreached);

async function showOrder(
  ctx: Context,
  reply: FastifyReply,
  token: string,
  form: Form,
): Promise<FastifyReply> {
  const purchase = await getPurchase(ctx, token);
  return reply
    .status(form.status)
    .page(<OrderPage token={token} purchase={purchase} form={form} />);
}

/** Goes where `act` says, or back to the order with the reason it was refused. */
async function actOnOrder(
  ctx: Context,
  reply: FastifyReply,
  token: string,
  act: (typed: ByField) => Promise<string>,
): Promise<FastifyReply> {
  const typed = typedIn(reply.request.body);
  try {
    return reply.redirect(await act(typed), 303);
  } catch (error) {
    return showOrder(ctx, reply, token, refusedForm(typed, error));
  }
}

function pageRoutes(app: Routes, ctx: Context): void {
  app.get('/o/:token', byToken, ({ params: { token } }, reply) =>
    showOrder(ctx, reply, token, blankForm),
  );

  app.get(
    '/o/:token/placed',
    byToken,
    async ({ params: { token }, query }, reply) => {
      const purchase = await getPurchase(ctx, token);
      const age = ctx.clock.now().getTime() - Date.parse(purchase.createdAt);
      if (!purchase.actions.includes('pay') || age > FIRST_ATTEMPT_MS) {
        return reply.redirect(`/o/${token}`);
      }
      const checkoutUrl = provenCheckoutUrl(ctx, token, typedIn(query));
      return reply.page(
        checkoutUrl ? (
          <PlacedPage
            token={token}
            purchase={purchase}
            checkoutUrl={checkoutUrl}
          />
        ) : (
          <OrderPage
            token={token}
            purchase={purchase}
            form={refusedForm({}, unreached)}
          />
        ),
      );
    },
  );

  app.get(
    '/o/:token/confirm',
    byToken,
    async ({ params: { token } }, reply) => {
      const purchase = await getPurchase(ctx, token);
      return purchase.actions.includes('confirm')
        ? reply.page(<ConfirmPage token={token} purchase={purchase} />)
        : reply.redirect(`/o/${token}`);
    },
  );

  app.get(
    '/o/:token/receipt',
    byToken,
    async ({ params: { token } }, reply) => {
      const purchase = await getPurchase(ctx, token);
      const { paidAt } = purchase;
      return paidAt
        ? reply.page(
            <ReceiptPage token={token} purchase={purchase} paidAt={paidAt} />,
          )
        : reply.redirect(`/o/${token}`);
    },
  );
}

function actionRoutes(app: Routes, ctx: Context): void {
  app.post('/o/:token', byToken, ({ params: { token } }, reply) =>
    actOnOrder(ctx, reply, token, async ({ method }) => {
      const { checkoutUrl } = await payAgain(
        ctx,
        token,
        paymentMethodSchema.parse(method),
      );
      if (!checkoutUrl) {
        throw unreached;
      }
      return checkoutUrl;
    }),
  );

  app.post('/o/:token/drop', byToken, ({ params: { token } }, reply) =>
    actOnOrder(ctx, reply, token, async ({ back = '' }) => {
      await dropPurchase(ctx, token);
      return BUYER_PAGE.test(back) ? back : `/o/${token}`;
    }),
  );

  app.post('/o/:token/confirm', byToken, ({ params: { token } }, reply) =>
    actOnOrder(ctx, reply, token, async () => {
      await confirmReceipt(ctx, token);
      return `/o/${token}`;
    }),
  );
}

export function orderRoutes(app: Routes, ctx: Context): void {
  pageRoutes(app, ctx);
  actionRoutes(app, ctx);
}
