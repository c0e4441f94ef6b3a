import type { Page } from '@playwright/test';
import type { Feature, PhoneLog } from '../../../dev/app/device/controls';

/** Works the stand-in phone that the app is running on. */
export function phoneOf(page: Page) {
  return {
    deny: (feature: Feature) =>
      page.evaluate(name => window.phone.set(name, 'denied'), feature),
    allow: (feature: Feature) =>
      page.evaluate(name => window.phone.set(name, 'granted'), feature),
    openLink: (url: string) =>
      page.evaluate(link => window.phone.openLink(link), url),
    /** Closes the app once it has finished saving, and opens it again. */
    async relaunch() {
      await page.waitForFunction(() => window.phone.storageCalls === 0);
      await page.reload();
    },
    log: (): Promise<PhoneLog> => page.evaluate(() => window.phone.log),
    notification: (text: string | RegExp) =>
      page
        .getByRole('log', { name: 'Phone notifications' })
        .getByRole('button', { name: text }),
  };
}
