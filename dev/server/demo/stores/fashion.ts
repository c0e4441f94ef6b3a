import * as pictures from '../pictures/fashion';
import type { DemoStore } from './demoStore';

const sizes = { label: 'Size', extraNaira: { S: 0, M: 0, L: 0, XL: 2000 } };

export const fashionStore: DemoStore = {
  phone: '+2348090000001',
  setup: {
    name: 'Adire Lane',
    handle: 'adire-lane',
    category: 'fashion',
    city: 'Lagos',
    bankCode: '058',
    accountNumber: '0100000001',
  },
  logo: pictures.fashionLogo,
  settings: {},
  items: [
    {
      name: 'Ankara Maxi Dress',
      description:
        'A full, lined skirt in cotton wax print, with side pockets and a belt.',
      picture: pictures.maxiDress,
      naira: 28_500,
      stock: 12,
      options: sizes,
    },
    {
      name: 'Àdìrẹ Shirt',
      description:
        'Dyed by hand in indigo, so no two are alike. Wash cold, on its own.',
      picture: pictures.adireShirt,
      naira: 16_000,
      stock: 10,
      options: sizes,
    },
    {
      name: 'Ankara Tote Bag',
      description:
        'Leather handles and base, with a zipped pocket. Fits a 14-inch laptop.',
      picture: pictures.toteBag,
      naira: 9500,
      stock: 30,
    },
    {
      name: 'Embroidered Agbada',
      description:
        'Three pieces in emerald with gold thread, cut to your size. Add your chest, sleeve and trouser measurements as a note.',
      picture: pictures.agbada,
      naira: 85_000,
      stock: 15,
      daysToMake: 14,
    },
    {
      name: 'Leather Slides',
      description: 'Crossed straps of Kano leather on a cushioned sole.',
      picture: pictures.leatherSlides,
      naira: 12_000,
      stock: 9,
      options: { label: 'Size', extraNaira: { 38: 0, 40: 0, 42: 0, 44: 1000 } },
    },
    {
      name: 'Aṣọ Òkè Wrap Skirt',
      description:
        'Woven in wine and gold. Ties at the waist to fit sizes 8 to 16.',
      picture: pictures.wrapSkirt,
      naira: 22_000,
      stock: 16,
    },
    {
      name: 'Tailored Kaftan',
      description:
        'Polished cotton with gold piping, made to your measurements.',
      picture: pictures.kaftan,
      naira: 38_000,
      stock: 18,
      daysToMake: 10,
    },
    {
      name: 'Fabric, 6 Yards',
      description: 'Enough for a dress and head tie.',
      picture: pictures.foldedCloth,
      naira: 11_000,
      stock: 14,
      options: {
        label: 'Cloth',
        extraNaira: { Ankara: 0, Adire: 4000, 'Aso oke': 19_000 },
      },
    },
    {
      name: 'Fila Cap',
      description: 'A soft woven cap that folds to either side.',
      picture: pictures.cap,
      naira: 7500,
      stock: 3,
    },
    {
      name: 'Coral Bead Necklace',
      description:
        'Three strands with a gold-plated clasp, for weddings and title ceremonies.',
      picture: pictures.coralBeads,
      naira: 45_000,
      stock: 2,
    },
  ],
  complaint: 'A seam had come apart when I opened the parcel.',
  chats: [
    { asks: ['How much is the tote bag?'] },
    {
      asks: ['Can you make the agbada in white?'],
      reply:
        'Yes, at the same price. Write "white" in the note when you order.',
    },
    { asks: ['Is the maxi dress available?', 'Can I swap it if it is tight?'] },
  ],
};
