import { expect } from '../fixtures';
import { deskPages } from './deskPages';
import { orderPages } from './orderPages';
import { storePages } from './storePages';
import { attempt, test } from './tour';
import { inspectPage } from './visits';

const groups = { store: storePages, order: orderPages, desk: deskPages };
const NOT_A_PAGE = /^\/(api|assets|health|ready)\b|\.\w+$/;

test.describe.configure({ timeout: 600_000 });

test('the tour has every page of the store and the desk', async () => {
  const { routes } = await import('../../faults/routes/table');
  const served = routes
    .filter(({ method, url }) => method === 'GET' && !NOT_A_PAGE.test(url))
    .map(({ url }) => url);
  expect(Object.values(groups).flatMap(Object.keys).sort()).toEqual(
    served.sort(),
  );
});

for (const [group, pages] of Object.entries(groups)) {
  test(`the ${group} pages fit and are accessible in every state`, async ({
    page,
    market,
    scene,
  }) => {
    for (const [route, views] of Object.entries(pages)) {
      for (const [view, steps] of Object.entries(views)) {
        const name = `${group} ${route} ${view}`;
        await attempt(name, async () => {
          await steps({ ...scene, page, market });
          await inspectPage(page, name);
        });
        await page.context().setOffline(false);
      }
    }
  });
}
