import { randomUUID } from 'node:crypto';
import * as pictures from '../pictures/food';
import type { DemoStore } from './demoStore';

const portions = {
  label: 'Portion',
  extraNaira: { Regular: 0, Large: 1500, 'Family pack': 9500 },
};

export const foodStore: DemoStore = {
  phone: '+2348090000002',
  setup: {
    name: 'Firewood Pot',
    handle: 'firewood-pot',
    category: 'food',
    city: 'Abuja',
    bankCode: '044',
    accountNumber: '0100000002',
  },
  logo: pictures.foodLogo,
  settings: {
    pickupAddress: 'Stall 12, Demo Market, Wuse 2',
    deliveryAreas: [
      { id: randomUUID(), name: 'Wuse and Maitama', feeKobo: 1000_00 },
      { id: randomUUID(), name: 'Garki and Asokoro', feeKobo: 1500_00 },
      { id: randomUUID(), name: 'Gwarinpa', feeKobo: 2500_00 },
    ],
  },
  items: [
    {
      name: 'Jollof Rice and Chicken',
      description:
        'Smoky party jollof with grilled chicken and fried plantain.',
      picture: pictures.jollof,
      naira: 4500,
      stock: 40,
      options: portions,
    },
    {
      name: 'Egusi and Pounded Yam',
      description: 'Melon-seed soup with beef, stockfish and ugu leaves.',
      picture: pictures.egusi,
      naira: 5500,
      stock: 30,
    },
    {
      name: 'Beef Suya',
      description:
        'Three sticks with onion and tomato. The spice contains groundnut.',
      picture: pictures.suya,
      naira: 3500,
      stock: 45,
    },
    {
      name: 'Puff-Puff',
      description: 'A dozen and one more, with nutmeg and sugar.',
      picture: pictures.puffPuff,
      naira: 1500,
      stock: 60,
      protectDefault: false,
    },
    {
      name: 'Prawn Fried Rice',
      description: 'With carrots, peas and sweet pepper.',
      picture: pictures.friedRice,
      naira: 5000,
      stock: 25,
      options: portions,
    },
    {
      name: 'Zobo',
      description: 'Chilled hibiscus with ginger and pineapple.',
      picture: pictures.zobo,
      naira: 1000,
      stock: 36,
      options: { label: 'Bottle', extraNaira: { '50 cl': 0, '1 litre': 800 } },
      protectDefault: false,
    },
    {
      name: 'Fried Plantain',
      description: 'Ripe, sweet dodo, fried to order.',
      picture: pictures.dodo,
      naira: 1800,
      stock: 40,
      protectDefault: false,
    },
    {
      name: 'Celebration Cake',
      description:
        'Two tiers of vanilla sponge; serves 25. Add the words to write on it as a note.',
      picture: pictures.cake,
      naira: 32_000,
      stock: 14,
      daysToMake: 3,
    },
    {
      name: 'Meat Pies',
      description: 'Two buttery pies of minced beef, potato and carrot.',
      picture: pictures.meatPies,
      naira: 2400,
      stock: 3,
    },
    {
      name: 'Chin Chin Jar',
      description: 'One kilogram. Stays crunchy for a month.',
      picture: pictures.chinChin,
      naira: 6000,
      stock: 0,
    },
  ],
  complaint: 'The pack was open and half of it had spilled.',
  chats: [
    { asks: ['Do you deliver to Gwarinpa?'] },
    {
      asks: ['Can you cook for 60 guests on Saturday?'],
      reply: 'We can. Tell me the dishes and I will send you a pay link.',
    },
    { asks: ['How much is the suya?', 'Can you make it without pepper?'] },
  ],
};
