import { formatNaira, shopWords } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { changesRead, type QuotedCart } from '../../../shared/buyer';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { Button } from '../Button';
import { Notice } from '../Notice';

export function ChangesNotice({
  cart,
  totalKobo,
}: {
  cart: QuotedCart;
  totalKobo: number;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  if (cart.changes.length === 0) {
    return null;
  }
  const total =
    totalKobo > 0 ? [`The total is now ${formatNaira(totalKobo)}`] : [];
  return (
    <Notice
      tone="waiting"
      icon="alert"
      title={shopWords.changed}
      detail={[...cart.changes, ...total]
        .map(change => `${change}.`)
        .join('\n')}
    >
      <Button
        kind="outline"
        size="small"
        label="Got it"
        onPress={() => dispatch(changesRead(cart.name))}
      />
    </Notice>
  );
}
