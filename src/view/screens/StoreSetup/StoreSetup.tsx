import { newStoreSchema } from '@rumfa/contract';
import { useRef, useState, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { z } from 'zod';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { useCreateStoreMutation } from '../../../shared/services/accountService';
import { uploadPhoto } from '../../../shared/services/photoService';
import {
  Button,
  Card,
  FadeUp,
  FormProblem,
  IconButton,
  PayoutAccountFields,
  Screen,
  Section,
  SignOutSheet,
  StoreFields,
  StoreFormHero,
  Text,
  accountConfirmation,
  toast,
  useSchemaForm,
} from '../../elements';
import { styles } from './StoreSetupStyle';
import { suggestHandle } from './suggestHandle';

const setupForm = newStoreSchema.extend({
  ...accountConfirmation,
  logoUrl: z.string().nullable(),
});

const blank = {
  name: '',
  handle: '',
  city: '',
  logoUrl: null,
  bankCode: '',
  accountNumber: '',
  accountConfirmed: false,
};

export function StoreSetupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const [createStore] = useCreateStoreMutation();
  const [signingOut, setSigningOut] = useState(false);
  const suggested = useRef('');
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);

  const form = useSchemaForm(setupForm, blank, async values => {
    const logoUrl =
      values.logoUrl && (await dispatch(uploadPhoto(values.logoUrl)));
    await createStore(
      newStoreSchema.strip().parse({ ...values, logoUrl }),
    ).unwrap();
    toast.done('Your store is open');
  });

  /** The handle follows the name until the seller types one of their own. */
  function followName(name: string): void {
    if ([suggested.current, ''].includes(form.getValues('handle'))) {
      suggested.current = suggestHandle(name);
      form.setValue('handle', suggested.current, {
        shouldValidate: form.getFieldState('handle').invalid,
      });
    }
  }

  /** A mistake further up the form keeps the seller's eye. */
  function showBanksAnswer(): void {
    const wrong = Object.keys(form.formState.errors);
    if (wrong.every(name => name.startsWith('account'))) {
      scroller.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <Screen
      scrollRef={scroller}
      title="Set up your store"
      leading="none"
      actions={
        <IconButton
          icon="signOut"
          label="Sign out"
          onPress={() => setSigningOut(true)}
        />
      }
      hero={<StoreFormHero control={form.control} />}
      footer={
        <>
          <FormProblem form={form} />
          <Button label="Create store" busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <FadeUp>
        <Section label="What buyers see">
          <Card style={styles.fields}>
            <StoreFields control={form.control} onNameChange={followName} />
          </Card>
        </Section>
      </FadeUp>
      <FadeUp order={1}>
        <Section label="Where we pay you">
          <Card style={styles.fields}>
            <Text variant="support">
              Your business bank account. Buyers never see it.
            </Text>
            <PayoutAccountFields
              control={form.control}
              onAnswerShown={showBanksAnswer}
            />
          </Card>
        </Section>
      </FadeUp>
      <SignOutSheet visible={signingOut} onClose={() => setSigningOut(false)} />
    </Screen>
  );
}
