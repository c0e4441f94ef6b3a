import { createHmac } from 'node:crypto';
import { z } from 'zod';
import { answerIn, sendHttpCall, type HttpCall } from '../../httpCall';
import { graphError } from './graphErrors';

export interface MetaSettings {
  appId: string;
  appSecret: string;
  /** Set to use Facebook Login for Business, whose tokens do not expire. */
  loginConfigId?: string;
  version: string;
  dialogOrigin: string;
  graphOrigin: string;
  timeoutMs?: number;
}

interface GraphCall<Reply> {
  method: HttpCall['method'];
  path: string;
  token?: string;
  query?: Record<string, string>;
  json?: object;
  reply: z.ZodType<Reply>;
}

export interface Graph {
  call<Reply>(request: GraphCall<Reply>): Promise<Reply>;
  /** Every page of a list. */
  list<Row>(path: string, token: string, row: z.ZodType<Row>): Promise<Row[]>;
}

const paging = z.object({
  cursors: z.object({ after: z.string().optional() }).optional(),
  next: z.string().optional(),
});

export function graphOf(settings: MetaSettings): Graph {
  const proofOf = (token: string): string =>
    createHmac('sha256', settings.appSecret).update(token).digest('hex');

  const call: Graph['call'] = async request => {
    const { method, path, token, json } = request;
    const query = new URLSearchParams({
      ...request.query,
      ...(token && { appsecret_proof: proofOf(token) }),
    });
    const httpCall: HttpCall = {
      name: `Meta's ${path.split('/').at(-1)} call`,
      method,
      url: `${settings.graphOrigin}/${settings.version}/${path}?${query}`,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(json),
      timeoutMs: settings.timeoutMs,
    };
    const reply = await sendHttpCall(httpCall);
    return answerIn(httpCall, reply, request.reply, graphError);
  };

  const list: Graph['list'] = async (path, token, row) => {
    const reply = z.object({ data: z.array(row), paging: paging.default({}) });
    const rows = [];
    let after: string | undefined;
    do {
      const query: Record<string, string> = {
        limit: '100',
        ...(after && { after }),
      };
      const page = await call({ method: 'GET', path, token, query, reply });
      rows.push(...page.data);
      after = page.paging.next && page.paging.cursors?.after;
    } while (after);
    return rows;
  };

  return { call, list };
}
