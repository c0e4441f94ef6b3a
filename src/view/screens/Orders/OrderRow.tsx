import { useNavigation } from '@react-navigation/native';
import { lagosDay, type Order } from '@rumfa/contract';
import { memo, type ReactElement } from 'react';
import { useClock } from '../../../shared/utils/useClock';
import { OrderSlip } from '../../elements/order';
import { orderHint } from './orderHint';

export const OrderRow = memo(({ order }: { order: Order }): ReactElement => {
  const navigation = useNavigation();
  const today = useClock(lagosDay);
  return (
    <OrderSlip
      order={order}
      name={order.buyerName}
      hint={orderHint(order, today)}
      onPress={() => navigation.navigate('OrderDetail', { ref: order.ref })}
    />
  );
});
