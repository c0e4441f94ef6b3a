import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Bound } from './FieldFrame';
import { Input, type InputProps } from './Input';

interface TextFieldProps extends InputProps {
  /** Holds null while it is empty. */
  nullable?: boolean;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  nullable,
  problem,
  onChangeText,
  ...rest
}: Bound<Values, Output> & TextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Input
      {...rest}
      ref={field.ref}
      value={field.value ?? ''}
      problem={fieldState.error?.message ?? problem}
      onBlur={field.onBlur}
      onChangeText={text => {
        field.onChange(nullable && text.trim() === '' ? null : text);
        onChangeText?.(text);
      }}
    />
  );
}
