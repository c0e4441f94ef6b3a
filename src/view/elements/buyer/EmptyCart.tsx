import { StackActions, useNavigation } from '@react-navigation/native';
import { shopWords } from '@rumfa/contract';
import type { ReactElement } from 'react';
import type { QuotedCart } from '../../../shared/buyer';
import { EmptyNotice } from '../EmptyNotice';
import { ChangesNotice } from './ChangesNotice';

export function EmptyCart({ cart }: { cart: QuotedCart }): ReactElement {
  const navigation = useNavigation();
  const { handle } = cart.name;
  return (
    <>
      <ChangesNotice cart={cart} totalKobo={0} />
      <EmptyNotice
        {...shopWords.emptyCart}
        action={{
          label: 'Browse the store',
          onPress: () =>
            navigation.dispatch(StackActions.popTo('Shop', { handle })),
        }}
      />
    </>
  );
}
