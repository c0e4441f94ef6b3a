import type { Routes } from '../../../server/src/http/app';

export const DEMO_HEADER = 'x-demo-seeding';

export type Call = <Reply>(
  method: 'GET' | 'POST' | 'PATCH',
  url: string,
  payload?: object,
) => Promise<Reply>;

/** Calls the real routes in this process, as a buyer or a signed-in seller. */
export function callerOf(app: Routes, token?: string): Call {
  return async (method, url, payload) => {
    const reply = await app.inject({
      method,
      url,
      payload,
      headers: {
        [DEMO_HEADER]: 'yes',
        ...(token && { authorization: `Bearer ${token}` }),
        ...(Buffer.isBuffer(payload) && { 'content-type': 'image/jpeg' }),
      },
    });
    if (reply.statusCode >= 300) {
      throw new Error(`The demo's ${method} ${url} was refused: ${reply.body}`);
    }
    return JSON.parse(reply.body || 'null');
  };
}
