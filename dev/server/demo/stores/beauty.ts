import * as pictures from '../pictures/beauty';
import type { DemoStore } from './demoStore';

export const beautyStore: DemoStore = {
  phone: '+2348090000003',
  setup: {
    name: 'Shea & Shine Studio',
    handle: 'shea-and-shine',
    category: 'beauty',
    city: 'Port Harcourt',
    bankCode: '057',
    accountNumber: '0100000003',
  },
  logo: pictures.beautyLogo,
  settings: {
    openingHours: [1, 2, 3, 4, 5, 6].map(weekday => ({
      weekday,
      opens: '07:00',
      closes: '21:00',
    })),
  },
  items: [
    {
      name: 'Bridal Make-up',
      description:
        'A trial, then make-up, lashes and gele on the day. About three hours.',
      picture: pictures.bride,
      naira: 75_000,
    },
    {
      name: 'Knotless Braids',
      description:
        'Medium, waist length, with extensions included. About five hours.',
      picture: pictures.braids,
      naira: 25_000,
    },
    {
      name: 'Party Make-up',
      description: 'Soft or full glam that lasts all night. About 75 minutes.',
      picture: pictures.makeUp,
      naira: 18_000,
    },
    {
      name: 'Gele Tying',
      description: 'Fan, rose or round style. Bring your own gele.',
      picture: pictures.geleTying,
      naira: 5000,
    },
    {
      name: 'Gel Manicure',
      description: 'Shaping, cuticle care and a colour that lasts three weeks.',
      picture: pictures.manicure,
      naira: 8500,
    },
    {
      name: 'Lash Extensions',
      description: 'A classic full set. About two hours.',
      picture: pictures.lashes,
      naira: 15_000,
    },
    {
      name: 'Clay Facial',
      description: 'Steam, deep cleanse, green clay mask and massage.',
      picture: pictures.facial,
      naira: 14_000,
    },
    {
      name: 'Whipped Shea Butter',
      description:
        '250 g of unrefined shea with coconut oil, for skin and hair.',
      picture: pictures.sheaButter,
      naira: 4500,
      stock: 24,
    },
    {
      name: 'Rosemary Hair Oil',
      description: '100 ml with a dropper, for scalp and edges.',
      picture: pictures.hairOil,
      naira: 6000,
      stock: 2,
    },
  ],
  complaint: 'The appointment began two hours late and was left unfinished.',
  chats: [
    { asks: ['How much is gele tying?'] },
    {
      asks: ['Can you come to the hotel on the wedding morning?'],
      reply: 'Yes. Put the hotel as the address when you book.',
    },
    { asks: ['Price of knotless braids?', 'Can I bring my own extensions?'] },
  ],
};
