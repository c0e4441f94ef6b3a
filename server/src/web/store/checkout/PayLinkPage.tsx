import type { PayLinkOffer } from '@rumfa/contract';
import type { VNode } from 'preact';
import { Document } from '../../parts/Document';
import { Headline } from '../../parts/Headline';
import { LinkPreview, type Preview } from '../LinkPreview';
import { ShopBar } from '../ShopBar';
import { CheckoutForm, type CheckoutFormProps } from './CheckoutForm';

function ClosedLink({ status, shop }: PayLinkOffer): VNode {
  return status === 'paid' ? (
    <Headline
      icon="check"
      tone="good"
      title="This link has been paid"
      detail="If you paid it, your order link was sent to you. You can also look it up."
    >
      <a class="button" href="/find">
        Find my order
      </a>
    </Headline>
  ) : (
    <Headline
      icon="link"
      title="This link was withdrawn"
      detail={`Ask ${shop.name} for a new one, or order from their store.`}
    >
      <a class="button" href={`/s/${shop.handle}`}>
        Browse the store
      </a>
    </Headline>
  );
}

export function PayLinkPage(
  props: PayLinkOffer & CheckoutFormProps & { preview: Preview },
): VNode {
  const { status, shop, preview } = props;
  return (
    <Document
      width="medium"
      title={preview.title}
      head={<LinkPreview {...preview} />}
    >
      <ShopBar
        shop={shop}
        back={`/s/${shop.handle}`}
        backLabel="Go to the store"
      />
      {status === 'open' ? (
        <main class="wrap stack">
          <h1>Pay for your order</h1>
          <CheckoutForm {...props} />
        </main>
      ) : (
        <main class="wrap stack">
          <ClosedLink {...props} />
        </main>
      )}
    </Document>
  );
}
