import { channelSchema } from '@rumfa/contract';
import type { VNode } from 'preact';
import { z } from 'zod';
import type { Context } from '../context';
import { receiveConsent } from '../features/channels';
import type { Routes } from '../http/app';
import { MessagePage } from './parts/MessagePage';

/** A page rather than a redirect, as some browsers open an app only on a tap. */
function ReturnPage({ ticket }: { ticket: string | null }): VNode {
  const appLink = `rumfa://channels${ticket ? `?ticket=${ticket}` : ''}`;
  return (
    <MessagePage
      icon={ticket ? 'link' : 'clock'}
      title={ticket ? 'One more tap' : 'This link has run out'}
      detail={`Go back to the app to ${ticket ? 'finish' : 'start again'}.`}
      head={
        ticket && <meta http-equiv="refresh" content={`0;url=${appLink}`} />
      }
    >
      <a class="button" href={appLink}>
        Open Rumfa
      </a>
    </MessagePage>
  );
}

/** Where Meta or Google sends a seller back. */
export function channelReturnRoute(app: Routes, ctx: Context): void {
  app.get(
    '/channels/:channel/return',
    {
      // A link checker's HEAD request must not use the state up.
      exposeHeadRoute: false,
      schema: {
        params: z.object({ channel: channelSchema }),
        querystring: z.object({
          state: z.string().default(''),
          code: z.string().optional(),
        }),
      },
    },
    async ({ params, query }, reply) => {
      const ticket = await receiveConsent(ctx, params.channel, query);
      return reply
        .status(ticket ? 200 : 410)
        .page(<ReturnPage ticket={ticket} />);
    },
  );
}
