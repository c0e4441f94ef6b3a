import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { SellerItem } from '../../../shared/catalogue';
import { Card, MoneyField, SegmentedField, TextField } from '../../elements';
import type { ItemForm } from './itemForm';
import { itemTypes } from './itemTypes';
import { PriceAndStock } from './PriceAndStock';

export function DetailsCard({
  form: { control },
  item,
}: {
  form: ItemForm;
  item?: SellerItem;
}): ReactElement {
  const [type, options] = useWatch({ control, name: ['type', 'options'] });
  return (
    <Card>
      <TextField control={control} name="name" label="Name" />
      <SegmentedField
        control={control}
        name="type"
        label="Type"
        options={itemTypes}
      />
      {type === 'service' && (
        <MoneyField control={control} name="priceKobo" label="Price" />
      )}
      {type === 'product' && options.length === 0 && (
        <PriceAndStock control={control} stockNow={item?.stock} />
      )}
      <TextField
        control={control}
        name="description"
        label="Description"
        hint="Optional. Your assistant answers buyers from this"
        multiline
      />
    </Card>
  );
}
