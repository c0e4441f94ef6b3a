import { formatNaira, type PayLink } from '@rumfa/contract';
import { useDevice } from '../../../shared/context/ServicesContext';
import { useMyStore } from '../../../shared/redux/hooks';
import { describeLines } from '../../../shared/utils/describeLines';
import { toast, useCopy } from '../../elements';

/** What goes with a link, for the buyer to read. */
export function payLinkMessage(link: PayLink, storeName: string): string {
  const safety = link.protected
    ? ' This order is protected by Rumfa escrow.'
    : '';
  return `Pay ${storeName} ${formatNaira(link.totalKobo)} for ${describeLines(
    link.lines,
  )}.${safety}\n${link.url}`;
}

export function useLinkSharing(
  link: PayLink,
): Record<'whatsApp' | 'sheet' | 'copy', () => unknown> {
  const { share } = useDevice();
  const copy = useCopy();
  const message = payLinkMessage(link, useMyStore().name);
  return {
    whatsApp: () => share.whatsApp(message).catch(toast.failed),
    sheet: () => share.sheet(message).catch(toast.failed),
    copy: () => copy(link.url),
  };
}
