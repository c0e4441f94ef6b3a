import {
  cartFrom,
  formatNaira,
  lineIcons,
  totalOf,
  type Quote,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import { Document } from '../../parts/Document';
import { Icon } from '../../parts/Icon';
import { Thumb } from '../../parts/Thumb';
import { ChangesNotice, ProtectionNotice, ShopNotices } from '../Notices';
import { ShopBar } from '../ShopBar';
import { shopPath, type Visit } from '../visit';
import { EmptyCart } from './EmptyCart';
import { LineForm, Stepper } from './LineForm';

function CartRow({
  visit,
  line,
}: {
  visit: Visit;
  line: Quote['lines'][number];
}): VNode {
  const name = line.nameSnapshot;
  return (
    <li class="card cart-row typed">
      <Thumb url={line.photoUrl} icon={lineIcons[line.kind]} />
      {cartFrom([line]).map(cartLine => (
        <LineForm action={shopPath(visit, '/cart')} line={cartLine}>
          <a class="name" href={shopPath(visit, `/i/${line.itemId}`)}>
            {name}
          </a>
          <button
            class="round"
            name="qty"
            value="0"
            aria-label={`Remove ${name}`}
          >
            <Icon name="trash" />
          </button>
          {line.note && <p class="quiet written">{line.note}</p>}
          {line.qty > 1 && (
            <p class="quiet amount">{formatNaira(line.unitKobo)} each</p>
          )}
          {line.problem && (
            <p class="error" role="alert">
              {line.problem}
            </p>
          )}
          <div class="spread">
            <b class="price-pill amount">{formatNaira(totalOf([line]))}</b>
            <Stepper
              name={name}
              qty={line.qty}
              atMost={line.problem !== null}
            />
          </div>
        </LineForm>
      ))}
    </li>
  );
}

function FilledCart({ visit, quote }: { visit: Visit; quote: Quote }): VNode {
  const blocked =
    visit.shop.closedNotice || quote.lines.some(line => line.problem);
  const feeToCome =
    quote.fulfilment !== 'service' && visit.shop.deliveryAreas.length > 0;
  return (
    <>
      <ul class="stack">
        {quote.lines.map(line => (
          <CartRow visit={visit} line={line} />
        ))}
      </ul>
      <ProtectionNotice isProtected={quote.protected} />
      <div class="action-bar">
        <p class="sum">
          {feeToCome ? 'Total before delivery' : 'Total'}
          <b class="amount">{formatNaira(quote.totalKobo)}</b>
        </p>
        {blocked ? (
          <button class="button" disabled>
            Check out
          </button>
        ) : (
          <a class="button" href={shopPath(visit, '/checkout')}>
            Check out
          </a>
        )}
      </div>
    </>
  );
}

export function CartPage({
  visit,
  quote,
}: {
  visit: Visit;
  quote: Quote | null;
}): VNode {
  const { name } = visit.shop;
  return (
    <Document width="narrow" title={`Your cart · ${name}`}>
      <ShopBar shop={visit.shop} back={shopPath(visit)} />
      <main class="wrap stack" id="cart" data-live>
        <h1>Your cart</h1>
        <ShopNotices {...visit} here={shopPath(visit, '/cart')} />
        {quote && <ChangesNotice {...quote} />}
        {quote?.lines.length ? (
          <FilledCart visit={visit} quote={quote} />
        ) : (
          <EmptyCart visit={visit} />
        )}
      </main>
    </Document>
  );
}
