import { sweepDue } from '../../db/leases';
import type { Feature } from '../../feature';
import { MAX_JSON_BYTES, bytesOf, takeRawBodies } from '../../http/bodies';
import { Refusal } from '../../http/refusal';
import { takeIn, workOff } from './inbox';
import { watchRefunds } from './refundWatch';

export { dismissStrayEvent } from './inbox';

function requireSigned<Event>(event: Event | null | undefined): Event {
  if (!event) {
    throw new Refusal(401, 'bad_signature', 'That signature is not valid');
  }
  return event;
}

export const webhooksFeature: Feature = {
  routes(app, ctx) {
    const { processor, crypto } = ctx.gateways;
    takeRawBodies(app, MAX_JSON_BYTES);

    app.post('/webhooks/paystack', async request => {
      const event = requireSigned(
        processor.readWebhook(
          bytesOf(request),
          request.headers,
          ctx.clock.now(),
        ),
      );
      if (event.kind === 'ignored') {
        request.log.info(`webhook ignored: ${event.reason}`);
      } else {
        await takeIn(ctx, event);
      }
      return {};
    });

    app.post('/webhooks/crypto', async request => {
      const { invoiceId } = requireSigned(
        crypto?.readWebhook(bytesOf(request), request.headers),
      );
      if (invoiceId) {
        await takeIn(ctx, { kind: 'invoice', invoiceId });
      }
      return {};
    });
  },
  sweeps: [
    {
      name: 'stored webhooks',
      everySeconds: 10,
      run: ctx => sweepDue(ctx, 'webhookEvents', workOff),
    },
    {
      name: 'refunds without a webhook',
      everySeconds: 30,
      run: ctx => sweepDue(ctx, 'refundWatch', watchRefunds),
    },
  ],
};
