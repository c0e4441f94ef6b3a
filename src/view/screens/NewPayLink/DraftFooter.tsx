import { totalOf } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useOnline } from '../../../shared/redux/hooks';
import { Button, FormProblem, Text } from '../../elements';
import { TotalRow } from '../../elements/order';
import { SellersShare } from '../../elements/store';
import type { DraftForm } from './draft';

export function DraftFooter({
  form,
  label,
}: {
  form: DraftForm;
  label: string;
}): ReactElement {
  const online = useOnline();
  const lines = useWatch({ control: form.control, name: 'lines' });
  const totalKobo = totalOf(lines.filter(line => line.unitKobo && line.qty));
  return (
    <>
      <View>
        <TotalRow label="Buyer pays" kobo={totalKobo} />
        <SellersShare kobo={totalKobo} />
      </View>
      {online ? (
        <FormProblem form={form} />
      ) : (
        <Text variant="caption" centered>
          Connect to make this link
        </Text>
      )}
      <Button
        label={label}
        busy={form.busy}
        disabled={!online || lines.length === 0}
        onPress={form.submit}
      />
    </>
  );
}
