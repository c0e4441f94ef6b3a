import { searchBanks } from '../../src/shared/utils/searchBanks';

const banks = [
  'Guaranty Trust Bank',
  'United Bank For Africa',
  'Union Bank of Nigeria',
  'First Bank of Nigeria',
  'First City Monument Bank',
].map(name => ({ code: name, name }));

test.each([
  ['GTBank', 'Guaranty Trust Bank'],
  ['gt ba', 'Guaranty Trust Bank'],
  ['UBA', 'United Bank For Africa'],
  ['fcmb', 'First City Monument Bank'],
  [' FirstBank ', 'First Bank of Nigeria'],
])('"%s" finds only %s', (typed, name) => {
  expect(searchBanks(banks, typed)).toEqual([{ code: name, name }]);
});
