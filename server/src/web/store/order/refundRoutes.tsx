import { bankAccountSchema } from '@rumfa/contract';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../../context';
import { getPurchase, giveRefundAccount } from '../../../features/orders';
import { listBanks } from '../../../features/stores';
import type { Routes } from '../../../http/app';
import { blankForm, refusedForm, typedIn, type Form } from '../../forms';
import { byToken } from '../paths';
import { RefundAccountPage } from './RefundAccountPage';

async function askForAccount(
  ctx: Context,
  reply: FastifyReply,
  token: string,
  form: Form,
): Promise<FastifyReply> {
  const purchase = await getPurchase(ctx, token);
  if (!purchase.actions.includes('giveRefundAccount')) {
    return reply.redirect(`/o/${token}`, 303);
  }
  const banks = await listBanks(ctx);
  return reply
    .status(form.status)
    .page(
      <RefundAccountPage
        token={token}
        purchase={purchase}
        banks={banks}
        form={form}
      />,
    );
}

export function refundRoutes(app: Routes, ctx: Context): void {
  app.get('/o/:token/refund', byToken, ({ params: { token } }, reply) =>
    askForAccount(ctx, reply, token, blankForm),
  );

  app.post(
    '/o/:token/refund',
    byToken,
    async ({ params: { token }, body }, reply) => {
      const typed = typedIn(body);
      try {
        await giveRefundAccount(ctx, token, bankAccountSchema.parse(typed));
        return reply.redirect(`/o/${token}`, 303);
      } catch (error) {
        return askForAccount(ctx, reply, token, refusedForm(typed, error));
      }
    },
  );
}
