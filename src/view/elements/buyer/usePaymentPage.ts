import { purchaseWords, type PaymentStart } from '@rumfa/contract';
import { useDevice } from '../../../shared/context/ServicesContext';
import { toast } from '../toast';

function sayUnreached(): void {
  toast.failed(purchaseWords.paymentPageUnreached);
}

/** Opens the processor's page in the system browser, if it gave one. */
export function usePaymentPage(): (start: PaymentStart) => void {
  const { links } = useDevice();
  return ({ checkoutUrl }) => {
    if (checkoutUrl) {
      links.open(checkoutUrl).catch(sayUnreached);
    }
  };
}
