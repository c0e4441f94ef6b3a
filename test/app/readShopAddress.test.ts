import { readShopAddress } from '../../src/view/screens/FindShop/readShopAddress';

const read = (typed: string) => readShopAddress(typed, 'https://rumfa.example');
const token = 'aB3-_xYz0123456789aB';

test.each([
  'adire-lane',
  ' @Adire-Lane ',
  'Àdìrẹ Lane',
  '\u200eadire–lane.',
  '/s/adire-lane',
  'rumfa://s/adire-lane',
  'rumfa.example/s/adire-lane/',
  'WWW.RUMFA.EXAMPLE/S/ADIRE-LANE',
  'http://rumfa.example/s/adire-lane?fbclid=1#top',
  'Shop with us:https://rumfa.example/s/adire-lane!',
  'New stock (see instagram.com/x)\n*https://rumfa.example/s/adire-lane*. Thanks',
])('%j opens the store', typed => {
  expect(read(typed)).toEqual({
    destination: { name: 'Shop', params: { handle: 'adire-lane' } },
  });
});

test('links to an item, an order and a payment keep what they point at', () => {
  const itemId = '3b241101-e2bb-4255-8caf-4136c566a962';
  expect(read(`rumfa.example/s/abc/i/${itemId}`)).toMatchObject({
    destination: { params: { handle: 'abc', itemId } },
  });
  expect(read(`Paid. Track it: rumfa.example/o/${token}.`)).toEqual({
    destination: { name: 'Purchase', params: { buyerToken: token } },
  });
  expect(read(`rumfa.example/p/${token}`)).toEqual({
    payLink: `https://rumfa.example/p/${token}`,
  });
});

test.each([
  ['', 'Paste the store’s link'],
  ['ab', 'Paste the store’s link'],
  ['instagram.com/adire-lane', 'not a Rumfa store link'],
  [`https://rumfa.example.test/p/${token}`, 'not a Rumfa store link'],
  ['https://rumfa.example/o/aB3', 'cut short'],
])('%j is refused with its cause', (typed, cause) => {
  expect(read(typed)).toEqual({ problem: expect.stringContaining(cause) });
});
