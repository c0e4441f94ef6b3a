import { skipToken } from '@reduxjs/toolkit/query';
import {
  cartFrom,
  findLine,
  type OrderLine,
  type Purchase,
  type Quote,
  type Shop,
} from '@rumfa/contract';
import { useAppSelector } from '../redux/hooks';
import { useKept, type QueryView } from '../redux/keptQueries';
import { keptPurchases, usePurchaseQuery } from '../services/purchaseService';
import {
  keptShops,
  useQuoteQuery,
  useShopQuery,
  type CartName,
} from '../services/shopService';
import { selectCart, type KeptCart } from './carts';

export function useShop(handle: string): QueryView<Shop> {
  return useKept(keptShops, handle, useShopQuery(handle));
}

export function usePurchase(buyerToken: string): QueryView<Purchase> {
  return useKept(keptPurchases, buyerToken, usePurchaseQuery(buyerToken));
}

export function useCartLines(handle: string): OrderLine[] {
  return useAppSelector(state => selectCart(state, { handle }).lines);
}

export interface QuotedCart extends KeptCart {
  name: CartName;
  /** The latest quote, which may be a tap behind the lines. */
  quote: QueryView<Quote>;
  problemWith(line: OrderLine): string | undefined;
}

/** The cart, kept up with the store's prices and stock while it is shown. */
export function useQuotedCart(name: CartName): QuotedCart {
  const cart = useAppSelector(state => selectCart(state, name));
  const quote = useQuoteQuery(
    cart.lines.length > 0
      ? { ...name, lines: cartFrom(cart.lines) }
      : skipToken,
  );
  return {
    ...cart,
    name,
    quote,
    problemWith(line) {
      const quoted = findLine(quote.data?.lines ?? [], line);
      return quoted?.problem && line.qty >= quoted.qty
        ? quoted.problem
        : undefined;
    },
  };
}
