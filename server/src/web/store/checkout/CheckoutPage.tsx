import { cartFrom, type Quote } from '@rumfa/contract';
import type { VNode } from 'preact';
import type { Form } from '../../forms';
import { Document } from '../../parts/Document';
import { packLines } from '../cart/cartLines';
import { EmptyCart } from '../cart/EmptyCart';
import { ChangesNotice, ShopNotices } from '../Notices';
import { ShopBar } from '../ShopBar';
import { shopPath, type Visit } from '../visit';
import { CheckoutForm } from './CheckoutForm';

interface CheckoutPageProps {
  visit: Visit;
  /** The packed line of "Buy now", which leaves the cart alone. */
  buy?: string;
  quote: Quote | null;
  form: Form;
  now: Date;
}

export function CheckoutPage({
  visit,
  buy,
  quote,
  form,
  now,
}: CheckoutPageProps): VNode {
  const { name } = visit.shop;
  const here = shopPath(visit, '/checkout', { buy });
  const boughtId = buy && quote?.lines[0]?.itemId;
  const back = shopPath(visit, boughtId ? `/i/${boughtId}` : '/cart');
  return (
    <Document width="medium" title={`Checkout · ${name}`}>
      <ShopBar shop={visit.shop} back={back} backLabel="Back" />
      <main class="wrap stack">
        <h1>Checkout</h1>
        {quote?.lines.length ? (
          <CheckoutForm
            {...visit}
            quote={quote}
            form={form}
            now={now}
            here={here}
          >
            <input
              type="hidden"
              name="lines"
              value={packLines(cartFrom(quote.lines))}
            />
            <a class="link" href={back}>
              Change
            </a>
          </CheckoutForm>
        ) : (
          <>
            <ShopNotices {...visit} here={here} />
            {quote && <ChangesNotice {...quote} />}
            <EmptyCart visit={visit} />
          </>
        )}
      </main>
    </Document>
  );
}
