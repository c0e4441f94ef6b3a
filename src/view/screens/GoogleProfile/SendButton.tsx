import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useOnline } from '../../../shared/redux/hooks';
import { Button, FormProblem, type SchemaForm } from '../../elements';

export function SendButton<Values extends FieldValues, Output>({
  form,
  label,
}: {
  form: SchemaForm<Values, Output>;
  label: string;
}): ReactElement {
  const online = useOnline();
  return (
    <>
      <FormProblem form={form} />
      <Button
        label={label}
        busy={form.busy}
        disabled={!online}
        onPress={form.submit}
      />
    </>
  );
}
