import { formatPhone, googleDetailsSchema } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useAppSelector, useMyStore } from '../../../shared/redux/hooks';
import { selectSeller } from '../../../shared/redux/slices/session';
import { useSubmitGoogleDetailsMutation } from '../../../shared/services/channelService';
import {
  Card,
  Notice,
  PickerField,
  SegmentedField,
  TextField,
  UnsavedGuard,
  useSchemaForm,
} from '../../elements';
import { OnlineSubmit } from '../../elements/store';
import { GoogleSiteLink, StepFrame, type StepProps } from './StepFrame';
import { stateOptions } from './states';

const PREMISES = [
  { value: 'shop', label: 'They come to me' },
  { value: 'visits', label: 'I go to them' },
] as const;

const ADDRESS_HINTS = {
  shop: 'Google shows your address on the map',
  visits: 'Google uses your address only to verify you',
};

export function DetailsStep({ google }: StepProps): ReactElement {
  const { name, city } = useMyStore();
  const signInPhone = useAppSelector(selectSeller)?.phone;
  const [submit] = useSubmitGoogleDetailsMutation();
  const form = useSchemaForm(
    googleDetailsSchema,
    {
      premises: 'shop',
      street: '',
      city,
      state: '',
      postalCode: '',
      description: '',
      ...google.details,
      phone: formatPhone(google.details?.phone ?? signInPhone ?? ''),
    },
    details => submit(details).unwrap(),
  );
  const { control } = form;

  return (
    <StepFrame
      google={google}
      footer={<OnlineSubmit form={form} label="Send to Google" />}
    >
      {google.problem !== null && (
        <>
          <Notice tone="bad" title={google.problem} />
          <GoogleSiteLink label="Make it on Google’s site" />
        </>
      )}
      <Card title="Where you work">
        <SegmentedField
          control={control}
          name="premises"
          label="How you meet customers"
          hint={ADDRESS_HINTS[form.watch('premises')]}
          options={PREMISES}
        />
        <TextField
          control={control}
          name="street"
          label="Number and street"
          icon="pin"
          autoComplete="street-address"
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="city"
          label="City"
          icon="stall"
          autoCapitalize="words"
        />
        <PickerField
          control={control}
          name="state"
          label="State"
          placeholder="Choose your state"
          options={stateOptions}
        />
        <TextField
          control={control}
          name="postalCode"
          label="Postcode (optional)"
          icon="mail"
          keyboardType="number-pad"
          autoComplete="postal-code"
        />
      </Card>
      <Card title="What people see">
        <TextField
          control={control}
          name="phone"
          label="Business phone"
          icon="phone"
          hint="Anyone on Google can see and call it"
          keyboardType="phone-pad"
          autoComplete="tel"
        />
        <TextField
          control={control}
          name="description"
          label="About your business"
          hint={`Shown under ${name}. Leave out links and prices`}
          multiline
        />
      </Card>
      <UnsavedGuard when={form.unsaved} />
    </StepFrame>
  );
}
