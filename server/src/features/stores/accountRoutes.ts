import {
  accountSchema,
  codeProofSchema,
  signedInSchema,
} from '@rumfa/contract';
import type { Context } from '../../context';
import type { Routes } from '../../http/app';
import { sellerOf } from '../../http/caller';
import { getSeller, signIn } from '../accounts';
import { findStoreOf } from './reading';

/** It answers with the store, so the app knows which screen comes next. */
export function signInRoutes(app: Routes, ctx: Context): void {
  app.post(
    '/auth/otp/verify',
    { schema: { body: codeProofSchema, response: { 200: signedInSchema } } },
    async request => {
      const { token, seller } = await signIn(ctx, request.body);
      return { token, seller, store: await findStoreOf(ctx, seller.id) };
    },
  );
}

export function accountRoutes(app: Routes, ctx: Context): void {
  app.get(
    '/api/account',
    { schema: { response: { 200: accountSchema } } },
    async request => {
      const { id } = sellerOf(request);
      const [seller, store] = await Promise.all([
        getSeller(ctx, id),
        findStoreOf(ctx, id),
      ]);
      return { seller, store };
    },
  );
}
