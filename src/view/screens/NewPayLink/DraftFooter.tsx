import { formatNaira, shareOf, totalOf } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useMyStore, useOnline } from '../../../shared/redux/hooks';
import { Button, FormProblem, Text } from '../../elements';
import { TotalRow } from '../../elements/order';
import type { DraftForm } from './draft';

export function DraftFooter({
  form,
  label,
}: {
  form: DraftForm;
  label: string;
}): ReactElement {
  const online = useOnline();
  const { feeBasisPoints } = useMyStore();
  const lines = useWatch({ control: form.control, name: 'lines' });
  const totalKobo = totalOf(lines.filter(line => line.unitKobo && line.qty));
  const feeKobo = shareOf(totalKobo, feeBasisPoints);
  return (
    <>
      <View>
        <TotalRow label="Buyer pays" kobo={totalKobo} />
        {totalKobo > 0 && (
          <Text typed variant="caption">
            You get {formatNaira(totalKobo - feeKobo)} after our{' '}
            {feeBasisPoints / 100}% fee
          </Text>
        )}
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
