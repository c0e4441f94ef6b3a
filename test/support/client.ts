export interface Reply {
  status: number;
  body: any;
  headers: Headers;
}

/** An HTTP client. `send` returns any reply; the verbs throw unless it is 2xx. */
export function clientFor(baseUrl: string, token?: string) {
  async function send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply> {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const response = await fetch(new URL(path, baseUrl), {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : (body as any),
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    const givesJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: givesJson && text ? JSON.parse(text) : text,
      headers: response.headers,
    };
  }

  const succeed =
    (method: string) =>
    async (path: string, body?: unknown, headers?: Record<string, string>) => {
      const reply = await send(method, path, body, headers);
      if (reply.status >= 300) {
        throw new Error(
          `${method} ${path} gave ${reply.status}: ${JSON.stringify(
            reply.body,
          )}`,
        );
      }
      return reply.body;
    };

  return {
    send,
    get: succeed('GET'),
    post: succeed('POST'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
  };
}
