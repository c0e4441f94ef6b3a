import {
  problemReportSchema,
  purchaseWords,
  whatConfirmingDoes,
  whatReportingDoes,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useOnline } from '../../../shared/redux/hooks';
import { useActOnPurchaseMutation } from '../../../shared/services/purchaseService';
import { ConfirmSheet } from '../../elements';
import { DropSheet } from '../../elements/buyer';
import { OfflineNotice, StatementSheet } from '../../elements/order';
import type { PurchaseProps, SheetName } from './purchaseProps';
import { ReceiptSheet } from './ReceiptSheet';
import { RefundAccountSheet } from './RefundAccountSheet';

interface PurchaseSheetsProps extends PurchaseProps {
  open: SheetName | null;
  onClose(): void;
}

export function PurchaseSheets({
  open,
  ...sheet
}: PurchaseSheetsProps): ReactElement {
  const { buyerToken, purchase, onClose } = sheet;
  const [act] = useActOnPurchaseMutation();
  return (
    <>
      <ConfirmSheet
        visible={open === 'confirm'}
        title={purchaseWords.confirmTitle}
        message={whatConfirmingDoes(purchase)}
        confirmLabel="Yes, I received it"
        cancelLabel="Not yet"
        disabled={!useOnline()}
        onConfirm={() => act({ buyerToken, action: 'confirm' }).unwrap()}
        onClose={onClose}
      >
        <OfflineNotice />
      </ConfirmSheet>
      <StatementSheet
        visible={open === 'dispute'}
        title="Report a problem"
        intro={whatReportingDoes(purchase)}
        label="What went wrong?"
        wordsSchema={problemReportSchema.shape.reason}
        evidenceRoute={`/api/purchases/${buyerToken}/evidence`}
        sendLabel="Send report"
        onSend={(reason, photos) =>
          act({
            buyerToken,
            action: 'dispute',
            data: { reason, photos },
          }).unwrap()
        }
        onClose={onClose}
      />
      <DropSheet {...sheet} visible={open === 'drop'} />
      <RefundAccountSheet {...sheet} visible={open === 'giveRefundAccount'} />
      {purchase.paidAt !== null && (
        <ReceiptSheet
          purchase={purchase}
          paidAt={purchase.paidAt}
          visible={open === 'receipt'}
          onClose={onClose}
        />
      )}
    </>
  );
}
