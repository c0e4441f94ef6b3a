import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useOnline } from '../../../shared/redux/hooks';
import { Button } from '../Button';
import { FormProblem } from '../form/FormProblem';
import type { SchemaForm } from '../form/useSchemaForm';
import { Text } from '../Text';

/** Ends a form whose changes are never queued, whatever the offline banner says. */
export function OnlineSubmit<Values extends FieldValues, Output>({
  form,
  label = 'Save',
}: {
  form: SchemaForm<Values, Output>;
  label?: string;
}): ReactElement {
  const online = useOnline();
  return (
    <>
      {online ? (
        <FormProblem form={form} />
      ) : (
        <Text variant="caption" color="amber" role="alert" centered>
          Connect to save changes
        </Text>
      )}
      <Button
        label={label}
        busy={form.busy}
        disabled={!online}
        onPress={form.submit}
      />
    </>
  );
}
