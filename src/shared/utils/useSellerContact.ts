import { formatPhone } from '@rumfa/contract';
import { useAppSelector } from '../redux/hooks';
import { selectSeller } from '../redux/slices/session';

/** The phone number or e-mail address that the seller signs in with. */
export function useSellerContact(): string {
  const seller = useAppSelector(selectSeller);
  return seller?.phone ? formatPhone(seller.phone) : seller?.email ?? '';
}
