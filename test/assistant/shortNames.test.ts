import { DEFERRAL_LINE } from '@rumfa/contract';
import { expect, test } from 'vitest';
import { assistantFor } from './conversation';

const storeOf = (...names: string[]) =>
  assistantFor({
    items: names.map(name => ({ name, priceKobo: 5000_00, stock: 3 })),
  });

test.each([
  ['agbada', 'Agbada Cap'],
  ['a passport', 'Passport Photographs'],
  ['sewing machine', 'Sewing Machine Oil'],
  ['air fryer', 'Air Fryer Liner'],
  ['papaya', 'Papaya Soap'],
  ['starlink', 'Starlink Pole'],
  ['quickbooks', 'QuickBooks Training'],
  ['zobo', 'Zobo Leaves'],
  ['the gele', 'Gele Brooch'],
  ['paint', 'Honey Beans - Paint Bucket'],
  ['a crate of eggs', 'Egg Crate (Empty)'],
  ['milo', 'Evaporated Milk'],
  ['awara', 'Akara'],
])('"%s" does not draw the price of %s', (said, name) => {
  expect(storeOf(name)([`how much is ${said}`]).body).toBe(DEFERRAL_LINE);
});

test.each([
  ['palazzo', 'Palazzo Trousers'],
  ['bone straight', 'Bone Straight Wig'],
  ['jollof', 'Jollof Rice'],
  ['zobo', 'Zobo Drink'],
  ['cerave', 'Cerave Cleanser'],
  ['indomie', 'Indomie Onion 70g'],
  ['egg crate', 'Egg Crate (Empty)'],
  ['agbada', 'Agbada Complete Set'],
  ['tuwo', 'Tuwo Shinkafa'],
  ['fufu', 'Fufu Wrap'],
  ['crayfish', 'Crayfish Paint Bucket'],
  ['the cold spark', 'Cold Spark Fountain'],
  ['akra', 'Akara'],
])('"%s" is short for %s', (said, name) => {
  expect(storeOf(name)([`how much is ${said}`]).body).toBe(
    `${name} is ₦5,000.00.`,
  );
});

test('an ingredient picks an item only in talk of such items', () => {
  const ask = storeOf('Agege Bread', 'Sardine Bread', 'Agbada Cap');
  expect(ask(['do you have sardine']).body).toBe(DEFERRAL_LINE);
  expect(ask(['agege bread price', 'do you have sardine']).body).toContain(
    'Sardine Bread is in stock',
  );
  expect(ask(['cap price', 'do you have agbada']).body).toBe(DEFERRAL_LINE);
});
