import { useFocusEffect } from '@react-navigation/native';
import { codeFormSchema, formatPhone, type Contact } from '@rumfa/contract';
import { useCallback, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';
import {
  Button,
  CodeField,
  ResendButton,
  Text,
  useOpenHelp,
  useSchemaForm,
} from '../../elements';
import { SignInFrame } from './SignInFrame';
import { SubmitRow } from './SubmitRow';

interface CodeStepProps {
  contact: Contact;
  sentAt: number;
  onVerify(code: string): Promise<void>;
  onResend(): Promise<void>;
  onBack(): void;
}

export function CodeStep({
  contact,
  sentAt,
  onVerify,
  onResend,
  onBack,
}: CodeStepProps): ReactElement {
  const openHelp = useOpenHelp();
  const form = useSchemaForm(codeFormSchema, { code: '' }, ({ code }) =>
    onVerify(code),
  );

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android') {
        return BackHandler.addEventListener('hardwareBackPress', () => {
          onBack();
          return true;
        }).remove;
      }
    }, [onBack]),
  );

  return (
    <SignInFrame
      step={2}
      icon="lock"
      title="Enter your code"
      onBack={onBack}
      line={
        <>
          {'We sent six digits to\n'}
          <Text typed weight="Bold" color="lightPink">
            {contact.phone ? formatPhone(contact.phone) : contact.email}
          </Text>
        </>
      }
    >
      <CodeField
        onDark
        control={form.control}
        name="code"
        onComplete={form.submit}
      />
      <SubmitRow form={form} label="Sign in" />
      <ResendButton
        onDark
        sentAt={sentAt}
        onResend={() => onResend().then(() => form.reset())}
      />
      <Button
        kind="plainOnDark"
        size="small"
        label="Get help"
        onPress={openHelp}
      />
    </SignInFrame>
  );
}
