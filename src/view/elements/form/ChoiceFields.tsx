import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Option } from '../Chips';
import { SwitchRow, type SwitchRowProps } from '../Menu';
import { PhotoSlots, type PhotoSlotsProps } from '../PhotoSlots';
import { Segmented } from '../Segmented';
import { FieldFrame, type Bound, type FieldFrameProps } from './FieldFrame';
import { Select, type SelectProps } from './Select';

type Unbound<Props> = Omit<Props, 'value' | 'uris' | 'onChange'>;

export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & Unbound<SelectProps>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select
      {...rest}
      value={field.value}
      onChange={field.onChange}
      problem={fieldState.error?.message}
    />
  );
}

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frame
}: Bound<Values, Output> &
  FieldFrameProps & {
    label: string;
    options: readonly Option<unknown>[];
  }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frame} problem={fieldState.error?.message}>
      <Segmented
        label={frame.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & Unbound<SwitchRowProps>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...rest} value={field.value} onChange={field.onChange} />;
}

export function PhotosField<Values extends FieldValues, Output>({
  control,
  name,
  max,
  withCover,
  ...frame
}: Bound<Values, Output> &
  FieldFrameProps &
  Unbound<PhotoSlotsProps>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frame} problem={fieldState.error?.message}>
      <PhotoSlots
        uris={field.value}
        max={max}
        withCover={withCover}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
