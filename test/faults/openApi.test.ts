import { expect, test } from 'vitest';
import { startRouteServer } from './routes/calls';
import { routes } from './routes/table';

const { server, served, send, rightfulCaller, sceneFor } =
  await startRouteServer();
const { paths } = await server.anyone.get('/openapi.json');

// Replies are not parsed on their way out, so only this finds a stray field.
test.each(
  routes
    .filter(({ url }) => /^\/(api|auth)\//.test(url))
    .map(route => [route.name, route] as const),
)('%s takes and gives what the OpenAPI document says', async (name, route) => {
  const {
    requestBody,
    responses,
    parameters = [],
  } = paths[route.url.replace(/:(\w+)/g, '{$1}')][route.method.toLowerCase()];
  const call = (await rightfulCaller(route, await sceneFor(route)))();
  if (call.body) {
    const type = Buffer.isBuffer(call.body) ? 'octet-stream' : 'json';
    expect(Object.keys(requestBody.content)).toEqual([`application/${type}`]);
  }
  expect(responses.default.content['application/json'].schema.required).toEqual(
    ['error'],
  );

  const { status, text } = await send(route, call);
  if (status < 300) {
    expect(Object.keys(responses)).toContain(String(status));
  }
  if (status < 300 && text && !route.url.includes('exports')) {
    const schema = served.get(name).schema?.response?.[status];
    const reply = JSON.parse(text);
    expect(reply).toEqual(schema ? schema.parse(reply) : {});
  }
  if (parameters.some(parameter => parameter.name === 'limit')) {
    const tooLong = await send(route, { ...call, query: { limit: 101 } });
    expect(JSON.parse(tooLong.text).error.field).toBe('limit');
  }
});
