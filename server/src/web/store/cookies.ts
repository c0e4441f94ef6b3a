import {
  linkTokenSchema,
  viewerKeySchema,
  type Purchase,
} from '@rumfa/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { getPurchase } from '../../features/orders';
import { Refusal } from '../../http/refusal';
import { newToken } from '../../secrets';

export interface OpenOrder {
  token: string;
  purchase: Purchase;
}

const DAYS_KEPT = { viewer: 365, cart: 30, order: 1 };

/** Cookies only add convenience here: every page works without them. */
export function remember(
  ctx: Context,
  reply: FastifyReply,
  name: keyof typeof DAYS_KEPT,
  value: string,
  path: string,
): void {
  reply.setCookie(name, value, {
    path,
    maxAge: DAYS_KEPT[name] * 24 * 60 * 60,
    httpOnly: true,
    sameSite: 'lax',
    secure: ctx.settings.publicUrl.startsWith('https:'),
  });
}

/** Every shop page sets it, so in a form's request none means cookies are off. */
export function keptViewerKey(request: FastifyRequest): string | undefined {
  return viewerKeySchema.safeParse(request.cookies.viewer).data;
}

export function newViewerKey(ctx: Context, reply: FastifyReply): string {
  const key = newToken();
  remember(ctx, reply, 'viewer', key, '/');
  return key;
}

/** The order this browser last placed here, while it still waits to be paid. */
export async function findOpenOrder(
  ctx: Context,
  request: FastifyRequest,
): Promise<OpenOrder | null> {
  const token = linkTokenSchema.safeParse(request.cookies.order).data;
  if (!token) {
    return null;
  }
  try {
    const purchase = await getPurchase(ctx, token);
    return purchase.status === 'awaiting_payment' ? { token, purchase } : null;
  } catch (error) {
    if (error instanceof Refusal) {
      return null;
    }
    throw error;
  }
}
