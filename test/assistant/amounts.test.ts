import { formatNaira, parseNaira } from '@rumfa/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assistantFor } from './conversation';

const NAMES = ['Silk Scarf', 'Wool Scarf', 'Zobo 50cl', 'Meat Pie', 'Tote Bag'];
const kobo = fc.integer({ min: 1, max: 99_999_999_99 });
const stock = fc.nat(30);

const itemNamed = (name: string) =>
  fc
    .record({
      offers: fc.array(fc.record({ priceKobo: kobo, stock }), {
        minLength: 1,
        maxLength: 2,
      }),
      bait: kobo,
      active: fc.integer({ min: 0, max: 4 }).map(Boolean),
    })
    .map(({ offers, bait, active }) => ({
      name,
      active,
      priceKobo: Math.min(...offers.map(offer => offer.priceKobo)),
      stock: offers.reduce((sum, offer) => sum + offer.stock, 0),
      description: `Soft cotton. Blue, was ${formatNaira(bait)}. Save ₦${bait}`,
      options:
        offers.length > 1
          ? offers.map((offer, at) => ({
              ...offer,
              name: ['Small', 'Large'][at],
            }))
          : [],
    }));
const catalogues = fc.tuple(...NAMES.map(itemNamed));

const pricesIn = (items: any[]): number[] =>
  items
    .filter(item => item.active)
    .flatMap(item => [item, ...item.options].map(offer => offer.priceKobo));
const amountsIn = (body: string) =>
  (body.match(/₦[\d,]*\d(\.\d\d)?/g) ?? []).map(parseNaira);

const messages = fc
  .record({
    opening: fc.constantFrom(
      'how much is',
      'i want',
      'do you have',
      'tell me about',
      'what colour is',
      'and',
      'cheapest',
      '',
    ),
    quantity: fc.option(fc.integer({ min: 1, max: 40 }), { freq: 2 }),
    size: fc.constantFrom('', '', 'large', 'blue'),
    name: fc.constantFrom(...NAMES, 'scarf', 'it', ''),
    ending: fc.oneof(
      fc.constantFrom('', '?', ' total', ', last price?'),
      fc.constant(''),
      fc
        .tuple(fc.constantFrom(' for ', ' under '), kobo.map(formatNaira))
        .map(parts => parts.join('')),
    ),
  })
  .map(({ opening, quantity, size, name, ending }) => ({
    quantity: quantity ?? 1,
    text: `${opening} ${quantity ?? ''} ${size} ${name}${ending}`,
  }));

test('every amount is a listed price, or one times a quantity that was asked for', () => {
  let amountsSeen = 0;
  fc.assert(
    fc.property(
      catalogues,
      fc.array(messages, { minLength: 1, maxLength: 3 }),
      (items, turns) => {
        const { body } = assistantFor({ items })(turns.map(({ text }) => text));
        const allowed = pricesIn(items).flatMap(price => [
          price,
          ...turns.map(({ quantity }) => price * quantity),
        ]);
        amountsSeen += amountsIn(body).length;
        expect(allowed).toEqual(expect.arrayContaining(amountsIn(body)));
      },
    ),
    { numRuns: 600 },
  );
  expect(amountsSeen).toBeGreaterThan(200);
});

test('the total of two items is the sum of their prices times their quantities', () => {
  const line = fc.record({
    priceKobo: kobo,
    quantity: fc.integer({ min: 1, max: 99 }),
  });
  fc.assert(
    fc.property(line, line, (pie, zobo) => {
      const items = [
        { name: 'Meat Pie', priceKobo: pie.priceKobo, stock: 99 },
        { name: 'Zobo 50cl', priceKobo: zobo.priceKobo, stock: 99 },
      ];
      const { body } = assistantFor({ items })([
        `${pie.quantity} meat pies and ${zobo.quantity} zobo, total?`,
      ]);
      expect(amountsIn(body).at(-1)).toBe(
        pie.priceKobo * pie.quantity + zobo.priceKobo * zobo.quantity,
      );
    }),
  );
});

test('any text, in a message or an item, gets a reply', () => {
  const text = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string(),
    fc.lorem(),
  );
  fc.assert(
    fc.property(text, text, text, (name, description, message) => {
      const ask = assistantFor({
        items: [{ name, description, priceKobo: 100, stock: 1 }],
      });
      expect(ask([`tell me about ${name}`, message]).body).not.toBe('');
    }),
    { numRuns: 300 },
  );
});
