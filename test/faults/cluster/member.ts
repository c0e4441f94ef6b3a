import { once } from 'node:events';
import { promisify } from 'node:util';
import { Outbox } from '../../../dev/standIns/outbox';
import { createPaystack } from '../../../server/src/gateways/paystack';
import { buildServer } from '../../../server/src/server';
import { readConfiguration } from '../../../server/src/settings';

const tellParent = promisify(process.send!.bind(process));
const [{ env, processor, aheadMs, smsHangs }] = await once(process, 'message');
process.on('disconnect', () => process.exit());

let offsetMs = aheadMs;
const clock = { now: () => new Date(Date.now() + offsetMs) };
const outbox = new Outbox(clock, new Map());
const { settings, gateways } = readConfiguration(env);

const { app, background } = await buildServer({
  clock,
  settings: {
    ...settings,
    rateLimits: { codesPerContact: settings.rateLimits.codesPerContact },
  },
  assets: new Map([['store-0.css', Buffer.alloc(0)]]),
  gateways: {
    ...gateways,
    processor: createPaystack(processor),
    mail: outbox.mail,
    sms: {
      async send(sms) {
        if (smsHangs && sms.text.includes('/o/')) {
          await tellParent({ hanging: sms });
          await once(process, 'message');
        }
        await outbox.sms.send(sms);
        await tellParent({ sms });
      },
    },
  },
  extend(routes) {
    routes.get('/dev/outbox', async ({ query }: any) => ({
      data: outbox.messages(query.to),
    }));
    routes.post('/dev/sweep', () => background.sweepAll());
    routes.post(
      '/dev/ahead',
      async ({ body }: any) => (offsetMs = body.aheadMs),
    );
  },
});
await tellParent({ url: await app.listen({ host: '127.0.0.1', port: 0 }) });
