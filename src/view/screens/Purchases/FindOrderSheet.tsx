import { countOf, purchaseWords, type Contact } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import {
  useFindPurchasesMutation,
  useRequestOrderCodeMutation,
} from '../../../shared/services/purchaseService';
import { Notice, Sheet, toast } from '../../elements';
import { OfflineNotice } from '../../elements/order';
import { CodeForm } from './CodeForm';
import { ContactForm } from './ContactForm';

interface FindOrderSheetProps {
  visible: boolean;
  onClose(): void;
}

export function FindOrderSheet({
  visible,
  onClose,
}: FindOrderSheetProps): ReactElement {
  const [requestCode] = useRequestOrderCodeMutation();
  const [findPurchases] = useFindPurchasesMutation();
  const [sent, setSent] = useState<{ contact: Contact; sentAt: number }>();
  const [noneFound, setNoneFound] = useState(false);

  async function sendCode(contact: Contact): Promise<void> {
    await requestCode(contact).unwrap();
    setNoneFound(false);
    setSent({ contact, sentAt: Date.now() });
  }

  async function find(contact: Contact, code: string): Promise<void> {
    const { length } = (await findPurchases({ ...contact, code }).unwrap())
      .data;
    setSent(undefined);
    setNoneFound(length === 0);
    if (length > 0) {
      onClose();
      toast.done(`Found ${countOf(length, 'order')}`);
    }
  }

  return (
    <Sheet
      visible={visible}
      title={sent ? 'Enter your code' : 'Find my order'}
      onClose={onClose}
    >
      <OfflineNotice />
      {noneFound && (
        <Notice tone="waiting" icon="search" {...purchaseWords.noneFound} />
      )}
      {sent ? (
        <CodeForm
          {...sent}
          onFind={code => find(sent.contact, code)}
          onResend={() => sendCode(sent.contact)}
          onBack={() => setSent(undefined)}
        />
      ) : (
        <ContactForm onSend={sendCode} />
      )}
    </Sheet>
  );
}
