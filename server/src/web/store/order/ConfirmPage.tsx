import { formatNaira } from '@rumfa/contract';
import type { VNode } from 'preact';
import { Headline } from '../../parts/Headline';
import { OrderStep, type OrderProps } from './OrderStep';

export function ConfirmPage(order: OrderProps): VNode {
  const { token, purchase } = order;
  const amount = formatNaira(purchase.totalKobo);
  const { name } = purchase.store;
  const effect =
    purchase.escrow === 'held'
      ? `This releases ${amount} to ${name}`
      : `This completes your ${amount} order with ${name}`;
  const closing =
    purchase.status === 'disputed' ? ' and closes your report' : '';
  return (
    <OrderStep {...order} title="Confirm">
      <form class="card stack" method="post" action={`/o/${token}/confirm`}>
        <Headline
          icon="box"
          title="Did you get what you ordered?"
          detail={`${effect}${closing}. It cannot be undone, so check everything first.`}
        />
        <button class="button">Yes, I received it</button>
        <a class="button outline" href={`/o/${token}`}>
          Not yet
        </a>
      </form>
    </OrderStep>
  );
}
