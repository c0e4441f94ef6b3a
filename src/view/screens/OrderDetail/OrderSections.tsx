import { memo, useDeferredValue, type ReactElement } from 'react';
import { DisputeCard, OrderTimeline } from '../../elements/order';
import type { ActionButtonsProps } from './actionProps';
import { BuyerCard } from './BuyerCard';
import { ClashNotice } from './ClashNotice';
import { OtherActions } from './OtherActions';
import { PaymentCard } from './PaymentCard';
import { SellerBill } from './SellerBill';
import { SummaryCard } from './SummaryCard';

export const OrderSections = memo(
  ({ order, onChoose }: ActionButtonsProps): ReactElement => {
    // The first screenful is painted before the rest is built.
    const painted = useDeferredValue(true, false);
    return (
      <>
        <SummaryCard order={order} />
        <ClashNotice order={order} onChoose={onChoose} />
        {order.dispute && (
          <DisputeCard dispute={order.dispute} viewer="seller" />
        )}
        <SellerBill order={order} />
        {painted && (
          <>
            <BuyerCard order={order} />
            <OrderTimeline order={order} />
            <PaymentCard order={order} />
            <OtherActions order={order} onChoose={onChoose} />
          </>
        )}
      </>
    );
  },
);
