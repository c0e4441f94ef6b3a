import { protectionNote, totalOf } from '@rumfa/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../constants/routes';
import { lineSet, useQuotedCart, useShop } from '../../../shared/buyer';
import { useAppDispatch, useOnline } from '../../../shared/redux/hooks';
import { Notice, Screen, Text } from '../../elements';
import {
  ChangesNotice,
  EmptyCart,
  ShopNotices,
  TotalBar,
  UnansweredNotice,
} from '../../elements/buyer';
import { CartRow } from './CartRow';

export function ShopCartScreen({
  navigation,
  route,
}: ScreenProps<'ShopCart'>): ReactElement {
  const { handle } = route.params;
  const dispatch = useAppDispatch();
  const online = useOnline();
  const { data: shop, refetch } = useShop(handle);
  const cart = useQuotedCart({ handle });
  const { lines, quote, problemWith } = cart;
  const totalKobo = totalOf(lines);
  const header = { title: 'Your cart', subtitle: shop?.name };

  if (lines.length === 0) {
    return (
      <Screen {...header}>
        <EmptyCart cart={cart} />
      </Screen>
    );
  }

  const footer = (
    <>
      {!online && (
        <Text variant="caption" centered>
          Your cart is saved. Connect to check out.
        </Text>
      )}
      <TotalBar
        totalKobo={totalKobo}
        feeToCome={
          Boolean(shop?.deliveryAreas.length) &&
          lines.some(line => line.kind !== 'service')
        }
        action={{
          label: 'Check out',
          disabled:
            !online || Boolean(shop?.closedNotice) || lines.some(problemWith),
          onPress: () => navigation.navigate('Checkout', { handle }),
        }}
      />
    </>
  );

  return (
    <Screen
      {...header}
      footer={footer}
      onRefresh={() => Promise.all([refetch(), quote.refetch()])}
    >
      {shop && <ShopNotices shop={shop} />}
      <UnansweredNotice handle={handle} />
      {online && quote.error !== undefined && (
        <Notice
          tone="waiting"
          icon="alert"
          title="We could not check prices and stock"
          detail="Checkout checks them again, before you pay."
        />
      )}
      <ChangesNotice cart={cart} totalKobo={totalKobo} />
      {lines.map(line => (
        <CartRow
          key={[line.itemId, line.optionId, line.note].join()}
          line={line}
          problem={problemWith(line)}
          onOpen={() =>
            navigation.popTo('Shop', {
              handle,
              itemId: line.itemId ?? undefined,
            })
          }
          onChange={qty =>
            dispatch(lineSet({ handle, line: { ...line, qty } }))
          }
        />
      ))}
      {quote.data && <Notice {...protectionNote(quote.data.protected)} />}
    </Screen>
  );
}
