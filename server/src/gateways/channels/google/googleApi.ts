import { z } from 'zod';
import { answerIn, sendHttpCall, type HttpCall } from '../../httpCall';
import { googleError } from './googleErrors';
import { newAccessToken, type GoogleSettings } from './googleLogin';

interface Target {
  service: 'accounts' | 'information' | 'verifications';
  path: string;
  query?: Record<string, string>;
}

interface ApiCall<Reply> extends Target {
  method: HttpCall['method'];
  json?: object;
  reply: z.ZodType<Reply>;
}

export interface GoogleApi {
  call<Reply>(request: ApiCall<Reply>): Promise<Reply>;
  /** Every page of a list. */
  list<Row>(request: Target & { row: z.ZodType<Row> }): Promise<Row[]>;
}

const listPage = z.looseObject({ nextPageToken: z.string().optional() });

export function googleApiOf(
  settings: GoogleSettings,
  refreshToken: string,
): GoogleApi {
  let accessToken: string | undefined;

  async function authorised(request: ApiCall<unknown>): Promise<HttpCall> {
    const { service, method, path, query, json } = request;
    accessToken ??= await newAccessToken(settings, refreshToken);
    return {
      name: `A call to Google's ${service} API`,
      method,
      url: `${settings.urls[service]}/${path}?${new URLSearchParams(query)}`,
      headers: {
        authorization: `Bearer ${accessToken}`,
        ...(json && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(json),
      timeoutMs: settings.timeoutMs,
    };
  }

  const call: GoogleApi['call'] = async request => {
    const httpCall = await authorised(request);
    let reply = await sendHttpCall(httpCall);
    if (reply.status === 401) {
      accessToken = undefined;
      reply = await sendHttpCall(await authorised(request));
    }
    return answerIn(httpCall, reply, request.reply, googleError);
  };

  const list: GoogleApi['list'] = async ({ row, ...target }) => {
    // The rows come under the path's last word, which an empty page leaves out.
    const key = target.path.slice(target.path.lastIndexOf('/') + 1);
    const rows = [];
    let pageToken: string | undefined;
    do {
      const query: Target['query'] = {
        ...target.query,
        ...(pageToken && { pageToken }),
      };
      const page = await call({
        ...target,
        method: 'GET',
        query,
        reply: listPage,
      });
      rows.push(...z.array(row).parse(page[key] ?? []));
      pageToken = page.nextPageToken;
    } while (pageToken);
    return rows;
  };

  return { call, list };
}
