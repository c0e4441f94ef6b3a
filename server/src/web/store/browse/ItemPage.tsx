import {
  countOf,
  itemTags,
  priceLabel,
  unitsIn,
  type ShopItem,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import { Document } from '../../parts/Document';
import { Icon } from '../../parts/Icon';
import { ChatButton } from '../ChatButton';
import { LinkPreview, type Preview } from '../LinkPreview';
import { ProtectionNotice, ShopNotices } from '../Notices';
import { ShopBar } from '../ShopBar';
import { shopPath, type Visit } from '../visit';
import { Gallery } from './Gallery';
import { ItemActions, ItemForm, type ItemFormProps } from './ItemForm';

function CartButton({ visit }: { visit: Visit }): VNode {
  const units = unitsIn(visit.cart);
  return (
    <a
      class="round"
      href={shopPath(visit, '/cart')}
      aria-label={`Cart, ${countOf(units, 'item')}`}
    >
      <Icon name="cart" />
      {units > 0 && <span class="count">{units > 99 ? '99+' : units}</span>}
    </a>
  );
}

function ItemFacts({ item }: { item: ShopItem }): VNode {
  return (
    <div class="card stack item-facts typed">
      <h1>{item.name}</h1>
      <p class="price" data-shows="option" aria-live="polite">
        {priceLabel(item)}
      </p>
      <p class="tags">
        {itemTags(item).map(({ label, tone }) => (
          <span class={`tag tone-${tone}`}>{label}</span>
        ))}
      </p>
    </div>
  );
}

export function ItemPage({
  preview,
  ...props
}: ItemFormProps & { preview: Preview }): VNode {
  const { visit, item, form } = props;
  const { handle, name } = visit.shop;
  const place = { handle, storeName: name, itemId: item.id };
  // A closed store still shows its options, and whatever the buyer had typed.
  const showsForm =
    item.stock !== 0 &&
    (!visit.shop.closedNotice ||
      item.options.length > 0 ||
      form.status !== 200);
  return (
    <Document
      title={`${item.name} · ${name}`}
      head={<LinkPreview {...preview} />}
      listed
    >
      <ShopBar shop={visit.shop} back={shopPath(visit)}>
        <ChatButton look="round" place={place} />
        <CartButton visit={visit} />
      </ShopBar>
      <main class="wrap stack">
        <ShopNotices {...visit} here={shopPath(visit, `/i/${item.id}`)} />
        <div class="columns item">
          <Gallery item={item} />
          <div class="stack">
            <ItemFacts item={item} />
            {showsForm && <ItemForm {...props} />}
            {item.description && (
              <section class="card stack item-facts">
                <h2>Description</h2>
                <p class="description typed written">{item.description}</p>
              </section>
            )}
            <ProtectionNotice isProtected={item.protectDefault} />
            <ItemActions {...props} />
          </div>
        </div>
      </main>
    </Document>
  );
}
