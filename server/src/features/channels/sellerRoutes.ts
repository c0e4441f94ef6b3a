import {
  channelSchema,
  channelsSchema,
  consentSchema,
  consentTicketSchema,
  googleCodeSchema,
  googleDetailsSchema,
  listingChoiceSchema,
  syncRetrySchema,
  verificationMethodSchema,
} from '@rumfa/contract';
import { z } from 'zod';
import type { Context } from '../../context';
import { inTransaction } from '../../db/transaction';
import type { Routes } from '../../http/app';
import { storeIdOf } from '../../http/caller';
import { countUse } from '../../http/rateLimits';
import { chooseListing, retryGoogle, submitDetails } from './google/setup';
import { enterCode, startVerification } from './google/verification';
import { finishConsent, startConsent } from './links/consent';
import { unlink } from './links/linking';
import { retryMeta } from './meta/sync';
import { getChannels } from './status';

const params = z.object({ channel: channelSchema });
const response = { 200: channelsSchema };

export function addLinkRoutes(app: Routes, ctx: Context): void {
  app.get('/api/channels', { schema: { response } }, request =>
    getChannels(ctx, storeIdOf(request)),
  );

  app.post(
    '/api/channels/:channel/consent',
    { schema: { params, response: { 200: consentSchema } } },
    request => startConsent(ctx, storeIdOf(request), request.params.channel),
  );

  app.delete(
    '/api/channels/:channel',
    { schema: { params, response } },
    async request => {
      const storeId = storeIdOf(request);
      const { channel } = request.params;
      await inTransaction(ctx, tx => unlink(tx, storeId, channel));
      return getChannels(ctx, storeId);
    },
  );
}

/** These all lead to outside calls, and all answer with the channels' state. */
export function addActionRoutes(app: Routes, ctx: Context): void {
  function action<Body>(
    path: string,
    body: z.ZodType<Body>,
    act: (storeId: string, input: Body) => Promise<void>,
  ): void {
    app.post(path, { schema: { body, response } }, async request => {
      const storeId = storeIdOf(request);
      await countUse(ctx, 'channelActions', storeId);
      await act(storeId, request.body as Body);
      return getChannels(ctx, storeId);
    });
  }

  action('/api/channels/links', consentTicketSchema, (storeId, { ticket }) =>
    finishConsent(ctx, storeId, ticket),
  );
  action('/api/channels/meta/retry', syncRetrySchema, (storeId, { itemId }) =>
    inTransaction(ctx, tx => retryMeta(tx, storeId, itemId)),
  );

  const google = '/api/channels/google';
  action(`${google}/retry`, z.strictObject({}), storeId =>
    inTransaction(ctx, tx => retryGoogle(tx, storeId)),
  );
  action(`${google}/profile`, googleDetailsSchema, async (storeId, details) => {
    await countUse(ctx, 'googleSetups', storeId);
    await inTransaction(ctx, tx => submitDetails(tx, storeId, details));
  });
  action(`${google}/listing`, listingChoiceSchema, (storeId, { listingId }) =>
    inTransaction(ctx, tx => chooseListing(tx, storeId, listingId)),
  );
  action(`${google}/verification`, verificationMethodSchema, (storeId, way) =>
    startVerification(ctx, storeId, way),
  );
  action(`${google}/code`, googleCodeSchema, (storeId, { code }) =>
    enterCode(ctx, storeId, code),
  );
}
