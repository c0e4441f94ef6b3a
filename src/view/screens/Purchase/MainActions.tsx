import { useNavigation, useRoute } from '@react-navigation/native';
import {
  canOrderAgain,
  formatNaira,
  purchaseWords,
  whyNotConfirmable,
  type PaymentMethod,
  type Purchase,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../../constants/routes';
import { buyNowChosen } from '../../../shared/buyer';
import { useAppDispatch, useOnline } from '../../../shared/redux/hooks';
import { problemOf } from '../../../shared/services/apiError';
import { useStartPaymentMutation } from '../../../shared/services/purchaseService';
import { Button, Notice, Text, layout } from '../../elements';
import { usePaymentPage } from '../../elements/buyer';
import type { OpensSheets, PurchaseProps } from './purchaseProps';

type PayProps = PurchaseProps & { method: PaymentMethod };

function PayButton({ buyerToken, purchase, method }: PayProps): ReactElement {
  const online = useOnline();
  const openPaymentPage = usePaymentPage();
  const [startPayment, { data: started, error, isLoading, isUninitialized }] =
    useStartPaymentMutation();
  const { params } = useRoute<ScreenProps<'Purchase'>['route']>();
  const unreached = isUninitialized
    ? params.unreached
    : started?.checkoutUrl === null;

  async function pay(): Promise<void> {
    const { data } = await startPayment({ buyerToken, method });
    if (data) {
      openPaymentPage(data);
    }
  }

  return (
    <>
      {online && unreached && (
        <Notice tone="bad" detail={purchaseWords.paymentPageUnreached} />
      )}
      {online && error && (
        <Notice tone="bad" detail={problemOf(error).message} />
      )}
      <Button
        icon="lock"
        label={`Pay ${formatNaira(purchase.totalKobo)}`}
        busy={isLoading}
        disabled={!online}
        onPress={pay}
      />
    </>
  );
}

function OrderAgainButton({
  purchase: {
    lines,
    store: { handle },
  },
}: {
  purchase: Purchase;
}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (
    <Button
      label="Order again"
      disabled={!useOnline()}
      onPress={() => {
        dispatch(buyNowChosen({ handle, lines }));
        navigation.navigate('Checkout', { handle, buyNow: true });
      }}
    />
  );
}

export function hasMainActions(purchase: Purchase): boolean {
  return (
    canOrderAgain(purchase) ||
    whyNotConfirmable(purchase) !== null ||
    purchase.actions.some(action =>
      ['pay', 'confirm', 'dispute'].includes(action),
    )
  );
}

export function MainActions({
  onOpen,
  ...paying
}: PayProps & OpensSheets): ReactElement {
  const { purchase } = paying;
  const online = useOnline();
  const canReport = purchase.actions.includes('dispute');
  const canConfirm = purchase.actions.includes('confirm');
  const notYet = whyNotConfirmable(purchase);
  const obstacle = online ? notYet : 'Connect to act on this order';
  return (
    <>
      {obstacle && (
        <Text variant="caption" centered>
          {obstacle}
        </Text>
      )}
      {purchase.actions.includes('pay') && <PayButton {...paying} />}
      {(canReport || canConfirm || notYet) && (
        <View style={layout.wrap}>
          {(canReport || notYet) && (
            <Button
              style={layout.grow}
              disabled={!online || !canReport}
              kind="outline"
              label="Report a problem"
              onPress={() => onOpen('dispute')}
            />
          )}
          {(canConfirm || notYet) && (
            <Button
              style={layout.grow}
              disabled={!online || !canConfirm}
              kind={purchase.status === 'shipped' ? 'filled' : 'outline'}
              label="I received it"
              onPress={() => onOpen('confirm')}
            />
          )}
        </View>
      )}
      {canOrderAgain(purchase) && <OrderAgainButton purchase={purchase} />}
    </>
  );
}
