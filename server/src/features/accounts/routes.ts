import { codeRequestSchema } from '@rumfa/contract';
import type { Context } from '../../context';
import type { Routes } from '../../http/app';
import { sellerOf } from '../../http/caller';
import { sendCode } from './codes';
import { endSession } from './sessions';

export function codeRoutes(app: Routes, ctx: Context): void {
  app.post(
    '/auth/otp/request',
    { schema: { body: codeRequestSchema } },
    async request => {
      await sendCode(ctx, 'sign_in', request.body, request.ip);
      return {};
    },
  );
}

export function sessionRoutes(app: Routes, ctx: Context): void {
  app.post('/auth/sign-out', async request => {
    await endSession(ctx, sellerOf(request).sessionId);
    return {};
  });
}
