import { formatNaira, type Purchase } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useOnline } from '../../../shared/redux/hooks';
import { useActOnPurchaseMutation } from '../../../shared/services/purchaseService';
import { ConfirmSheet } from '../ConfirmSheet';
import { OfflineNotice } from '../order';

interface DropSheetProps {
  buyerToken: string;
  purchase: Purchase;
  visible: boolean;
  onClose(): void;
}

export function DropSheet({
  buyerToken,
  purchase,
  ...sheet
}: DropSheetProps): ReactElement {
  const [act] = useActOnPurchaseMutation();
  const amount = formatNaira(purchase.totalKobo);
  return (
    <ConfirmSheet
      {...sheet}
      kind="danger"
      title="Drop this order?"
      message={`Your ${amount} order with ${purchase.store.name} is cancelled. If a payment for it arrives late, it goes back to you in full.`}
      confirmLabel="Drop it"
      cancelLabel="Keep it"
      disabled={!useOnline()}
      onConfirm={() => act({ buyerToken, action: 'drop' }).unwrap()}
    >
      <OfflineNotice />
    </ConfirmSheet>
  );
}
