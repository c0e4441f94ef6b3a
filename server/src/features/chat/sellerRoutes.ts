import {
  conversationSchema,
  idSchema,
  messageSchema,
  messagesQuerySchema,
  newMessageSchema,
  orderRefSchema,
  pageSchema,
  searchQuerySchema,
} from '@rumfa/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Routes } from '../../http/app';
import { storeIdOf } from '../../http/caller';
import { returnToAssistant } from './handOver';
import { getConversation, listConversations, markRead } from './inbox';
import { listMessages } from './messages';
import { openOrderChat } from './opening';
import type { SellerKey } from './records';
import { sendAsSeller } from './sending';

const params = z.object({ id: idSchema });
const conversation = { 200: conversationSchema };
const messages = { 200: pageSchema(messageSchema) };
const actions = { read: markRead, 'return-to-assistant': returnToAssistant };

function keyOf(
  request: Pick<FastifyRequest, 'seller'> & { params: { id: string } },
): SellerKey {
  return { id: request.params.id, storeId: storeIdOf(request) };
}

export function addSellerRoutes(app: Routes, ctx: Context): void {
  app.get(
    '/api/conversations',
    {
      schema: {
        querystring: searchQuerySchema,
        response: { 200: pageSchema(conversationSchema) },
      },
    },
    request => listConversations(ctx, storeIdOf(request), request.query),
  );
  app.get(
    '/api/conversations/:id',
    { schema: { params, response: conversation } },
    request => getConversation(ctx, keyOf(request)),
  );
  app.get(
    '/api/conversations/:id/messages',
    {
      schema: { params, querystring: messagesQuerySchema, response: messages },
    },
    request => listMessages(ctx, keyOf(request), request.query),
  );
  app.post(
    '/api/conversations/:id/messages',
    { schema: { params, body: newMessageSchema, response: messages } },
    async request => ({
      data: await sendAsSeller(ctx, keyOf(request), request.body),
      nextCursor: null,
    }),
  );
  for (const [path, act] of Object.entries(actions)) {
    app.post(
      `/api/conversations/:id/${path}`,
      { schema: { params, response: conversation } },
      async request => {
        await act(ctx, keyOf(request));
        return getConversation(ctx, keyOf(request));
      },
    );
  }
  app.post(
    '/api/orders/:ref/chat',
    {
      schema: {
        params: z.object({ ref: orderRefSchema }),
        response: conversation,
      },
    },
    request => openOrderChat(ctx, storeIdOf(request), request.params.ref),
  );
}
