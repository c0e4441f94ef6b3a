import { codeFormSchema, formatPhone, type Contact } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  CodeField,
  Notice,
  ResendButton,
  Text,
  layout,
  useSchemaForm,
} from '../../elements';

interface CodeFormProps {
  contact: Contact;
  sentAt: number;
  onFind(code: string): Promise<void>;
  onResend(): Promise<void>;
  onBack(): void;
}

export function CodeForm({
  contact: { phone, email },
  sentAt,
  onFind,
  onResend,
  onBack,
}: CodeFormProps): ReactElement {
  const form = useSchemaForm(codeFormSchema, { code: '' }, ({ code }) =>
    onFind(code),
  );

  async function resend(): Promise<void> {
    try {
      await onResend();
      form.reset();
    } catch (error) {
      // The button's own toast is hidden under the sheet.
      form.showProblem(error);
      throw error;
    }
  }

  return (
    <>
      <Text color="grey" typed>
        We sent 6 digits to {phone ? formatPhone(phone) : email}.
      </Text>
      <CodeField control={form.control} name="code" onComplete={form.submit} />
      {form.problem && <Notice tone="bad" detail={form.problem.message} />}
      <Button label="Show my orders" busy={form.busy} onPress={form.submit} />
      <View style={layout.facing}>
        <Button
          kind="plain"
          size="small"
          label={phone ? 'Change number' : 'Change e-mail'}
          onPress={onBack}
        />
        <ResendButton sentAt={sentAt} onResend={resend} />
      </View>
    </>
  );
}
