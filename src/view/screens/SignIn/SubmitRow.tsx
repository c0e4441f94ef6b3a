import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button, Notice, type SchemaForm } from '../../elements';

export function SubmitRow<Values extends FieldValues, Output>({
  form,
  label,
}: {
  form: SchemaForm<Values, Output>;
  label: string;
}): ReactElement {
  return (
    <>
      {form.problem && <Notice tone="bad" detail={form.problem.message} />}
      <Button
        size="large"
        label={form.problem ? 'Try again' : label}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}
