import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Notice } from '../Notice';
import { Text } from '../Text';
import type { SchemaForm } from './useSchemaForm';

/** Goes by the submit button, since the field at fault may be scrolled out of sight. */
export function FormProblem<Values extends FieldValues, Output>({
  form,
}: {
  form: SchemaForm<Values, Output>;
}): ReactElement | null {
  const { errors, isSubmitted } = form.formState;
  if (form.problem) {
    return <Notice tone="bad" detail={form.problem.message} />;
  }
  return isSubmitted && Object.keys(errors).length > 0 ? (
    <Text variant="caption" color="red" centered>
      Check what is marked in red
    </Text>
  ) : null;
}
