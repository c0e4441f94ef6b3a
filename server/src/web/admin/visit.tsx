import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { createContext, type VNode } from 'preact';
import type { Context } from '../../context';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in reviewer's address on the desk's routes, or empty. */
    reviewer: string;
  }
}

export const SESSION_COOKIE = 'desk';

export const Visit = createContext({ reviewer: '', formToken: '' });

export function cookieOptions({ settings }: Context): CookieSerializeOptions {
  return {
    path: '/admin',
    httpOnly: true,
    // Strict would sign out a reviewer who follows a link from their mail.
    sameSite: 'lax',
    secure: settings.publicUrl.startsWith('https:'),
  };
}

export function sessionTokenOf(request: FastifyRequest): string {
  return request.cookies[SESSION_COOKIE] || 'signed-out';
}

/** Sends a page that knows its reviewer, and whose forms work only for them. */
export function show(reply: FastifyReply, page: VNode): FastifyReply {
  const { request } = reply;
  const formToken = reply.generateCsrf({ userInfo: sessionTokenOf(request) });
  return reply.page(
    <Visit value={{ reviewer: request.reviewer, formToken }}>{page}</Visit>,
  );
}
