import { destinationOfLink } from '../../src/navigation/destinations';

const server = 'https://rumfa.example';
const itemId = '33333333-3333-4333-8333-333333333333';
const buyerToken = 'aB3_aB3-aB3_aB3-aB3';

test.each([
  ['rumfa://s/test-stall', 'Shop', { handle: 'test-stall' }],
  [`${server}/s/Test-Stall/?fbclid=1`, 'Shop', { handle: 'test-stall' }],
  [
    `${server}/s/test-stall/i/${itemId}`,
    'Shop',
    { handle: 'test-stall', itemId },
  ],
  [`rumfa://o/${buyerToken}#top`, 'Purchase', { buyerToken }],
  ['rumfa://channels?ticket=aB3_-x#_=_', 'Share', { ticket: 'aB3_-x' }],
])('%s opens %s', (url, name, params) => {
  expect(destinationOfLink(url, server)).toMatchObject({ name, params });
});

test.each([
  `${server}.other.example/s/test-stall`,
  'rumfa://s/..',
  'rumfa://o/short',
  'rumfa://admin',
])('%s opens nothing', url => {
  expect(destinationOfLink(url, server)).toBeNull();
});
