import { purchaseWords, whatConfirmingDoes } from '@rumfa/contract';
import type { VNode } from 'preact';
import { Headline } from '../../parts/Headline';
import { OrderStep, type OrderProps } from './OrderStep';

export function ConfirmPage(order: OrderProps): VNode {
  const { token, purchase } = order;
  return (
    <OrderStep {...order} title="Confirm">
      <form class="card stack" method="post" action={`/o/${token}/confirm`}>
        <Headline
          icon="box"
          title={purchaseWords.confirmTitle}
          detail={whatConfirmingDoes(purchase)}
        />
        <button class="button">Yes, I received it</button>
        <a class="button outline" href={`/o/${token}`}>
          Not yet
        </a>
        {purchase.actions.includes('dispute') && (
          <a class="button plain" href={`/o/${token}/report`}>
            Report a problem
          </a>
        )}
      </form>
    </OrderStep>
  );
}
