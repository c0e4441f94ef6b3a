import { MAX_PRICE_KOBO as priceKobo } from '@rumfa/contract';
import { plain, upload } from '../../../sellers/pictures';
import type { TestSeller } from '../../../support/market';
import { withIds } from '../../../web/shopping';
import { long } from '../words';

export async function listItems(seller: TestSeller) {
  const photos: string[] = [];
  for (const colour of ['teal', 'goldenrod', 'indigo']) {
    const bytes = await plain(800, 600, colour).jpeg().toBuffer();
    photos.push(await upload(seller, '/api/photos', bytes));
  }
  const add = (fields: object) =>
    seller.addItem({ priceKobo, description: long.note, ...fields });
  return {
    soldOut: await add({ name: long.unbroken, stock: 0 }),
    scarce: await add({ name: 'Fìlà Abetí Ajá', stock: 2 }),
    service: await add({ name: long.service, type: 'service', stock: null }),
    sized: await add({
      name: long.sizedItem,
      photos: photos.slice(1),
      daysToMake: 90,
      optionLabel: 'Ìwọ̀n Ƙira',
      options: withIds([
        { name: long.option, priceKobo, stock: 2 },
        { name: 'Ƙarami', priceKobo: priceKobo - 100, stock: 9 },
      ]),
    }),
    product: await add({ name: long.item, stock: 1_000_000, photos }),
  };
}

export type Items = Awaited<ReturnType<typeof listItems>>;
