import { formatNaira, type PayLink } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useOnline } from '../../../shared/redux/hooks';
import { useWithdrawPayLinkMutation } from '../../../shared/services/payLinkService';
import { ConfirmSheet, toast } from '../../elements';
import { OfflineNotice } from '../../elements/order';

export function WithdrawSheet({
  link,
  onClose,
}: {
  link: PayLink;
  onClose(): void;
}): ReactElement {
  const [withdraw] = useWithdrawPayLinkMutation();
  const online = useOnline();
  return (
    <ConfirmSheet
      visible
      title="Withdraw this link?"
      message={`Nobody can pay its ${formatNaira(
        link.totalKobo,
      )} after this. You can always make a new one.`}
      kind="danger"
      confirmLabel="Withdraw"
      disabled={!online}
      onConfirm={async () => {
        await withdraw(link.id).unwrap();
        toast.done('Link withdrawn');
      }}
      onClose={onClose}
    >
      <OfflineNotice />
    </ConfirmSheet>
  );
}
