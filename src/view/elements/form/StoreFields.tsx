import { skipToken } from '@reduxjs/toolkit/query';
import {
  HANDLE_TAKEN,
  categoryLabels,
  handleSchema,
  type NewStore,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import { useServices } from '../../../shared/context/ServicesContext';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectStore } from '../../../shared/redux/slices/session';
import { useHandleAvailabilityQuery } from '../../../shared/services/accountService';
import { useDebounced } from '../../../shared/utils/useDebounced';
import { Hero } from '../Hero';
import { Text } from '../Text';
import { PickerField } from './ChoiceFields';
import { LogoField } from './LogoField';
import { TextField } from './TextField';

type StoreValues = Pick<
  NewStore,
  'name' | 'handle' | 'category' | 'city' | 'logoUrl'
>;

interface StoreFormProps<Values extends StoreValues, Output> {
  control: Control<Values, unknown, Output>;
}

const categories = Object.entries(categoryLabels).map(([value, label]) => ({
  value,
  label,
}));

/** The form's `logoUrl`, over the store's name as it is typed. */
export function StoreFormHero<Values extends StoreValues, Output>({
  control,
}: StoreFormProps<Values, Output>): ReactElement {
  const name = String(
    useWatch({ control, name: 'name' as FieldPath<Values> }),
  ).trim();
  return (
    <Hero>
      <LogoField
        control={control}
        name={'logoUrl' as FieldPath<Values>}
        storeName={name}
      />
      <Text
        variant="total"
        typed={name !== ''}
        color={name ? 'white' : 'muted'}
        centered
        numberOfLines={1}
      >
        {name || 'Your store'}
      </Text>
    </Hero>
  );
}

function HandleField<Values extends StoreValues, Output>({
  control,
}: StoreFormProps<Values, Output>): ReactElement {
  const name = 'handle' as FieldPath<Values>;
  const host = useServices().serverUrl.replace(/^https?:\/\//, '');
  const ownHandle = useAppSelector(selectStore)?.handle;
  const handle = handleSchema.safeParse(useWatch({ control, name })).data;
  const settled = useDebounced(handle) === handle;
  const { currentData } = useHandleAvailabilityQuery(
    handle && settled && handle !== ownHandle ? handle : skipToken,
  );
  const link = `${host}/s/${handle ?? 'your-handle'}`;
  return (
    <TextField
      control={control}
      name={name}
      label="Handle"
      icon="link"
      autoCapitalize="none"
      autoCorrect={false}
      hint={
        currentData?.available ? `Available: ${link}` : `Your link: ${link}`
      }
      problem={currentData?.available === false ? HANDLE_TAKEN : undefined}
    />
  );
}

/** The form's `name`, `handle`, `category` and `city`. */
export function StoreFields<Values extends StoreValues, Output>({
  control,
  onNameChange,
}: StoreFormProps<Values, Output> & {
  onNameChange?(name: string): void;
}): ReactElement {
  return (
    <>
      <TextField
        control={control}
        name={'name' as FieldPath<Values>}
        label="Store name"
        autoCapitalize="words"
        onChangeText={onNameChange}
      />
      <HandleField control={control} />
      <PickerField
        control={control}
        name={'category' as FieldPath<Values>}
        label="Category"
        placeholder="What do you sell?"
        options={categories}
      />
      <TextField
        control={control}
        name={'city' as FieldPath<Values>}
        label="City"
        icon="pin"
        autoCapitalize="words"
      />
    </>
  );
}
