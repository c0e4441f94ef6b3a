import { useNavigation } from '@react-navigation/native';
import type { PaymentMethod } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../constants/routes';
import { usePurchase } from '../../../shared/buyer';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { api } from '../../../shared/services/api';
import { useBuyerEvents } from '../../../shared/services/useBuyerEvents';
import { Card, IconButton, Pending, Screen } from '../../elements';
import { MethodChoice } from '../../elements/buyer';
import { DisputeCard, OrderBones, OrderTimeline } from '../../elements/order';
import { MainActions, hasMainActions } from './MainActions';
import { MoneyCard } from './MoneyCard';
import { Particulars } from './Particulars';
import type { PurchaseProps, SheetName } from './purchaseProps';
import { PurchaseSheets } from './PurchaseSheets';

function OrderStatus({
  onRefresh,
  ...order
}: PurchaseProps & { onRefresh(): unknown }): ReactElement {
  const { buyerToken, purchase } = order;
  const { actions, dispute, store } = purchase;
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [method = purchase.method, setMethod] = useState<PaymentMethod>();
  return (
    <Screen
      title={purchase.ref}
      subtitle={store.name}
      actions={
        <IconButton
          icon="chat"
          label="Chat with the seller"
          onPress={() =>
            navigation.navigate('BuyerChat', {
              handle: store.handle,
              buyerToken,
            })
          }
        />
      }
      onRefresh={onRefresh}
      footer={
        hasMainActions(purchase) && (
          <MainActions {...order} method={method} onOpen={setSheet} />
        )
      }
    >
      <MoneyCard purchase={purchase} onOpen={setSheet} />
      {actions.includes('pay') && (
        <Card>
          <MethodChoice
            methods={purchase.paymentMethods}
            value={method}
            onChange={setMethod}
          />
        </Card>
      )}
      {dispute && <DisputeCard dispute={dispute} viewer="buyer" />}
      <OrderTimeline order={purchase} />
      <Particulars purchase={purchase} onOpen={setSheet} />
      <PurchaseSheets {...order} open={sheet} onClose={() => setSheet(null)} />
    </Screen>
  );
}

export function PurchaseScreen({
  navigation,
  route,
}: ScreenProps<'Purchase'>): ReactElement {
  const { buyerToken } = route.params;
  const dispatch = useAppDispatch();
  const query = usePurchase(buyerToken);
  // Unlike a refetch, this is not lost while an older answer is still on its way.
  const catchUp = (): unknown =>
    dispatch(api.util.invalidateTags(['Purchases']));
  useBuyerEvents(
    { buyerToken: query.data && buyerToken },
    { connected: catchUp, 'order:update': catchUp },
  );

  if (query.data) {
    return (
      <OrderStatus
        key={buyerToken}
        buyerToken={buyerToken}
        purchase={query.data}
        onRefresh={query.refetch}
      />
    );
  }
  return (
    <Screen title="Your order">
      <Pending
        query={query}
        skeleton={<OrderBones />}
        missing={{
          icon: 'receipt',
          title: 'We could not find that order',
          detail:
            'The link may be cut short. Find the order with your phone number instead.',
          action: {
            label: 'My orders',
            onPress: () => navigation.popTo('Purchases'),
          },
        }}
      />
    </Screen>
  );
}
