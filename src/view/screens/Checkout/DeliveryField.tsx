import {
  MOST_DELIVERY_ROWS,
  feeLabel,
  type DeliveryWay,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceRow, FieldFrame, Select, Text } from '../../elements';
import type { DetailsForm } from './useCheckout';

const LABEL = 'How to get it';

interface DeliveryFieldProps {
  control: DetailsForm['control'];
  ways: DeliveryWay[];
}

export function DeliveryField({
  control,
  ways,
}: DeliveryFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'delivery' });
  const problem = fieldState.error?.message;
  const chosen = ways.find(({ id }) => id === (field.value ?? ''));

  if (ways.length > MOST_DELIVERY_ROWS) {
    return (
      <Select
        label={LABEL}
        placeholder="Choose your area"
        hint={
          chosen && (chosen.detail ?? `Delivery: ${feeLabel(chosen.feeKobo)}`)
        }
        problem={problem}
        options={ways.map(({ id, name, feeKobo }) => ({
          value: id,
          label: `${name} · ${feeLabel(feeKobo)}`,
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    );
  }
  return (
    <FieldFrame label={LABEL} problem={problem}>
      <View role="radiogroup" aria-label={LABEL}>
        {ways.map(way => (
          <ChoiceRow
            key={way.id}
            role="radio"
            checked={way === chosen}
            title={way.name}
            detail={way.detail}
            right={
              <Text variant="support" weight="Bold" color="ink" typed>
                {feeLabel(way.feeKobo)}
              </Text>
            }
            onPress={() => field.onChange(way.id || null)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
