import { MAX_ITEM_OPTIONS } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import type { SellerItem } from '../../../shared/catalogue';
import { newId } from '../../../shared/utils/newId';
import {
  Button,
  Card,
  Divider,
  IconButton,
  NumberField,
  TextField,
  layout,
} from '../../elements';
import { styles } from './ItemEditStyle';
import type { ItemForm } from './itemForm';
import { PriceAndStock } from './PriceAndStock';

interface ExtrasProps {
  form: ItemForm;
  item?: SellerItem;
}

function OptionFields({
  form: { control, getValues },
  item,
  index,
  onRemove,
}: ExtrasProps & { index: number; onRemove(): void }): ReactElement {
  const optionId = getValues(`options.${index}.id`);
  return (
    <>
      <Divider />
      <View style={styles.pair}>
        <TextField
          control={control}
          name={`options.${index}.name`}
          label={`Option ${index + 1}`}
          style={layout.fill}
        />
        <IconButton
          kind="soft"
          icon="trash"
          label={`Remove option ${index + 1}`}
          onPress={onRemove}
          style={styles.besideField}
        />
      </View>
      <PriceAndStock
        control={control}
        index={index}
        stockNow={item?.options.find(({ id }) => id === optionId)?.stock}
      />
    </>
  );
}

/** Options and days to make, each a small button until it is wanted. */
export function ProductExtras({ form, item }: ExtrasProps): ReactElement {
  const { control, getValues } = form;
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'options',
    keyName: 'key',
  });
  const [madeToOrder, setMadeToOrder] = useState(
    getValues('daysToMake') !== null,
  );

  function addOption(): void {
    const { options, priceKobo } = getValues();
    append({
      id: newId(),
      name: '',
      priceKobo: options.at(-1)?.priceKobo ?? priceKobo,
      stock: null,
    });
  }

  return (
    <>
      {fields.length > 0 && (
        <Card title="Options">
          <TextField
            control={control}
            name="optionLabel"
            label="Buyers choose"
            placeholder="Size, colour or portion"
            nullable
          />
          {fields.map(({ key }, index) => (
            <OptionFields
              key={key}
              form={form}
              item={item}
              index={index}
              onRemove={() => remove(index)}
            />
          ))}

          <Button
            kind="outline"
            size="small"
            icon="plus"
            label="Add another option"
            disabled={fields.length >= MAX_ITEM_OPTIONS}
            onPress={addOption}
          />
        </Card>
      )}
      {madeToOrder && (
        <Card title="Made to order">
          <NumberField
            control={control}
            name="daysToMake"
            label="Days to make"
            hint="Sets the ship-by date that buyers see. Leave it empty for ready stock"
          />
        </Card>
      )}
      {(fields.length === 0 || !madeToOrder) && (
        <View style={styles.extras}>
          {fields.length === 0 && (
            <Button
              kind="plain"
              size="small"
              icon="plus"
              label="Add options"
              spokenLabel="Add options, such as sizes or colours"
              onPress={addOption}
            />
          )}
          {!madeToOrder && (
            <Button
              kind="plain"
              size="small"
              icon="clock"
              label="Made to order"
              onPress={() => setMadeToOrder(true)}
            />
          )}
        </View>
      )}
    </>
  );
}
