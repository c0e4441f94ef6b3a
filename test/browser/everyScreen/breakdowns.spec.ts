import { fork } from 'node:child_process';
import { once } from 'node:events';
import { marketAt, type Market } from '../../support/market';
import { expect, test as base } from '../fixtures';
import type { Breakdown } from './breakdowns/server';
import { REVIEWER } from './scene/staff';
import { press } from './screen';
import { see } from './tour';
import { inspectPage } from './visits';

const KINDS_OF_TASK = 15;

interface Unlucky extends Market {
  suffer(breakdown: Breakdown): Promise<unknown>;
}

/** These states would spoil the shared scene, so they have a server of their own. */
const test = base.extend<{ unlucky: Unlucky }>({
  unlucky: async ({}, provide) => {
    const child = fork(new URL('./breakdowns/server.ts', import.meta.url), {
      execArgv: ['--import', 'tsx'],
      env: { ...process.env, TSX_TSCONFIG_PATH: 'server/tsconfig.json' },
    });
    const exited = once(child, 'exit');
    const answer = () =>
      Promise.race([
        once(child, 'message'),
        exited.then(() => Promise.reject(new Error('The server ended'))),
      ]);
    const [url] = await answer();
    await provide({
      ...marketAt(url),
      suffer(breakdown) {
        child.send(breakdown);
        return answer();
      },
    });
    child.disconnect();
    await exited;
  },
  baseURL: ({ unlucky }, provide) => provide(unlucky.url),
});

test.describe.configure({ timeout: 300_000 });

test('the pages for breakdowns fit and are accessible', async ({
  page,
  unlucky,
}) => {
  async function visit(name: string, path: string, shown: string) {
    await page.goto(path);
    await see(page, shown);
    await inspectPage(page, `breakdown ${name}`);
  }
  async function signIn() {
    await page.goto('/admin');
    await page.getByLabel('Work e-mail').fill(REVIEWER);
    await press(page, 'Send code');
    await see(page, 'Check your e-mail');
    await page.getByLabel('Code').fill(await unlucky.lastCode(REVIEWER));
    await page.keyboard.press('Enter');
    await see(page, 'most urgent first');
  }

  await signIn();
  await visit('none', '/admin', 'Nothing needs you');
  await visit('no stores', '/admin/stores', 'No store is suspended');
  await visit('no decisions', '/admin/decisions', 'No decisions');

  await unlucky.suffer('everyTask');
  await signIn();
  const titles = await page
    .getByRole('article')
    .getByRole('heading')
    .allTextContents();
  expect([...new Set(titles)]).toHaveLength(KINDS_OF_TASK);
  await inspectPage(page, 'breakdown every task');
  for (const action of ['Apply outcome', 'Pay by hand', 'Record payment']) {
    await page.goto('/admin');
    await page.getByRole('link', { name: action }).first().click();
    await see(page, 'Cancel');
    await inspectPage(page, `breakdown ${action}`);
  }

  await unlucky.suffer('brokenBooks');
  await signIn();
  await visit('audit warning', '/admin?kind=dispute', 'See the audit');
  await visit('audit breaks', '/admin/audit', 'breaks in the books');

  await unlucky.suffer('brokenDatabase');
  await visit('desk failed', '/admin', 'Something went wrong');
  await visit('store failed', '/s/any-store', 'Something went wrong');

  await unlucky.suffer('tooManyRequests');
  // Routing turns the cache off, as for a first visit.
  await page.route('**', route => route.continue());
  await visit('too many requests', '/s/any-store', 'Too many');
  await expect(page.locator('body')).toHaveCSS('margin', '0px');
});
