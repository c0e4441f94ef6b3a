import { storeChangesSchema } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { ScreenProps } from '../../../constants/routes';
import { useMyStore } from '../../../shared/redux/hooks';
import { useChangeStoreMutation } from '../../../shared/services/accountService';
import {
  Card,
  FieldFrame,
  Screen,
  Segmented,
  UnsavedGuard,
  toast,
  useSchemaForm,
} from '../../elements';
import { OnlineSubmit } from '../../elements/store';
import { SUGGESTED_HOURS, WeekHours } from './WeekHours';

const hoursForm = storeChangesSchema.pick({ openingHours: true }).required();

const QUESTION = 'When you take orders';
const answers = [
  { value: false, label: 'Always' },
  { value: true, label: 'Set hours' },
];

export function OpeningHoursScreen({
  navigation,
}: ScreenProps<'OpeningHours'>): ReactElement {
  const { openingHours } = useMyStore();
  const [changeStore] = useChangeStoreMutation();
  // Outlives a switch to "Always" and back.
  const [week, setWeek] = useState(openingHours ?? SUGGESTED_HOURS);

  const form = useSchemaForm(hoursForm, { openingHours }, async values => {
    await changeStore(values).unwrap();
    toast.done('Opening hours saved');
    navigation.goBack();
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'openingHours',
  });
  const limited = field.value !== null;

  return (
    <Screen title="Opening hours" footer={<OnlineSubmit form={form} />}>
      <Card>
        <FieldFrame
          label={QUESTION}
          problem={fieldState.error?.message}
          hint={
            limited
              ? 'Outside these hours, buyers can look and see when you open, but cannot order. Times are Nigerian time.'
              : 'Buyers can order at any hour, on any day.'
          }
        >
          <Segmented
            label={QUESTION}
            options={answers}
            value={limited}
            onChange={hasHours => field.onChange(hasHours ? week : null)}
          />
        </FieldFrame>
      </Card>
      {limited && (
        <WeekHours
          hours={week}
          onChange={hours => {
            setWeek(hours);
            field.onChange(hours);
          }}
        />
      )}
      <UnsavedGuard when={form.unsaved} />
    </Screen>
  );
}
