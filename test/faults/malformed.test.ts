import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { auditBooks } from '../../server/src/features/audit';
import {
  asText,
  encodeBody,
  startRouteServer,
  type Call,
} from './routes/calls';
import { routes, type Route } from './routes/table';

const TRIES_PER_ROUTE = Number(process.env.MALFORMED_TRIES ?? 20);

const { server, served, send, rightfulCaller, sceneFor } =
  await startRouteServer();

const WITH_NUL = 'a\0b';
const ODD_VALUES = [
  ...[
    WITH_NUL,
    '',
    ' ',
    '\ud83d',
    '%',
    '%ff',
    '%_\\',
    "'; --",
    'a\r\nb: c',
    '../x',
    'é\u0301😀ß',
    'constructor',
  ],
  ...[
    'x'.repeat(22),
    '9'.repeat(15),
    '9'.repeat(20),
    'x '.repeat(3000),
    '1e999',
    'NaN',
  ],
  ...[
    '00000000-0000-0000-0000-000000000000',
    '0000-01-01T00:00',
    '9999-12-31T23:59',
    '2027-02-30T10:00:00Z',
  ],
  ...[
    0,
    -1,
    0.5,
    2 ** 31,
    Number.MAX_SAFE_INTEGER,
    -Number.MAX_SAFE_INTEGER,
    1e308,
  ],
  ...[
    null,
    undefined,
    true,
    [],
    [null],
    [WITH_NUL, 'b'],
    [[[]]],
    {},
    { toString: 1, length: 1e9 },
  ],
];
const CONTENT_TYPES = [
  'application/json',
  'application/x-www-form-urlencoded',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
  'text/plain',
  ';',
];
const ODD_BODIES = [
  '',
  'null',
  '7',
  '"a"',
  '[]',
  '{"__proto__":{"a":1}}',
  '['.repeat(50_000) + ']'.repeat(50_000),
  'a=%&a[b]=\0',
  '--x\r\n\r\n',
];
const READ_WITHOUT_SCHEMA = {
  query: ['cart', 'buy', 'next', 'pay', 'proof', 'by'],
  cookies: ['cart', 'order', 'viewer', 'desk', '_csrf'],
  headers: [
    'authorization',
    'idempotency-key',
    'accept',
    'accept-encoding',
    'content-encoding',
    'user-agent',
    'if-none-match',
    'x-forwarded-for',
    'x-paystack-signature',
    'btcpay-sig',
  ],
};

function placesIn(value: unknown, path: string[]): string[][] {
  const isNested = Array.isArray(value) || value?.constructor === Object;
  return Object.entries(isNested ? value! : {}).flatMap(([key, inner]) => [
    [...path, key],
    ...placesIn(inner, [...path, key]),
  ]);
}

function replaced(whole: any, [key, ...deeper]: string[], value: unknown) {
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  return Object.assign(copy, {
    [key]: deeper.length > 0 ? replaced(whole[key], deeper, value) : value,
  });
}

/** Every field of the route gets a NUL, and the rest is drawn from the seed. */
function damagesFor(route: Route, call: Call): any[] {
  const { body, querystring } = served.get(route.name).schema ?? {};
  const named = (part: string, schema: any) =>
    Object.keys(schema?.shape ?? {}).map(key => [part, key]);
  const own = [
    ...placesIn(call.params, ['params']),
    ...placesIn(call.body, ['body']),
    ...named('body', body),
    ...named('query', querystring),
  ];
  const common = Object.entries(READ_WITHOUT_SCHEMA).flatMap(([part, names]) =>
    names.map(name => [part, name]),
  );
  const atOneOf = (places: string[][]) =>
    fc.record({
      place: fc.constantFrom(...places),
      value: fc.constantFrom(...ODD_VALUES),
    });
  const ofBytes = fc.record(
    {
      type: fc.constantFrom(...CONTENT_TYPES),
      text: fc.constantFrom(...ODD_BODIES),
      keptPercent: fc.nat(99),
      flippedPercent: fc.nat(99),
    },
    { requiredKeys: [] },
  );
  const damage = fc.oneof(
    atOneOf(common),
    ...(own.length > 0 ? [{ arbitrary: atOneOf(own), weight: 3 }] : []),
    ...(route.method === 'GET' ? [] : [{ arbitrary: ofBytes, weight: 2 }]),
  );
  return [
    ...own.map(place => ({ place, value: WITH_NUL })),
    ...(call.body ? [{ keptPercent: 20 }, { keptPercent: 80 }] : []),
    ...fc.sample(damage, {
      numRuns: TRIES_PER_ROUTE,
      unbiased: true,
      seed: fc.readConfigureGlobal().seed! + routes.indexOf(route),
    }),
  ];
}

async function damaged(route: Route, call: Call, damage: any): Promise<Call> {
  if (damage.place) {
    return replaced(call, damage.place, damage.value);
  }
  const encoded = encodeBody(route, call.body ?? {});
  const {
    text,
    keptPercent = 100,
    flippedPercent,
    type = encoded.headers.get('content-type'),
  } = damage;
  const bytes = Buffer.from(text ?? (await encoded.arrayBuffer()));
  const at = (percent: number) => Math.floor((bytes.length * percent) / 100);
  if (flippedPercent) {
    bytes[at(flippedPercent)] = 0xff;
  }
  return {
    ...call,
    body: bytes.subarray(0, at(keptPercent)),
    headers: { ...call.headers, 'content-type': type },
  };
}

test.each(routes.map(route => [route.name, route] as const))(
  '%s answers malformed input without failing',
  async (_name, route) => {
    let newCall = await rightfulCaller(route, await sceneFor(route));
    const failures: string[] = [];
    for (const damage of damagesFor(route, newCall())) {
      const outcome = await send(
        route,
        await damaged(route, newCall(), damage),
      ).then(
        ({ status }) => status,
        error => String(error.cause ?? error),
      );
      if (typeof outcome === 'string' || outcome >= 500) {
        failures.push(`${outcome} from ${asText(damage).slice(0, 160)}`);
      } else if (
        outcome < 400 &&
        route.stage &&
        route.body &&
        route.takes !== 'a signature'
      ) {
        newCall = await rightfulCaller(route, await sceneFor(route));
      }
    }
    expect(failures).toEqual([]);
  },
);

test('what was accepted leaves sound books, and no job or webhook that cannot finish', async () => {
  await server.advance(3600);
  const { rows } = await sql`
    select last_error as what from graphile_worker.jobs
    union all select event::text from webhook_events where problem is null`.execute(
    server.ctx.db,
  );
  expect(rows).toEqual([]);
  expect(await auditBooks(server.ctx.db)).toEqual([]);
});
