import { foldText, nairaDigits, nameWithOption } from '@rumfa/contract';
import type { Context } from '../../../context';
import type { MetaProduct } from '../../../gateways/channels';
import { links } from '../../../links';
import type { ItemRecord } from '../../catalogue';
import { feedPhotoUrl } from '../../photos';
import type { ListedStore } from '../listedStore';

const ITEM_ID_LENGTH = 36;

export function itemIdOf(productId: string): string {
  return productId.slice(0, ITEM_ID_LENGTH);
}

export function reasonToSkip(
  store: ListedStore,
  item: ItemRecord,
): string | null {
  if (store.withdrawn) {
    return `Kept off Meta while your store is ${store.withdrawn}`;
  }
  if (item.type === 'service') {
    return 'Meta catalogues take products, not services';
  }
  if (!item.active || item.deletedAt) {
    return 'Hidden items are kept off Meta';
  }
  return item.photoIds.length === 0 ? 'Add a photo to sync this to Meta' : null;
}

type Offer = Pick<
  MetaProduct,
  'price' | 'availability' | 'quantity_to_sell_on_facebook'
>;

function offerOf(sold: Pick<ItemRecord, 'priceKobo' | 'stock'>): Offer {
  return {
    price: `${nairaDigits(sold.priceKobo)} NGN`,
    availability: sold.stock ? 'in stock' : 'out of stock',
    quantity_to_sell_on_facebook: sold.stock ?? 0,
  };
}

/** Meta splits a custom attribute at commas and colons, so these go wide. */
function attributeText(typed: string): string {
  return typed.replaceAll(',', '，').replaceAll(':', '：');
}

function variantField(label: string, value: string): Partial<MetaProduct> {
  if (/^sizes?$/.test(foldText(label))) {
    return { size: value };
  }
  if (/^colou?rs?$/.test(foldText(label))) {
    return { color: value };
  }
  const pair = [label, value].map(attributeText).join(':');
  return { additional_variant_attribute: pair };
}

/** An item as Meta should hold it: one product, one per option, or none. */
export function productsOf(
  ctx: Context,
  store: ListedStore,
  item: ItemRecord,
): MetaProduct[] {
  if (reasonToSkip(store, item)) {
    return [];
  }
  const [cover = '', ...others] = item.photoIds.map(id =>
    feedPhotoUrl(ctx, id),
  );
  const whole: MetaProduct = {
    id: item.id,
    title: item.name,
    description: item.description || item.name,
    condition: 'new',
    link: links.item(ctx, store.handle, item.id),
    image_link: cover,
    additional_image_link: others,
    brand: store.name,
    ...offerOf(item),
  };
  const { optionLabel } = item;
  return optionLabel === null
    ? [whole]
    : item.options.map(option => ({
        ...whole,
        id: `${item.id}_${option.id}`,
        item_group_id: item.id,
        title: nameWithOption(item.name, option.name),
        ...offerOf(option),
        ...variantField(optionLabel, option.name),
      }));
}
