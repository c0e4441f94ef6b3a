import {
  MAX_LINE_QTY,
  formatNaira,
  hasPriceRange,
  shopWords,
  stockWarning,
  type ShopItem,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import {
  Chips,
  FieldFrame,
  Stepper,
  Text,
  TextField,
  layout,
} from '../../elements';
import { styles } from './ShopStyle';
import type { ChoiceForm } from './useChoosing';

interface ChoiceFieldsProps {
  item: ShopItem;
  control: ChoiceForm['control'];
}

export function OptionField({
  item,
  control,
}: ChoiceFieldsProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'optionId' });
  const label = item.optionLabel ?? 'Option';
  const options = item.options.map(({ id, name, priceKobo, stock }) => {
    const remark =
      stock === 0
        ? stockWarning(stock)
        : hasPriceRange(item) && formatNaira(priceKobo);
    return {
      value: id,
      label: remark ? `${name} · ${remark}` : name,
      disabled: stock === 0,
    };
  });
  return (
    <FieldFrame typedLabel label={label} problem={fieldState.error?.message}>
      <Chips
        typed
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

function QuantityField({
  control,
  stock,
}: Pick<ChoiceFieldsProps, 'control'> & {
  stock: number | null;
}): ReactElement {
  const { field, fieldState } = useController({ control, name: 'qty' });
  return (
    <FieldFrame problem={fieldState.error?.message}>
      <View style={layout.facing}>
        <Text variant="label">Quantity</Text>
        <Stepper
          label="units"
          value={field.value}
          min={1}
          max={Math.min(stock ?? Infinity, MAX_LINE_QTY)}
          onChange={field.onChange}
        >
          <TextInput
            aria-label="Quantity"
            inputMode="numeric"
            maxLength={5}
            maxFontSizeMultiplier={1.4}
            selectTextOnFocus
            value={field.value > 0 ? String(field.value) : ''}
            onChangeText={typed =>
              /^\d*$/.test(typed) && field.onChange(Number(typed))
            }
            style={styles.quantity}
          />
        </Stepper>
      </View>
    </FieldFrame>
  );
}

/** `item` carries the stock of the chosen option, once there is one. */
export function QuantityAndNote({
  item,
  control,
}: ChoiceFieldsProps): ReactElement {
  return (
    <>
      <QuantityField control={control} stock={item.stock} />
      <TextField
        control={control}
        name="note"
        label="Note for the seller (optional)"
        hint={item.daysToMake ? shopWords.measurementsHint : undefined}
        multiline
      />
    </>
  );
}
