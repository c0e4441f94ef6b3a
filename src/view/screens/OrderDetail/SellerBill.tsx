import { formatNaira, type Order, type OrderStatus } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { Divider, ValueRow } from '../../elements';
import { OrderBill, TotalRow } from '../../elements/order';

const EARNS_NOTHING: OrderStatus[] = ['refunded', 'cancelled', 'expired'];

export function SellerBill({ order }: { order: Order }): ReactElement {
  if (EARNS_NOTHING.includes(order.status)) {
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
