import { describe, expect, test } from 'vitest';
import { standardRateLimits } from '../../server/src/http/rateLimits';
import { clientFor } from '../support/client';
import { DAYS, MINUTES, newPhone } from '../support/market';
import { listen } from '../support/sockets';
import { startTestServer } from '../support/testServer';

const server = await startTestServer({ rateLimits: standardRateLimits });
const { anyone } = server;

const request = contact => anyone.send('POST', '/auth/otp/request', contact);
const verify = proof => anyone.send('POST', '/auth/otp/verify', proof);
const otherThan = (code, step = 1) =>
  String((Number(code) + step) % 1_000_000).padStart(6, '0');

async function askForCode(phone = newPhone()) {
  await anyone.post('/auth/otp/request', { phone });
  return { phone, code: await server.lastCode(phone) };
}

describe('signing in', () => {
  test('every spelling of a phone number reaches one account', async () => {
    const sellers = [];
    for (const phone of [
      '0803 123 4567',
      '2348031234567',
      '+234 (0)803 123 4567',
    ]) {
      sellers.push((await verify(await askForCode(phone))).body.seller);
    }
    expect(sellers[0].phone).toBe('+2348031234567');
    expect(new Set(sellers.map(seller => seller.id)).size).toBe(1);
  });

  test('an e-mail address signs in, in any case, and has no store yet', async () => {
    await request({ email: ' Stall@Example.com ' });
    const code = await server.lastCode('stall@example.com');
    const { body } = await verify({ email: 'STALL@example.com', code });

    expect(
      await clientFor(server.url, body.token).get('/api/account'),
    ).toMatchObject({
      seller: { email: 'stall@example.com', phone: null },
      store: null,
    });
  });

  test('a returning seller gets their store with the token', async () => {
    const { phone, store } = await server.newSeller();
    expect((await verify(await askForCode(phone))).body.store).toEqual(store);
  });

  test.each([
    [{ phone: '12345' }, 'phone'],
    [{ email: 'not an address' }, 'email'],
    [{}, 'phone'],
  ])('%j is refused beside its field', async (contact, field) => {
    expect(await request(contact)).toMatchObject({
      status: 400,
      body: { error: { field } },
    });
  });

  test('the database holds neither the code nor the token', async () => {
    const { token } = await server.signIn();
    const { phone, code } = await askForCode();
    const stored = JSON.stringify([
      await server.ctx.db.selectFrom('codes').selectAll().execute(),
      await server.ctx.db.selectFrom('sessions').select('tokenHash').execute(),
    ]);
    for (const secret of [token, code, phone]) {
      expect(stored).not.toContain(secret);
    }
  });
});

describe('a code', () => {
  test('survives a mistake, and then works once however often it is sent', async () => {
    const { phone, code } = await askForCode();
    expect(
      (await verify({ phone, code: otherThan(code) })).body.error,
    ).toMatchObject({ code: 'code_wrong', field: 'code' });

    const replies = await Promise.all(
      [1, 2, 3].map(() => verify({ phone, code })),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 400, 400]);
  });

  test('opens no other account', async () => {
    const { code } = await askForCode();
    expect((await verify({ phone: newPhone(), code })).status).toBe(400);
  });

  test('expires after ten minutes', async () => {
    const proof = await askForCode();
    await server.advance(10 * MINUTES);
    expect((await verify(proof)).body.error).toMatchObject({
      code: 'code_expired',
      field: 'code',
    });
  });

  test('allows five tries, even when forty arrive at once', async () => {
    const { phone, code } = await askForCode();
    const replies = await Promise.all(
      Array.from({ length: 40 }, (_, n) =>
        verify({ phone, code: otherThan(code, n + 1) }),
      ),
    );

    expect(
      replies.filter(({ body }) => body.error.code === 'code_wrong'),
    ).toHaveLength(5);
    expect((await verify({ phone, code })).body.error.code).toBe('code_locked');
    expect((await verify(await askForCode(phone))).status).toBe(200);
  });

  test('is replaced by the next one', async () => {
    const first = await askForCode();
    const second = await askForCode(first.phone);
    expect((await verify(first)).status).toBe(400);
    expect((await verify(second)).status).toBe(200);
  });

  test('can be asked for five times, and again after the wait it names', async () => {
    const phone = newPhone();
    for (let n = 0; n < 5; n++) {
      await askForCode(phone);
    }
    expect(await request({ phone })).toMatchObject({
      status: 429,
      body: { error: { message: 'Too many tries. Try again in 15 minutes' } },
    });
    expect(await server.outbox(phone)).toHaveLength(5);

    await server.advance(15 * MINUTES);
    expect((await request({ phone })).status).toBe(200);
  });

  test('that cannot be sent says to try again, and the earlier one still works', async () => {
    const earlier = await askForCode();
    server.standIns.outbox.failNext('sms', 'unavailable');
    const reply = await request({ phone: earlier.phone });

    expect(reply.status).toBe(503);
    expect(reply.body.error.message).toContain('Try again');
    expect((await verify(earlier)).status).toBe(200);
  });

  test('goes by e-mail only where no SMS gateway is set up', async ({
    onTestFinished,
  }) => {
    const { gateways } = server.ctx;
    const { sms } = gateways;
    gateways.sms = null;
    onTestFinished(() => {
      gateways.sms = sms;
    });

    expect((await request({ phone: newPhone() })).body.error).toMatchObject({
      field: 'phone',
      message: expect.stringContaining('e-mail'),
    });
    expect((await request({ email: 'no-sms@example.com' })).status).toBe(200);
  });
});

describe('a session', () => {
  test('is needed for every seller route', async () => {
    const { paths } = await anyone.get('/openapi.json');
    const stranger = clientFor(server.url, 'x'.repeat(22));
    const guarded = Object.entries<any>(paths).flatMap(([path, methods]) =>
      Object.keys(methods)
        .filter(method => methods[method].security)
        .map(method => [method.toUpperCase(), path]),
    );

    expect(guarded).toContainEqual(['PATCH', '/api/store']);
    for (const [method, path] of guarded) {
      expect((await anyone.send(method, path)).status, path).toBe(401);
      expect((await stranger.send(method, path)).status, path).toBe(401);
    }
  });

  test('ends with its sockets at sign-out, and leaves the other phone alone', async () => {
    const leaving = await server.newSeller();
    const staying = await server.signIn(leaving.phone);
    const dropped = await listen(server, { token: leaving.token });
    const kept = await listen(server, { token: staying.token });

    await leaving.post('/auth/sign-out');

    await expect.poll(dropped.isConnected, { timeout: 10_000 }).toBe(false);
    expect((await leaving.send('GET', '/api/store')).status).toBe(401);
    await expect(listen(server, { token: leaving.token })).rejects.toThrow(
      'unauthorized',
    );
    expect(kept.isConnected()).toBe(true);
    expect((await staying.send('GET', '/api/store')).status).toBe(200);
  });

  test('lasts while it is used, and ends after long disuse', async () => {
    const [active, idle] = [await server.signIn(), await server.signIn()];
    server.clock.advance(300 * DAYS);
    await active.get('/api/account');
    server.clock.advance(101 * DAYS);

    expect((await active.send('GET', '/api/account')).status).toBe(200);
    expect((await idle.send('GET', '/api/account')).status).toBe(401);
  });
});
