import {
  CODE_RESEND_SECONDS,
  bankAccountSchema,
  codeFormSchema,
  type BankAccount,
} from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { useMyStore } from '../../../shared/redux/hooks';
import { useChangeStoreMutation } from '../../../shared/services/accountService';
import { useSendPayoutCodeMutation } from '../../../shared/services/settingsService';
import {
  Button,
  Card,
  CodeField,
  PayoutAccountFields,
  ResendButton,
  Screen,
  UnsavedGuard,
  accountConfirmation,
  toast,
  useSchemaForm,
} from '../../elements';
import { OnlineSubmit } from '../../elements/store';
import { CodePrompt } from './CodePrompt';

const confirmedAccount = bankAccountSchema.extend(accountConfirmation);
const blank = { bankCode: '', accountNumber: '', accountConfirmed: false };

export function ChangeAccount({ onDone }: { onDone(): void }): ReactElement {
  const store = useMyStore();
  const [sendPayoutCode] = useSendPayoutCodeMutation();
  const [changeStore] = useChangeStoreMutation();
  const [chosen, setChosen] = useState<BankAccount | null>(null);
  const [sentAt, setSentAt] = useState(0);

  async function sendCode(): Promise<void> {
    await sendPayoutCode().unwrap();
    setSentAt(Date.now());
  }

  const anotherAccount = confirmedAccount.refine(
    ({ bankCode, accountNumber }) =>
      bankCode !== store.bankCode || accountNumber !== store.accountNumber,
    { error: 'This is already your payout account', path: ['accountNumber'] },
  );
  const accountForm = useSchemaForm(anotherAccount, blank, async typed => {
    // After a quick correction, the code just sent is still good.
    if (Date.now() - sentAt > CODE_RESEND_SECONDS * 1000) {
      await sendCode();
    }
    setChosen(bankAccountSchema.strip().parse(typed));
  });
  const codeForm = useSchemaForm(
    codeFormSchema,
    { code: '' },
    async ({ code }) => {
      await changeStore({ ...chosen, code }).unwrap();
      toast.done('Payout account changed');
      onDone();
    },
  );

  return (
    <Screen
      title="New payout account"
      footer={
        chosen ? (
          <OnlineSubmit form={codeForm} label="Confirm change" />
        ) : (
          <OnlineSubmit form={accountForm} label="Send code" />
        )
      }
    >
      {chosen ? (
        <>
          <CodePrompt account={chosen}>
            <CodeField control={codeForm.control} name="code" />
            <ResendButton sentAt={sentAt} onResend={sendCode} />
          </CodePrompt>
          <Button
            kind="plain"
            label="Use a different account"
            onPress={() => setChosen(null)}
          />
        </>
      ) : (
        <Card>
          <PayoutAccountFields control={accountForm.control} />
        </Card>
      )}
      <UnsavedGuard when={accountForm.unsaved} />
    </Screen>
  );
}
