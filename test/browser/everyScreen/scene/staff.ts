import type { Market } from '../../../support/market';
import { plainBrowser } from '../../../web/plainBrowser';
import { long } from '../words';

export const REVIEWER = 'reviewer@example.com';

/** Signs in at the desk, follows the action's link on a page and confirms it. */
export async function decideAtDesk(
  market: Market,
  path: string,
  action: string,
) {
  const signIn = await plainBrowser(market.url).open(path);
  const asked = await signIn.press('Send code', { email: REVIEWER });
  const page = await asked.press('Sign in', {
    code: await market.lastCode(REVIEWER),
  });
  const question = await page.follow(action);
  await question.press(question.dom.querySelector('.confirm')!.text, {
    reason: long.note,
  });
}
