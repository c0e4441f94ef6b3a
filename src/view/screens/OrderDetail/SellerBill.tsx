import { fellThrough, formatNaira, type Order } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { Divider, ValueRow } from '../../elements';
import { OrderBill, TotalRow } from '../../elements/order';

export function SellerBill({ order }: { order: Order }): ReactElement {
  if (fellThrough(order)) {
    return <OrderBill order={order} />;
  }
  return (
    <OrderBill order={order}>
      <ValueRow label="Total" value={formatNaira(order.totalKobo)} />
      <ValueRow label="Rumfa fee" value={`−${formatNaira(order.feeKobo)}`} />
      <Divider />
      <TotalRow
        label={order.paidAt ? 'Your share' : 'Your share, once paid'}
        kobo={order.sellerShareKobo}
      />
    </OrderBill>
  );
}
