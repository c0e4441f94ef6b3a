import {
  buyerChatSchema,
  handleSchema,
  linkTokenSchema,
  messageSchema,
  messagesQuerySchema,
  newChatSchema,
  newMessageSchema,
  openedChatSchema,
  pageSchema,
} from '@rumfa/contract';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Routes } from '../../http/app';
import { listMessages } from './messages';
import { openPurchaseChat, openStoreChat } from './opening';
import { presentBuyerChat } from './present';
import { findChat } from './records';
import { sendAsBuyer } from './sending';

const params = z.object({ chatToken: linkTokenSchema });
const messages = { 200: pageSchema(messageSchema) };

export function addBuyerRoutes(app: Routes, ctx: Context): void {
  app.post(
    '/api/shops/:handle/chats',
    {
      schema: {
        params: z.object({ handle: handleSchema }),
        body: newChatSchema,
        response: { 200: openedChatSchema },
      },
    },
    ({ params: { handle }, body, ip }) =>
      openStoreChat(ctx, handle, body.buyerPhone, ip),
  );
  app.post(
    '/api/purchases/:buyerToken/chat',
    {
      schema: {
        params: z.object({ buyerToken: linkTokenSchema }),
        response: { 200: openedChatSchema },
      },
    },
    request => openPurchaseChat(ctx, request.params.buyerToken),
  );
  app.get(
    '/api/chats/:chatToken',
    { schema: { params, response: { 200: buyerChatSchema } } },
    async request => presentBuyerChat(await findChat(ctx, request.params)),
  );
  app.get(
    '/api/chats/:chatToken/messages',
    {
      schema: { params, querystring: messagesQuerySchema, response: messages },
    },
    request => listMessages(ctx, request.params, request.query),
  );
  app.post(
    '/api/chats/:chatToken/messages',
    { schema: { params, body: newMessageSchema, response: messages } },
    async request => ({
      data: await sendAsBuyer(ctx, request.params.chatToken, request.body),
      nextCursor: null,
    }),
  );
}
