import { expect, test } from 'vitest';
import { startChannelStandIns } from '.';
import { PERMISSIONS } from './meta/state';

test('links, catalogues and listings outlive a restart', async ({
  onTestFinished,
}) => {
  const tables: Record<string, Map<string, any>> = {
    meta: new Map(),
    google: new Map(),
  };
  const options = {
    clock: { now: () => new Date() },
    openTable: (name: string) => tables[name],
  };
  const before = await startChannelStandIns(options);
  const account = 'seller';
  before.meta.state.tokens.set('token', {
    account,
    permissions: PERMISSIONS,
    systemUser: false,
    expiresAt: Infinity,
  });
  const id = before.meta.addCatalog(before.meta.addBusiness(account), 'Caps');
  before.google.state.refreshTokens.set('token', { account });
  before.google.addLocation(account, {
    title: 'Caps',
    categories: { primaryCategory: { name: 'categories/gcid:tailor' } },
  });
  await before.close();

  const { gateways, close } = await startChannelStandIns(options);
  onTestFinished(close);

  const wanted = { name: 'Caps', tag: 'Caps' };
  expect(await gateways.meta!.findOrCreateCatalog('token', wanted)).toEqual({
    id,
    name: 'Caps',
  });
  expect(await gateways.google!.account('token').ownListings()).toMatchObject([
    { title: 'Caps' },
  ]);
});
