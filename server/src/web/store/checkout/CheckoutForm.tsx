import {
  deliveryWays,
  formatNaira,
  hasBooking,
  type DeliveryWay,
  type Quote,
  type Shop,
} from '@rumfa/contract';
import type { ComponentChildren, VNode } from 'preact';
import { newToken } from '../../../secrets';
import type { Form } from '../../forms';
import { FormErrors } from '../../parts/Field';
import { OrderLines } from '../../parts/OrderLines';
import type { OpenOrder } from '../cookies';
import { ChangesNotice, ProtectionNotice, ShopNotices } from '../Notices';
import { ContactCard, FulfilmentCard } from './BuyerFields';
import { chosenWay } from './DeliveryChoice';
import { MethodChoice } from './MethodChoice';

export interface CheckoutFormProps {
  shop: Shop;
  /** Without delivery, which the form adds as the buyer chooses. */
  quote: Quote;
  openOrder: OpenOrder | null;
  form: Form;
  now: Date;
  here: string;
  /** Goes beside the order's heading. */
  children?: ComponentChildren;
}

/** The errors that a field or another notice on the page already tells. */
function toldElsewhere(
  { shop, quote, form }: CheckoutFormProps,
  ways: DeliveryWay[],
): string[] {
  const notice = shop.closedNotice ?? quote.changes[0];
  return [
    ...(notice && form.errors.form?.startsWith(notice) ? ['form'] : []),
    ...['buyerName', 'buyerPhone', 'buyerEmail', 'address', 'method'],
    ...(ways.length > 0 ? ['delivery'] : []),
    ...(hasBooking(quote) ? ['bookedFor'] : []),
  ];
}

function Bill({ quote, way }: { quote: Quote; way?: DeliveryWay }): VNode {
  return (
    <div class="card bill">
      <p class="spread">
        Items <span class="amount">{formatNaira(quote.totalKobo)}</span>
      </p>
      <p class="spread">
        Delivery{' '}
        <span class="amount" data-shows="delivery">
          {way ? formatNaira(way.feeKobo) : 'Not chosen yet'}
        </span>
      </p>
    </div>
  );
}

export function CheckoutForm(props: CheckoutFormProps): VNode {
  const { shop, quote, form, here, children } = props;
  const ways = deliveryWays(shop, quote);
  const way = chosenWay(ways, form);
  const totalKobo = quote.totalKobo + (way?.feeKobo ?? 0);
  return (
    <>
      <ShopNotices {...props} />
      <FormErrors form={form} beside={toldElsewhere(props, ways)} />
      <ChangesNotice changes={quote.changes} totalKobo={totalKobo} />
      <form class="columns checkout" method="post" action={here} noValidate>
        <input type="hidden" name="formKey" value={newToken()} />
        <input type="hidden" name="itemsKobo" value={quote.totalKobo} />
        <div class="stack">
          <ContactCard shop={shop} form={form} />
          <FulfilmentCard {...props} ways={ways} />
          <section class="card stack">
            <h2>Payment</h2>
            <MethodChoice form={form} methods={shop.paymentMethods} />
          </section>
        </div>
        <div class="stack reckoning">
          <section class="card stack summary">
            <div class="spread">
              <h2>Your order</h2>
              {children}
            </div>
            <OrderLines lines={quote.lines} />
          </section>
          {ways.length > 0 && <Bill quote={quote} way={way} />}
          <ProtectionNotice isProtected={quote.protected} />
          <div class="action-bar">
            <p class="sum" aria-live="polite">
              Total
              {ways.length > 0 && !way && (
                <span data-unchosen> before delivery</span>
              )}
              <b
                class="amount"
                data-shows="delivery"
                data-plus={quote.totalKobo}
              >
                {formatNaira(totalKobo)}
              </b>
            </p>
            <button class="button" disabled={shop.closedNotice !== null}>
              Place order
            </button>
          </div>
        </div>
      </form>
    </>
  );
}
