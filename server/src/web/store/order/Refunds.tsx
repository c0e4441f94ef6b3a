import type { BuyerRefund } from '@rumfa/contract';
import type { VNode } from 'preact';
import { Notice } from '../../parts/Notice';
import type { OrderProps } from './OrderStep';

function Refund({
  token,
  purchase,
  refund,
}: OrderProps & { refund: BuyerRefund }): VNode {
  const { refunds, money } = purchase;
  const isHeadline = refunds.length === 1 && refund.title === money.title;
  return (
    <>
      {!isHeadline && (
        <Notice tone={refund.tone} icon="refund" title={refund.title}>
          <p>{refund.detail}</p>
        </Notice>
      )}
      {refund.status === 'needs_account' && (
        <a class="button" href={`/o/${token}/refund`}>
          Give your bank details
        </a>
      )}
      {refund.status === 'claimable' && refund.claimUrl && (
        <a class="button" href={refund.claimUrl}>
          Claim your refund
        </a>
      )}
    </>
  );
}

export function Refunds(order: OrderProps): VNode {
  return (
    <>
      {order.purchase.refunds.map(refund => (
        <Refund {...order} refund={refund} />
      ))}
    </>
  );
}
