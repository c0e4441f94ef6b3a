import { isHeadlineRefund, type BuyerRefund } from '@rumfa/contract';
import type { VNode } from 'preact';
import { Notice } from '../../parts/Notice';
import type { OrderProps } from './OrderStep';

function Refund({
  token,
  purchase,
  refund,
}: OrderProps & { refund: BuyerRefund }): VNode {
  return (
    <>
      {!isHeadlineRefund(purchase, refund) && (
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
