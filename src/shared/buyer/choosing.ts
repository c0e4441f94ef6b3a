import {
  CART_FULL,
  MAX_CART_LINES,
  findLine,
  nameWithOption,
  qtySchema,
  unitsIn,
  type OrderLine,
  type ShopItem,
} from '@rumfa/contract';

export type Choice = Pick<OrderLine, 'optionId' | 'qty' | 'note'>;

export function lineOf(
  item: ShopItem,
  { optionId, qty, note }: Choice,
): OrderLine {
  const option = item.options.find(({ id }) => id === optionId);
  return {
    kind: item.type,
    itemId: item.id,
    optionId: option?.id ?? null,
    nameSnapshot: nameWithOption(item.name, option?.name ?? null),
    photoUrl: item.photos[0] ?? null,
    unitKobo: (option ?? item).priceKobo,
    qty,
    note: note || null,
  };
}

/** The line with as many again as the cart already has of it. */
export function addedTo(cart: OrderLine[], line: OrderLine): OrderLine {
  return { ...line, qty: line.qty + (findLine(cart, line)?.qty ?? 0) };
}

/** Why the cart cannot take this much more of the item, or null when it can. */
export function obstacleToAdding(
  cart: OrderLine[],
  item: ShopItem,
  line: OrderLine,
): string | null {
  const { stock } = item.options.find(({ id }) => id === line.optionId) ?? item;
  const held = unitsIn(
    cart.filter(
      ({ itemId, optionId }) =>
        itemId === item.id && optionId === line.optionId,
    ),
  );
  if (stock !== null && held + line.qty > stock) {
    const inCart = held > 0 ? `, and your cart has ${held}` : '';
    return stock === 0 ? 'Sold out' : `Only ${stock} left${inCart}`;
  }
  if (!findLine(cart, line) && cart.length >= MAX_CART_LINES) {
    return CART_FULL;
  }
  const { error } = qtySchema.safeParse(addedTo(cart, line).qty);
  return error?.issues[0]?.message ?? null;
}
