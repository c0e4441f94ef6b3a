import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_PRICE_KOBO, parseNaira, priceSchema, shareOf } from './money';
import { formatNaira, nairaDigits } from './naira';

test.each([
  [0, '₦0.00'],
  [5, '₦0.05'],
  [5000_00, '₦5,000.00'],
  [-1234_50, '-₦1,234.50'],
  [MAX_PRICE_KOBO, '₦99,999,999.99'],
])('%i kobo is shown as %s', (kobo, shown) => {
  expect(formatNaira(kobo)).toBe(shown);
});

test.each([
  ['1024.10', 102410],
  ['1024.1', 102410],
  ['1,800', 180000],
  ['₦1800', 180000],
  ['N1800.00', 180000],
  ['#1,800', 180000],
  [' NGN 1 800 ', 180000],
  ['1800 naira', 180000],
  ['1.8k', 180000],
])('a price typed as %s is %i kobo', (typed, kobo) => {
  expect(parseNaira(typed)).toBe(kobo);
});

test.each(['', '1,8,0', '1.800', '18,00', '0,800', '-5', '1e3', '$5', '5-10'])(
  '"%s" is not plainly an amount',
  typed => {
    expect(parseNaira(typed)).toBeNull();
  },
);

test('a price that could not be read asks for an amount', () => {
  expect(priceSchema.safeParse(Number.NaN).error?.issues[0].message).toBe(
    'Enter an amount, like 5,000',
  );
});

test('any amount reads back as it was shown', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_PRICE_KOBO }), kobo => {
      expect(parseNaira(formatNaira(kobo))).toBe(kobo);
      expect(parseNaira(nairaDigits(kobo))).toBe(kobo);
    }),
  );
});

test('a 2.5% fee on 30 × ₦333.33 is ₦250.00', () => {
  expect(shareOf(30 * 333_33, 250)).toBe(250_00);
});

test('a share equals exact arithmetic rounded half up', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), fc.nat(10_000), (kobo, basisPoints) => {
      const exact = (BigInt(kobo) * BigInt(basisPoints) + 5000n) / 10_000n;
      expect(shareOf(kobo, basisPoints)).toBe(Number(exact));
    }),
  );
});
