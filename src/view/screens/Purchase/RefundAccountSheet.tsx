import { bankAccountSchema, purchaseWords } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useActOnPurchaseMutation } from '../../../shared/services/purchaseService';
import { BankFields, Sheet, Text, useSchemaForm } from '../../elements';
import { OnlineSubmit } from '../../elements/store';
import type { PurchaseSheetProps } from './purchaseProps';

export function RefundAccountSheet({
  buyerToken,
  visible,
  onClose,
}: PurchaseSheetProps): ReactElement {
  const [act] = useActOnPurchaseMutation();
  const form = useSchemaForm(
    bankAccountSchema,
    { bankCode: '', accountNumber: '' },
    async data => {
      await act({ buyerToken, action: 'refund-account', data }).unwrap();
      onClose();
    },
  );
  return (
    <Sheet
      visible={visible}
      title={purchaseWords.refundAccount.title}
      onClose={() => form.busy || onClose()}
      footer={<OnlineSubmit form={form} label="Send my refund here" />}
    >
      <Text color="grey">{purchaseWords.refundAccount.detail}</Text>
      <BankFields control={form.control} buyerToken={buyerToken} />
      <Text variant="caption">
        Check each digit: a refund cannot be sent twice.
      </Text>
    </Sheet>
  );
}
