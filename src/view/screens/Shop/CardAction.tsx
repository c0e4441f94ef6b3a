import {
  CART_FULL,
  MAX_CART_LINES,
  MAX_LINE_QTY,
  findLine,
  type ShopItem,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { lineOf, lineSet, selectCart } from '../../../shared/buyer';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { Button, Stepper, toast } from '../../elements';

interface CardActionProps {
  handle: string;
  item: ShopItem;
  onChoose(): void;
}

export function CardAction({
  handle,
  item,
  onChoose,
}: CardActionProps): ReactElement {
  const dispatch = useAppDispatch();
  const held = useAppSelector(
    state =>
      findLine(selectCart(state, { handle }).lines, { itemId: item.id })?.qty,
  );
  const isFull = useAppSelector(
    state => selectCart(state, { handle }).lines.length >= MAX_CART_LINES,
  );

  function hold(qty: number): void {
    const line = lineOf(item, { optionId: null, note: null, qty });
    dispatch(lineSet({ handle, line }));
  }

  if (item.options.length > 0) {
    return (
      <Button
        size="small"
        kind="outline"
        label="Choose"
        spokenLabel={`Choose ${item.name}`}
        disabled={item.stock === 0}
        onPress={onChoose}
      />
    );
  }
  return held ? (
    <Stepper
      label={item.name}
      value={held}
      max={Math.min(item.stock ?? Infinity, MAX_LINE_QTY)}
      onChange={hold}
    />
  ) : (
    <Button
      size="small"
      kind="outline"
      icon="plus"
      label="Add"
      spokenLabel={`Add ${item.name} to cart`}
      disabled={item.stock === 0}
      onPress={() => (isFull ? toast.failed(CART_FULL) : hold(1))}
    />
  );
}
