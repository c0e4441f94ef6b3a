import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer({ startAt: '2027-03-01T09:00:00Z' });

test('the server knows the address of the port it was given', async () => {
  expect(server.ctx.settings.publicUrl).toBe(server.app.listeningOrigin);
  expect(await server.anyone.get('/health')).toEqual({ status: 'ok' });
});

test('the clock jumps by the seconds asked for', async () => {
  const before = await server.advance();
  const after = await server.advance(3600);
  expect(before.toISOString()).toMatch(/^2027-03-01T09:0/);
  expect(Math.round((+after - +before) / 60_000)).toBe(60);
});

test('the outbox finds a number in any spelling, newest first, by pages', async () => {
  for (const text of ['one', 'two', 'three']) {
    await server.ctx.gateways.sms!.send({ to: '+2348031234567', text });
  }
  for (const to of ['0803 123 4567', '+2348031234567', '2348031234567']) {
    const first = await server.anyone.get(`/dev/outbox?limit=2&to=${to}`);
    const second = await server.anyone.get(
      `/dev/outbox?limit=2&to=${to}&cursor=${first.nextCursor}`,
    );
    expect(first.data.map(({ body }) => body)).toEqual(['three', 'two']);
    expect(second).toMatchObject({ data: [{ body: 'one' }], nextCursor: null });
  }
});
