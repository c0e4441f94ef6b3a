import { CommonActions, useNavigation } from '@react-navigation/native';
import {
  DELIVERY_HINT,
  buyerDetailsSchema,
  cartFrom,
  deliveryWays,
  hasBooking,
  mustChooseWay,
  totalOf,
  type BuyerDetails,
  type DeliveryWay,
  type PlacedOrder,
  type Quote,
  type Shop,
} from '@rumfa/contract';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import type { z } from 'zod';
import {
  detailsTyped,
  placeOrder,
  selectProfile,
  type QuotedCart,
} from '../../../shared/buyer';
import { useAppDispatch } from '../../../shared/redux/hooks';
import type { RootState } from '../../../shared/redux/types';
import { useSchemaForm, type SchemaForm } from '../../elements';
import { usePaymentPage } from '../../elements/buyer';

export type DetailsForm = SchemaForm<
  z.input<typeof buyerDetailsSchema>,
  BuyerDetails
>;

const detailsWithWaySchema = buyerDetailsSchema.extend({
  delivery: buyerDetailsSchema.shape.delivery.refine(Boolean, DELIVERY_HINT),
});

export interface Sale {
  shop: Shop;
  cart: QuotedCart;
  /** Without delivery, which is added as the buyer chooses. */
  quote: Quote;
}

interface CheckoutState {
  form: DetailsForm;
  ways: DeliveryWay[];
  way: DeliveryWay | undefined;
  totalKobo: number;
}

/** Shows the order in place of the cart and checkout, so that Back leads to the store. */
function useShowOrder(): (placed: PlacedOrder) => void {
  const navigation = useNavigation();
  return ({ buyerToken, checkoutUrl }) =>
    navigation.dispatch(state => {
      const order = {
        key: `Purchase-${buyerToken}`,
        name: 'Purchase',
        params: { buyerToken, unreached: !checkoutUrl },
      };
      const kept = state.routes.filter(
        ({ key, name }) =>
          name !== 'ShopCart' && name !== 'Checkout' && key !== order.key,
      );
      return CommonActions.reset({
        ...state,
        routes: [...kept, order],
        index: kept.length,
      });
    });
}

export function useCheckout({ shop, cart, quote }: Sale): CheckoutState {
  const dispatch = useAppDispatch();
  const showOrder = useShowOrder();
  const openPaymentPage = usePaymentPage();
  // Read without subscribing, since each keystroke is remembered.
  const { details, viewerKey } = selectProfile(
    useStore<RootState>().getState(),
  );
  const ways = deliveryWays(shop, quote);
  const method = shop.paymentMethods.includes(details.method)
    ? details.method
    : shop.paymentMethods[0];
  const form: DetailsForm = useSchemaForm(
    mustChooseWay(ways) ? detailsWithWaySchema : buyerDetailsSchema,
    { ...details, method, delivery: null, bookedFor: null },
    place,
  );
  const delivery = form.watch('delivery');
  const way = ways.find(({ id }) => id === (delivery ?? ''));
  const totalKobo = totalOf(cart.lines) + (way?.feeKobo ?? 0);

  async function place(checked: BuyerDetails): Promise<void> {
    const checkout = {
      ...checked,
      delivery: way?.id || null,
      bookedFor: hasBooking(quote) ? checked.bookedFor : null,
      lines: cartFrom(cart.lines),
      totalSeenKobo: totalKobo,
      viewerKey,
    };
    const summary = {
      storeName: shop.name,
      fulfilment: quote.fulfilment,
      totalKobo,
      createdAt: new Date().toISOString(),
    };
    const placed = await dispatch(
      placeOrder({ ...cart.name, checkout, summary }),
    );
    showOrder(placed);
    openPaymentPage(placed);
  }

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => dispatch(detailsTyped({ ...values })),
      }),
    [dispatch, subscribe],
  );

  return { form, ways, way, totalKobo };
}
