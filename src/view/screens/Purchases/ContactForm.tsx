import { emailSchema, phoneSchema, type Contact } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { selectBuyerDetails } from '../../../shared/buyer';
import { useAppSelector, useOnline } from '../../../shared/redux/hooks';
import { Button, Notice, Text, TextField, useSchemaForm } from '../../elements';

const typedContact = z.object({ phone: z.string(), email: z.string() });

const ways = {
  phone: {
    schema: typedContact.extend({ phone: phoneSchema }),
    noun: 'number',
    field: { label: 'Phone number', inputMode: 'tel', autoComplete: 'tel' },
    other: { name: 'email', label: 'Use my e-mail' },
  },
  email: {
    schema: typedContact.extend({ email: emailSchema }),
    noun: 'e-mail address',
    field: { label: 'E-mail', inputMode: 'email', autoComplete: 'email' },
    other: { name: 'phone', label: 'Use my phone number' },
  },
} as const;

export function ContactForm({
  onSend,
}: {
  onSend(contact: Contact): Promise<void>;
}): ReactElement {
  const { buyerPhone, buyerEmail } = useAppSelector(selectBuyerDetails);
  const [name, setName] = useState<keyof typeof ways>('phone');
  const { schema, noun, field, other } = ways[name];
  const form = useSchemaForm(
    schema,
    { phone: buyerPhone, email: buyerEmail ?? '' },
    typed => onSend({ [name]: typed[name] }),
  );
  return (
    <>
      <Text color="grey">We send a code to the {noun} you ordered with.</Text>
      <TextField
        key={name}
        {...field}
        control={form.control}
        name={name}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      {form.problem && <Notice tone="bad" detail={form.problem.message} />}
      <Button
        label="Send code"
        busy={form.busy}
        disabled={!useOnline()}
        onPress={form.submit}
      />
      <Button
        kind="plain"
        size="small"
        label={other.label}
        onPress={() => setName(other.name)}
      />
    </>
  );
}
