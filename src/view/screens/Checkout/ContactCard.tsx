import { shopWords } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { Card, TextField } from '../../elements';
import type { DetailsForm } from './useCheckout';

interface ContactCardProps {
  control: DetailsForm['control'];
  emailRequired: boolean;
}

export function ContactCard({
  control,
  emailRequired,
}: ContactCardProps): ReactElement {
  return (
    <Card title="Your details">
      <TextField
        control={control}
        name="buyerName"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="buyerPhone"
        label="Phone number"
        hint={emailRequired ? undefined : shopWords.orderLinkHint}
        inputMode="tel"
        autoComplete="tel"
      />
      <TextField
        control={control}
        name="buyerEmail"
        label={emailRequired ? 'E-mail' : 'E-mail (optional)'}
        hint={emailRequired ? shopWords.orderLinkHint : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        nullable
      />
    </Card>
  );
}
