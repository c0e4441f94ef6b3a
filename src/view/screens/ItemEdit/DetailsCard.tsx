import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { SellerItem } from '../../../shared/catalogue';
import { Card, MoneyField, SegmentedField, TextField } from '../../elements';
import { SellersShare } from '../../elements/store';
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
  const [type, options, priceKobo] = useWatch({
    control,
    name: ['type', 'options', 'priceKobo'],
  });
  const hasOptions = type === 'product' && options.length > 0;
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
      {type === 'product' && !hasOptions && (
        <PriceAndStock control={control} stockNow={item?.stock} />
      )}
      {!hasOptions && <SellersShare kobo={priceKobo} />}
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
