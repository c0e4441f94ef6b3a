import { useNavigation } from '@react-navigation/native';
import {
  emailSchema,
  formatPhone,
  phoneSchema,
  type Contact,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { Button, Segmented, TextField, useSchemaForm } from '../../elements';
import { EndedNotice } from './EndedNotice';
import { SignInFrame } from './SignInFrame';
import { SubmitRow } from './SubmitRow';

const contactForm = z.discriminatedUnion('by', [
  z.object({ by: z.literal('phone'), phone: phoneSchema, email: z.string() }),
  z.object({ by: z.literal('email'), phone: z.string(), email: emailSchema }),
]);

const ways = [
  { value: 'phone', label: 'Phone', icon: 'phone' },
  { value: 'email', label: 'E-mail', icon: 'mail' },
] as const;

const inputs = {
  phone: {
    label: 'Phone number',
    prefix: '+234',
    placeholder: '803 123 4567',
    inputMode: 'tel',
    autoComplete: 'tel',
  },
  email: {
    label: 'E-mail address',
    icon: 'mail',
    placeholder: 'name@example.com',
    inputMode: 'email',
    autoComplete: 'email',
  },
} as const;

interface ContactStepProps {
  /** What the last code went to, when the seller comes back to correct it. */
  last?: Contact;
  onSend(contact: Contact): Promise<void>;
}

export function ContactStep({ last, onSend }: ContactStepProps): ReactElement {
  const navigation = useNavigation();
  const form = useSchemaForm(
    contactForm,
    {
      by: last?.email ? 'email' : 'phone',
      phone: formatPhone(last?.phone ?? ''),
      email: last?.email ?? '',
    },
    values => onSend({ [values.by]: values[values.by] }),
  );
  const { field: by } = useController({ control: form.control, name: 'by' });

  return (
    <SignInFrame
      step={1}
      title="Welcome to Rumfa"
      line={
        'Sell from your phone and get paid safely.\nSign in or start a store with a code.'
      }
    >
      <EndedNotice />
      <Segmented
        onDark
        label="Send the code by"
        options={ways}
        value={by.value}
        onChange={by.onChange}
      />
      <TextField
        key={by.value}
        onDark
        control={form.control}
        name={by.value}
        {...inputs[by.value]}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SubmitRow form={form} label="Send code" />
      <Button
        kind="plainOnDark"
        icon="bag"
        label="Shop as a buyer"
        onPress={() => navigation.navigate('FindShop')}
      />
    </SignInFrame>
  );
}
