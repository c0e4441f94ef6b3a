import { formatNaira, parseNaira } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Bound } from './FieldFrame';
import { Input, type InputProps } from './Input';

interface Notation {
  /** NaN for text that is no number, which the form's schema then refuses. */
  read(text: string): number;
  write(value: number): string;
}

const naira: Notation = {
  read: text => parseNaira(text) ?? Number.NaN,
  write: kobo => formatNaira(kobo).replace(/^₦|\.00$/g, ''),
};

const wholeNumber: Notation = {
  read: text =>
    /^(\d+|\d{1,3}(,\d{3})+)$/.test(text)
      ? Number(text.replaceAll(',', ''))
      : Number.NaN,
  write: String,
};

/** The form holds a number, or null while empty; the box keeps the text as typed. */
function NotatedField<Values extends FieldValues, Output>({
  control,
  name,
  notation,
  ...rest
}: Bound<Values, Output> & InputProps & { notation: Notation }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const value: number | null = field.value ?? null;
  const [typed, setTyped] = useState('');
  const read = (text: string): number | null =>
    text.trim() === '' ? null : notation.read(text.trim());
  const written =
    value === null || Number.isNaN(value) ? '' : notation.write(value);
  return (
    <Input
      {...rest}
      ref={field.ref}
      value={Object.is(read(typed), value) ? typed : written}
      problem={fieldState.error?.message}
      onChangeText={text => {
        setTyped(text);
        field.onChange(read(text));
      }}
      onBlur={() => {
        setTyped(written || typed);
        field.onBlur();
      }}
    />
  );
}

/** Takes naira and holds kobo. */
export function MoneyField<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & InputProps,
): ReactElement {
  return (
    <NotatedField prefix="₦" inputMode="decimal" {...props} notation={naira} />
  );
}

export function NumberField<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & InputProps,
): ReactElement {
  return <NotatedField inputMode="numeric" {...props} notation={wholeNumber} />;
}
