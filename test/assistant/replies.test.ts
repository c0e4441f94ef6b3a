import { DEFERRAL_LINE } from '@rumfa/contract';
import { describe, expect, test } from 'vitest';
import { assistantFor } from './conversation';

const option = (name: string, naira: number, stock: number) => ({
  name,
  priceKobo: naira * 100,
  stock,
});

const ask = assistantFor({
  openingHours: [{ weekday: 6, opens: '09:00', closes: '17:30' }],
  pickupAddress: '4 Dye Pit Lane',
  deliveryAreas: [{ name: 'Sabon Gari', feeKobo: 1500_00 }],
  items: [
    {
      name: 'Linen Kaftan',
      priceKobo: 20_000_00,
      stock: 7,
      optionLabel: 'Size',
      options: [
        option('Small', 20_000, 5),
        option('Large', 24_000, 2),
        option('XXL', 26_000, 0),
      ],
      daysToMake: 5,
    },
    {
      name: 'Court Shoes',
      priceKobo: 18_000_00,
      stock: 3,
      optionLabel: 'Size',
      options: [option('38', 18_000, 3), option('39', 18_000, 0)],
    },
    { name: 'Silk Scarf', priceKobo: 5000_00, stock: 4 },
  ],
});

describe('an item with options', () => {
  test.each([
    [['how much is the large kaftan'], 'Linen Kaftan (Large) is ₦24,000.00.'],
    [['kaftan size L price'], 'Linen Kaftan (Large) is ₦24,000.00.'],
    [
      ['do you have the kaftan in 2xl'],
      '(XXL) is ₦26,000.00, but it is sold out',
    ],
    [['3 large kaftans how much'], '₦72,000.00, but we have only 2 left'],
    [
      ['how much is the kaftan'],
      '• Small: ₦20,000.00 (5 left)\n• Large: ₦24,000.00',
    ],
    [['how much for 2 kaftans', 'large'], 'comes to ₦48,000.00'],
    [['large kaftan price', 'how many left'], 'We have 2 left'],
    [['large kaftan price', 'what other sizes do you have'], '• Small'],
    [['how much are the shoes'], 'Court Shoes is ₦18,000.00.'],
    [['size 39 court shoes dey?'], 'sold out'],
    [['shoe price', 'do you have 38'], '(38) is in stock'],
    [['shoe price', 'I want 39'], '(39) is ₦18,000.00, but it is sold out'],
    [['anything under 21k'], 'Linen Kaftan (Small): ₦20,000.00'],
    [['what do you sell'], 'Linen Kaftan: from ₦20,000.00'],
  ])('%j is answered from the option', (turns, said) => {
    expect(ask(turns).body).toContain(said);
  });

  test.each([
    [['how much is the medium kaftan']],
    [['do you have the shoes in size 44']],
    [['shoe price', 'do you have 44']],
  ])('%j names no option, so it is deferred', turns => {
    expect(ask(turns).body).toBe(DEFERRAL_LINE);
  });
});

describe('days to make', () => {
  test.each([
    'how long does it take to make the kaftan',
    'how many days does the kaftan take',
  ])('"%s" is told them, apart from delivery', message => {
    expect(ask([message]).body).toContain(
      '5 days to make, not counting delivery',
    );
  });

  test.each([
    'when will the kaftan get to me',
    'can the kaftan be ready by Friday',
    'how many days before I receive the kaftan',
    'how long does it take to make the scarf',
  ])('"%s" is deferred', message => {
    expect(ask([message]).body).toBe(DEFERRAL_LINE);
  });
});

describe('the item being viewed', () => {
  test.each([
    [['hw much'], 'Silk Scarf is ₦5,000.00.'],
    [['shoe price', 'how much is it again'], 'Court Shoes is ₦18,000.00.'],
    [['shoe price', 'how much is this one'], 'Silk Scarf is ₦5,000.00.'],
    [['do you sell belts', 'how much'], DEFERRAL_LINE],
    [['do you deliver to Zaria', 'how much'], DEFERRAL_LINE],
    [['gucci belt, how much?'], DEFERRAL_LINE],
    [['do you have it in green'], DEFERRAL_LINE],
  ])('after %j the reply is "%s"', (turns, said) => {
    expect(ask(turns, 'Silk Scarf').body).toBe(said);
  });
});

