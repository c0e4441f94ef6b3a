import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyItemChanges, repriceItem } from './itemChanges';

const scarf = {
  name: 'Scarf',
  type: 'product' as const,
  priceKobo: 5000_00,
  stock: 2,
  optionLabel: null,
  options: [],
  daysToMake: 4,
};

test('only the fields that an edit gives reach the item', () => {
  const changes = {
    name: undefined,
    daysToMake: null,
    stockSeen: 2,
    editId: 'a',
  };

  expect(applyItemChanges(scarf, changes)).toStrictEqual({
    ...scarf,
    daysToMake: null,
  });
});

test('a waiting edit never shows a count below 0', () => {
  expect(applyItemChanges(scarf, { stockDelta: -3 }).stock).toBe(0);
});

test('a percentage agrees with exact arithmetic', () => {
  const price = fc.integer({ min: 10, max: 99_999_999_99 });
  const hundredths = fc.integer({ min: -90_00, max: 500_00 });
  fc.assert(
    fc.property(price, hundredths, (priceKobo, change) => {
      const exact =
        (BigInt(priceKobo) * BigInt(10_000 + change) + 5000n) / 10_000n;
      const repriced = repriceItem({ ...scarf, priceKobo }, change / 100);

      expect(repriced.priceKobo).toBe(Number(exact));
    }),
  );
});
