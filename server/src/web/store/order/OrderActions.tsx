import {
  canOrderAgain,
  cartFrom,
  formatNaira,
  whyNotConfirmable,
  type Purchase,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import type { Form } from '../../forms';
import { Icon } from '../../parts/Icon';
import { packLines } from '../cart/cartLines';
import { MethodChoice } from '../checkout/MethodChoice';
import type { OrderProps } from './OrderStep';

type ActionProps = OrderProps & { form: Form };

function PayForm({ token, purchase, form }: ActionProps): VNode {
  return (
    <form class="stack" method="post" action={`/o/${token}`}>
      <MethodChoice
        form={form}
        methods={purchase.paymentMethods}
        preset={purchase.method}
      />
      <button class="button">
        <Icon name="lock" />
        Pay <span class="amount">{formatNaira(purchase.totalKobo)}</span>
      </button>
    </form>
  );
}

function OrderAgain({ purchase }: { purchase: Purchase }): VNode | null {
  const { lines, store } = purchase;
  return canOrderAgain(purchase) ? (
    <a
      class="button"
      href={`/s/${store.handle}/checkout?buy=${packLines(cartFrom(lines))}`}
    >
      Order again
    </a>
  ) : null;
}

/** The buttons to come, so that a buyer knows where to look for them. */
function NotYet({ purchase }: { purchase: Purchase }): VNode | null {
  const reason = whyNotConfirmable(purchase);
  return reason ? (
    <>
      <button class="button" disabled>
        I received it
      </button>
      {!purchase.actions.includes('dispute') && (
        <button class="button" disabled>
          Report a problem
        </button>
      )}
      <p class="quiet centred">{reason}</p>
    </>
  ) : null;
}

export function OrderActions(props: ActionProps): VNode {
  const { token, purchase } = props;
  const { actions } = purchase;
  return (
    <>
      {actions.includes('pay') && <PayForm {...props} />}
      {actions.includes('drop') && (
        <form class="stack" method="post" action={`/o/${token}/drop`}>
          <button class="button plain">Drop this order</button>
        </form>
      )}
      {actions.includes('confirm') && (
        <a
          class={purchase.status === 'shipped' ? 'button' : 'button outline'}
          href={`/o/${token}/confirm`}
        >
          I received it
        </a>
      )}
      {actions.includes('dispute') && (
        <a class="button outline" href={`/o/${token}/report`}>
          Report a problem
        </a>
      )}
      <NotYet purchase={purchase} />
      <OrderAgain purchase={purchase} />
    </>
  );
}