test.each([
  ['what time do you close on saturday', 'Saturday: 9:00 am to 5:30 pm'],
  ['where can I pick up', '4 Dye Pit Lane'],
  ['do u deliver to sabon gari?', 'We deliver to: Sabon Gari'],
  ['can you deliver to sabon gari today', DEFERRAL_LINE],
])('"%s" is answered only from what the seller filled in', (message, said) => {
  expect(ask([message]).body).toContain(said);
});

test('a greeting may name the store', () => {
  expect(ask(['Hi Test Stall, scarf price?']).body).toBe(
    'Silk Scarf is ₦5,000.00.',
  );
});

test.each([
  'how much will you give me',
  '2 scarves for the price of one',
  'I will send 5000',
  'can I come and see the scarf',
])('after a price, "%s" goes to the seller', message => {
  expect(ask(['scarf price', message]).body).toBe(DEFERRAL_LINE);
});

test('a reply carries a card for each item it names, and a deferral none', () => {
  const cardsFor = (message: string) =>
    ask([message]).items.map(({ name }) => name);
  expect(cardsFor('scarf and shoes how much')).toEqual([
    'Silk Scarf',
    'Court Shoes',
  ]);
  expect(cardsFor('last price for the scarf')).toEqual([]);
});

test('a request for details that the listing lacks reaches the seller', () => {
  expect(ask(['tell me more about the scarf']).body).toBe(
    `Silk Scarf is ₦5,000.00.\n${DEFERRAL_LINE}`,
  );
});

test('a fact is not quoted without the sentence that limits it', () => {
  const description = 'No nuts. Some nuts might get in from the oven.';
  const items = [{ name: 'Bread', priceKobo: 100_00, stock: 1, description }];
  expect(assistantFor({ items })(['does the bread have nuts']).body).toBe(
    DEFERRAL_LINE,
  );
});

describe('a description', () => {
  const quoteOf = (sentence: string) =>
    assistantFor({
      items: [
        {
          name: 'Lamp',
          priceKobo: 100_00,
          stock: 1,
          description: `Brass. ${sentence}`,
        },
      ],
    })(['tell me about the lamp']).body;

  test.each([
    'Was ₦9,000.',
    'N2500 for a spare.',
    'Add #500 for wrapping.',
    'Two for 15k.',
    'Now 4500 only!',
    'Spare shade: 3,000.',
    'Spare shade is five thousand.',
    'Only $20.',
    'Take 15% off.',
    'Students pay less.',
    'Half price in June.',
    'Buy one, get one.',
    'Order 3 and the 4th is yours.',
    'Free bulb inside.',
    'Delivery takes a week.',
    'Yours in 2-3 days.',
    'At your gate in 30mins.',
    'Sent out the same day.',
    'Order by noon and enjoy it by evening.',
    'Always ready before Christmas.',
    'Send money to 0123456789.',
    'Not bright enough?',
  ])('"%s" is never repeated', sentence => {
    expect(quoteOf(sentence)).toBe('Lamp is ₦100.00.\nLamp: Brass.');
  });

  test.each([
    '100% cotton shade.',
    'Lead-free.',
    'Lasts 8 hours.',
    '18k gold plated.',
    'Gives 1200 lumens.',
    'One year warranty.',
  ])('"%s" is a fact and is quoted', sentence => {
    expect(quoteOf(sentence)).toContain(sentence);
  });

  test('is cut into points at emoji, but not at a cross', () => {
    expect(quoteOf('Cotton shade ✅ Free delivery 🚚 Dimmable ❌ Bulb')).toBe(
      'Lamp is ₦100.00.\nLamp: Brass. Cotton shade. Dimmable ❌ Bulb.',
    );
  });
});
