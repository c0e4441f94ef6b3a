import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { MyOrder } from '../../../shared/buyer';
import { useOnline } from '../../../shared/redux/hooks';
import { usePurchaseQuery } from '../../../shared/services/purchaseService';
import { OrderSlip, type OrderHint } from '../../elements/order';

const hints: Record<NonNullable<MyOrder['task']>, OrderHint> = {
  pay: { icon: 'clock', label: 'Pay for it or drop it', tone: 'waiting' },
  confirm: { icon: 'box', label: 'Confirm once you have it', tone: 'accent' },
  collectRefund: {
    icon: 'refund',
    label: 'A refund is waiting for you',
    tone: 'waiting',
  },
};

const STALE: OrderHint = {
  icon: 'refresh',
  label: 'Not updated. Pull down to retry',
  tone: 'neutral',
};

export const MyOrderRow = memo(
  ({ order }: { order: MyOrder }): ReactElement => {
    const { buyerToken, lines, status, storeName, task } = order;
    const navigation = useNavigation();
    // Fetching an order brings its kept copy up to date. Even a lapsed one can gain a refund.
    const { isError } = usePurchaseQuery(buyerToken, {
      skip: status === 'completed' && lines !== undefined && !task,
    });
    const staleHint = useOnline() && isError ? STALE : undefined;
    return (
      <OrderSlip
        order={order}
        name={storeName}
        hint={staleHint ?? (task ? hints[task] : undefined)}
        onPress={() => navigation.navigate('Purchase', { buyerToken })}
      />
    );
  },
);
