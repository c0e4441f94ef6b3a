import { formatNaira, methodLabels } from '@rumfa/contract';
import type { VNode } from 'preact';
import { Headline } from '../../parts/Headline';
import { Icon } from '../../parts/Icon';
import { OrderLines, Total } from '../../parts/OrderLines';
import { ProtectionNotice } from '../Notices';
import { OrderLink } from './OrderLink';
import { OrderStep, type OrderProps } from './OrderStep';

export function PlacedPage({
  checkoutUrl,
  ...order
}: OrderProps & { checkoutUrl: string }): VNode {
  const { purchase } = order;
  const method = methodLabels[purchase.method].toLowerCase();
  return (
    <OrderStep {...order} title="Pay">
      <div class="card stack">
        <Headline
          icon="wallet"
          title="One step left"
          detail={`Pay by ${method}. We then send you this link, for following your order.`}
        />
        <OrderLink url={purchase.url} />
      </div>
      <section class="card stack">
        <h2 class="typed">{purchase.store.name}</h2>
        <OrderLines lines={purchase.lines} />
        <Total kobo={purchase.totalKobo} />
      </section>
      <ProtectionNotice isProtected={purchase.protected} />
      <a class="button plain" href={`/o/${order.token}`}>
        Pay another way
      </a>
      <div class="action-bar">
        <a class="button" href={checkoutUrl}>
          <Icon name="lock" />
          Pay <span class="amount">{formatNaira(purchase.totalKobo)}</span>
        </a>
      </div>
    </OrderStep>
  );
}
