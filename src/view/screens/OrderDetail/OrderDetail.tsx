import type { SellerAction } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../constants/routes';
import { Pending, Screen } from '../../elements';
import { OrderBones } from '../../elements/order';
import { ActionSheets } from './ActionSheets';
import { hasMainAction, MainActions } from './MainActions';
import { OrderSections } from './OrderSections';
import { useOrder } from './useOrder';

function OrderDetail({ orderRef }: { orderRef: string }): ReactElement {
  const query = useOrder(orderRef);
  const order = query.data;
  const [action, setAction] = useState<SellerAction | null>(null);
  return (
    <Screen
      title={`Order ${orderRef}`}
      onRefresh={query.refetch}
      footer={
        order &&
        hasMainAction(order) && (
          <MainActions order={order} onChoose={setAction} />
        )
      }
    >
      {order ? (
        <>
          <OrderSections order={order} onChoose={setAction} />
          <ActionSheets
            order={order}
            chosen={action}
            onClose={() => setAction(null)}
          />
        </>
      ) : (
        <Pending query={query} skeleton={<OrderBones />} />
      )}
    </Screen>
  );
}

// A notification can point this screen at another order; an open sheet must not follow.
export function OrderDetailScreen({
  route: { params },
}: ScreenProps<'OrderDetail'>): ReactElement {
  return <OrderDetail key={params.ref} orderRef={params.ref} />;
}
