import { codeProofSchema, codeRequestSchema } from '@rumfa/contract';
import type { Context } from '../../../context';
import { findPurchases, requestOrderCode } from '../../../features/orders';
import type { Routes } from '../../../http/app';
import { blankForm, refusedForm, typedIn } from '../../forms';
import { CodePage, ContactPage, FoundPage } from './FindPages';

export function findRoutes(app: Routes, ctx: Context): void {
  const canText = ctx.gateways.sms !== null;
  const isByEmail = (query: unknown): boolean =>
    !canText || typedIn(query).by === 'email';

  app.get('/find', ({ query }, reply) =>
    reply.page(
      <ContactPage
        form={blankForm}
        byEmail={isByEmail(query)}
        canText={canText}
      />,
    ),
  );

  app.post('/find', async ({ query, body, ip }, reply) => {
    const byEmail = isByEmail(query);
    const { phone = '', email = '', again } = typedIn(body);
    const typed = byEmail ? { email } : { phone };
    try {
      await requestOrderCode(ctx, codeRequestSchema.parse(typed), ip);
      return reply.page(<CodePage form={{ ...blankForm, typed }} />);
    } catch (error) {
      const form = refusedForm(typed, error);
      return reply
        .status(form.status)
        .page(
          again ? (
            <CodePage form={form} />
          ) : (
            <ContactPage form={form} byEmail={byEmail} canText={canText} />
          ),
        );
    }
  });

  app.get('/find/orders', (_request, reply) => reply.redirect('/find'));

  app.post('/find/orders', async ({ body }, reply) => {
    const typed = typedIn(body);
    try {
      const orders = await findPurchases(ctx, codeProofSchema.parse(typed));
      // The code is spent, so Back from an order must find this list in history.
      reply.header('cache-control', 'private, no-cache');
      return reply.page(<FoundPage orders={orders} />);
    } catch (error) {
      const form = refusedForm(typed, error);
      return reply.status(form.status).page(<CodePage form={form} />);
    }
  });
}
