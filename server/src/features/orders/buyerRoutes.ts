import {
  bankAccountSchema,
  bankSchema,
  codeProofSchema,
  codeRequestSchema,
  linkTokenSchema,
  pageSchema,
  paymentRequestSchema,
  paymentStartSchema,
  purchaseSchema,
  purchaseSummarySchema,
} from '@rumfa/contract';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Routes } from '../../http/app';
import { listBanks } from '../stores';
import { findOrder } from '../timeline';
import {
  confirmReceipt,
  dropPurchase,
  findPurchases,
  getPurchase,
  giveRefundAccount,
  payAgain,
  requestOrderCode,
} from './buying';

export const purchaseRoute = {
  params: z.object({ buyerToken: linkTokenSchema }),
  response: { 200: purchaseSchema },
};

export function purchaseRoutes(app: Routes, ctx: Context): void {
  const at = '/api/purchases/:buyerToken';
  app.get(at, { schema: purchaseRoute }, ({ params }) =>
    getPurchase(ctx, params.buyerToken),
  );
  app.post(
    `${at}/pay`,
    {
      schema: {
        ...purchaseRoute,
        body: paymentRequestSchema,
        response: { 200: paymentStartSchema },
      },
    },
    ({ params, body }) => payAgain(ctx, params.buyerToken, body.method),
  );
  app.post(`${at}/drop`, { schema: purchaseRoute }, ({ params }) =>
    dropPurchase(ctx, params.buyerToken),
  );
  app.post(`${at}/confirm`, { schema: purchaseRoute }, ({ params }) =>
    confirmReceipt(ctx, params.buyerToken),
  );
  app.get(
    `${at}/banks`,
    { schema: { ...purchaseRoute, response: { 200: pageSchema(bankSchema) } } },
    async ({ params }) => {
      await findOrder(ctx, params);
      return { data: await listBanks(ctx), nextCursor: null };
    },
  );
  app.post(
    `${at}/refund-account`,
    { schema: { ...purchaseRoute, body: bankAccountSchema } },
    ({ params, body }) => giveRefundAccount(ctx, params.buyerToken, body),
  );
}

export function searchRoutes(app: Routes, ctx: Context): void {
  app.post(
    '/api/purchase-search/code',
    { schema: { body: codeRequestSchema } },
    async request => {
      await requestOrderCode(ctx, request.body, request.ip);
      return {};
    },
  );
  app.post(
    '/api/purchase-search',
    {
      schema: {
        body: codeProofSchema,
        response: { 200: pageSchema(purchaseSummarySchema) },
      },
    },
    async ({ body }) => ({
      data: await findPurchases(ctx, body),
      nextCursor: null,
    }),
  );
}
