import { parsePhone } from './contact';
import type { Order } from './orders';
import { foldText } from './text';

/** An order is found when this text holds every word of the search. */
export function orderSearchText({
  ref,
  buyerName,
  buyerPhone,
}: Pick<Order, 'ref' | 'buyerName' | 'buyerPhone'>): string {
  const localPhone = buyerPhone.replace('+234', '0');
  return foldText(`${ref} ${buyerName} ${buyerPhone} ${localPhone}`);
}

export function orderSearchWords(typed: string): string[] {
  return foldText(parsePhone(typed) ?? typed).split(' ');
}
