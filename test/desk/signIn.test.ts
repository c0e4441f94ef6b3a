import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { standardRateLimits } from '../../server/src/http/rateLimits';
import { DAYS, HOURS, MINUTES } from '../support/market';
import { plainBrowser } from '../web/plainBrowser';
import {
  FIRST,
  SECOND,
  disputedOrder,
  signInToDesk,
  startDesk,
} from './reviewing';

const server = await startDesk({ rateLimits: standardRateLimits });
const stranger = () => plainBrowser(server.url);

beforeEach(() => {
  server.clock.advance(DAYS);
});

test.each([
  '',
  '/orders?q=a',
  '/orders/R222-22222',
  '/stores',
  `/stores/${randomUUID()}`,
  `/decide/refundOrder/${randomUUID()}`,
  '/decisions',
  '/audit',
  '/nowhere',
])('a signed-out visitor is asked to sign in (page %#)', async path => {
  const page = await stranger().open(`/admin${path}`);
  expect(page.url.pathname).toBe('/admin/sign-in');
});

test('signing in leads to the page that was asked for, if it is on the desk', async () => {
  const desk = await signInToDesk(server, FIRST, '/admin/stores?q=silk+road');
  expect(desk.landing.url.href).toBe(`${server.url}/admin/stores?q=silk+road`);

  const away = await signInToDesk(
    server,
    FIRST,
    `/admin/sign-in?next=${server.url}/find`,
  );
  expect(away.landing.url.href).toBe(`${server.url}/admin`);
});

test('no reply tells a reviewer’s address from a stranger’s', async () => {
  async function repliesTo(email: string) {
    const asked = await (
      await stranger().open('/admin')
    ).press('Send code', { email });
    const replies = [asked];
    await server.drain();
    const code =
      (await server.lastCode(FIRST)) === '000000' ? '000001' : '000000';
    const guess = () => asked.press('Sign in', { code });
    replies.push(...(await Promise.all(Array.from({ length: 6 }, guess))));
    server.clock.advance(11 * MINUTES);
    replies.push(await guess());
    for (let again = 0; again < 5; again++) {
      replies.push(await asked.press('Send a new code'));
    }
    return replies.map(
      ({ status, text }) => `${status} ${text.replace(email, '')}`,
    );
  }

  const toReviewer = await repliesTo(FIRST);
  expect(await repliesTo('stranger@example.com')).toEqual(toReviewer);
  expect(toReviewer.at(-1)).toMatch(/^429 .*Too many tries/);
  expect(await server.outbox('stranger@example.com')).toEqual([]);
});

test('a mistyped address is kept beside its error, and capitals and spaces do no harm', async () => {
  const refused = await (
    await stranger().open('/admin')
  ).press('Send code', { email: 'first@' });
  expect(refused.noteOf('email')).toMatch(/Enter an e-mail address/);
  expect(refused.dom.getElementById('email')!.attributes.value).toBe('first@');

  const asked = await refused.press('Send code', {
    email: ' First@Example.com ',
  });
  const code = await server.lastCode(FIRST);
  const queue = await asked.press('Sign in', {
    code: code.replace(/.../, '$& '),
  });
  expect(queue.url.pathname).toBe('/admin');
  expect(queue.headers.get('cache-control')).toBe('no-store');
  expect(queue.headers.get('content-security-policy')).toMatch(
    /^default-src 'none'(?!.*unsafe).*frame-ancestors 'none'/,
  );
});

test('a seller’s sign-in code does not open the desk', async () => {
  const asked = await (
    await stranger().open('/admin')
  ).press('Send code', { email: 'seller@example.com' });
  await server.anyone.post('/auth/otp/request', {
    email: 'seller@example.com',
  });
  const refused = await asked.press('Sign in', {
    code: await server.lastCode('seller@example.com'),
  });
  expect(refused.noteOf('code')).toMatch(/does not work/);
});

test('signing out ends the session on the server too', async () => {
  await server.settle();
  const desk = await server.reviewer();
  await desk.landing.press('Sign out');
  expect((await desk.open('/admin')).url.pathname).toBe('/admin/sign-in');
  expect(
    await server.ctx.db.selectFrom('reviewerSessions').selectAll().execute(),
  ).toEqual([]);
});

test('a session ends for good when its address leaves the list', async () => {
  const desk = await server.reviewer(SECOND);
  server.ctx.settings.reviewerEmails = [FIRST];
  expect((await desk.open('/admin')).url.pathname).toBe('/admin/sign-in');

  await server.settle();
  server.ctx.settings.reviewerEmails = [FIRST, SECOND];
  expect((await desk.open('/admin')).url.pathname).toBe('/admin/sign-in');
});

test('after twelve hours a form does nothing, and its words are handed back', async () => {
  const stall = await server.stall();
  const order = await disputedOrder(stall);
  const desk = await server.reviewer();
  const asking = await (await desk.order(order)).follow('Refund buyer');
  server.clock.advance(12 * HOURS);

  const refused = await asking.press('Refund', { reason: 'The tear is plain' });
  expect(refused.status).toBe(401);
  expect(refused.text).toContain('The tear is plain');
  expect((await refused.follow('Sign in')).url.searchParams.get('next')).toBe(
    asking.url.pathname,
  );
  expect((await stall.view(order)).status).toBe('disputed');
});

test('every form is refused without the token of its own session', async () => {
  const stall = await server.stall();
  const order = await disputedOrder(stall);
  const [desk, other] = [
    await server.reviewer(),
    await server.reviewer(SECOND),
  ];
  const asking = await (await desk.order(order)).follow('Refund buyer');
  const hidden = (page, name) =>
    page.dom.querySelector(`[name=${name}]`).attributes.value;

  for (const path of [
    asking.url.pathname,
    '/admin/sign-in',
    '/admin/sign-in/code',
    '/admin/sign-out',
  ]) {
    for (const _csrf of ['', hidden(other.landing, '_csrf')]) {
      const body = new URLSearchParams({
        _csrf,
        reason: 'Not theirs',
        version: hidden(asking, 'version'),
      });
      const refused = await desk.open(path, { method: 'POST', body });
      expect(refused.status).toBe(403);
      expect(refused.text).not.toContain('Not theirs');
    }
  }
  expect((await stall.view(order)).status).toBe('disputed');
});
