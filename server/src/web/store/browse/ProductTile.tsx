import {
  findLine,
  formatNaira,
  hasPriceRange,
  lineIcons,
  photoSides,
  sizedPhoto,
  stockWarning,
  type ShopItem,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import { Icon } from '../../parts/Icon';
import { LineForm, Stepper } from '../cart/LineForm';
import { shopPath, type Visit } from '../visit';

interface CardProps {
  visit: Visit;
  item: ShopItem;
  /** The store page with its search and place in the list. */
  here: string;
  onFirstRow: boolean;
}

function Picture({ item, onFirstRow }: CardProps): VNode {
  const [photo] = item.photos;
  const warning = stockWarning(item.stock);
  return (
    <div class={item.stock === 0 ? 'picture sold-out' : 'picture'}>
      {photo ? (
        <img
          src={sizedPhoto(photo, 'card')}
          srcset={`${sizedPhoto(photo, 'thumb')} ${
            photoSides.thumb
          }w, ${sizedPhoto(photo, 'card')} ${photoSides.card}w`}
          sizes="(min-width: 600px) 260px, 50vw"
          alt=""
          loading={onFirstRow ? undefined : 'lazy'}
          fetchpriority={onFirstRow ? 'high' : 'low'}
        />
      ) : (
        <Icon name={lineIcons[item.type]} />
      )}
      {item.photos.length > 1 && (
        <span class="photo-count" aria-hidden="true">
          <Icon name="image" />
          {item.photos.length}
        </span>
      )}
      {warning && <span class="tag tone-waiting">{warning}</span>}
    </div>
  );
}

function CardAction({ visit, item, here }: CardProps): VNode | null {
  if (visit.shop.closedNotice || item.stock === 0) {
    return null;
  }
  if (item.options.length > 0) {
    // The card's link covers this, and leads to where the option is chosen.
    return (
      <span class="add choose">
        <Icon name="forward" />
      </span>
    );
  }
  const line = { itemId: item.id, unitKoboSeen: item.priceKobo };
  const qty = findLine(visit.cart, line)?.qty;
  return (
    <LineForm action={here} line={line}>
      {qty ? (
        <Stepper
          name={item.name}
          qty={qty}
          atMost={item.stock !== null && qty >= item.stock}
        />
      ) : (
        <button
          class="add"
          name="qty"
          value="1"
          aria-label={`Add ${item.name} to cart`}
        >
          <Icon name="plus" />
        </button>
      )}
    </LineForm>
  );
}

export function ProductTile(props: CardProps): VNode {
  const { visit, item } = props;
  return (
    <li class="product typed" id={`i-${item.id}`} data-live>
      <Picture {...props} />
      <a class="name" href={shopPath(visit, `/i/${item.id}`)}>
        {item.name}
      </a>
      <div class="spread">
        <p>
          {hasPriceRange(item) && <small>From </small>}
          <b class="amount">{formatNaira(item.priceKobo)}</b>
        </p>
        <CardAction {...props} />
      </div>
    </li>
  );
}
