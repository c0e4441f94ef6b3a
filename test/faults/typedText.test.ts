import { parse } from 'node-html-parser';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { startRouteServer } from './routes/calls';
import { TYPED, setScene } from './routes/scene';
import { routes } from './routes/table';

const { server, send, rightfulCaller, sceneFor } = await startRouteServer();

test('every page shows typed text as text, under a policy that runs no inline script', async () => {
  const showing: string[] = [];
  for (const route of routes.filter(
    ({ url }) => !/^\/(api|auth|webhooks)\//.test(url),
  )) {
    const call = (await rightfulCaller(route, await sceneFor(route)))();
    // A refused form is drawn again with what was typed.
    const body = call.body && {
      ...call.body,
      buyerPhone: TYPED,
      phone: TYPED,
      email: TYPED,
      qty: TYPED,
      accountNumber: TYPED,
      kept: TYPED,
    };
    const { text, headers } = await send(route, {
      ...call,
      body,
      query: { ...call.query, q: TYPED },
    });
    const policy = headers.get('content-security-policy');
    expect(policy, route.name).toMatch(
      /default-src 'none'.*frame-ancestors 'none'/,
    );
    expect(policy, route.name).not.toMatch(/unsafe|\s\*/);
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('referrer-policy')).toBe('no-referrer');
    if (headers.get('content-type')?.includes('html')) {
      expect(text, route.name).not.toMatch(/<x-typed|1"'/);
      showing.push(...(parse(text).text.includes(TYPED) ? [route.url] : []));
    }
  }
  expect(showing).toEqual(
    expect.arrayContaining([
      '/s/:handle',
      '/s/:handle/cart',
      '/o/:token',
      '/p/:token',
      '/admin/orders/:ref',
    ]),
  );
});

test('typed text is whole in previews and mail, and no formula in an export', async () => {
  const { seller, item, buyer } = await setScene(server);
  const page = parse(
    await seller.get(`/s/${seller.store.handle}/i/${item.id}`),
  );
  expect(page.querySelector('[property=og:title]')!.attributes.content).toBe(
    TYPED,
  );
  expect((await server.outbox(buyer.buyerEmail)).at(-1)!.body).toContain(TYPED);

  for (const path of [
    '/api/exports/items?format=csv',
    '/api/exports/orders?format=csv',
    `/s/${seller.store.handle}/feed.csv`,
  ]) {
    const cells = Papa.parse<string[]>(await seller.get(path), {
      delimiter: ',',
    }).data.flat();
    expect(
      cells.some(cell => cell.includes(TYPED.slice(1))),
      path,
    ).toBe(true);
    expect(
      cells.filter(cell => cell.startsWith('=')),
      path,
    ).toEqual([]);
  }
});
