import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../constants/routes';
import { useQuotedCart, useShop } from '../../../shared/buyer';
import { Pending, Screen } from '../../elements';
import { EmptyCart } from '../../elements/buyer';
import { CheckoutForm } from './CheckoutForm';

export function CheckoutScreen({
  route: { params },
}: ScreenProps<'Checkout'>): ReactElement {
  const shop = useShop(params.handle);
  const cart = useQuotedCart(params);
  const { lines, quote } = cart;
  // The cart empties as this screen makes way for the new order.
  const leaving = !useIsFocused();

  if (lines.length > 0 && shop.data && quote.data) {
    return <CheckoutForm shop={shop.data} cart={cart} quote={quote.data} />;
  }
  return (
    <Screen title="Checkout" subtitle={shop.data?.name}>
      {lines.length > 0 && <Pending query={shop.data ? quote : shop} />}
      {lines.length === 0 && !leaving && <EmptyCart cart={cart} />}
    </Screen>
  );
}
