import type { ItemType } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { SellerItem } from '../../../shared/catalogue';
import {
  Card,
  MoneyField,
  SegmentedField,
  TextField,
  type Option,
} from '../../elements';
import type { ItemForm } from './itemForm';
import { PriceAndStock } from './PriceAndStock';

const types: Option<ItemType>[] = [
  { value: 'product', label: 'Product', icon: 'box' },
  { value: 'service', label: 'Service', icon: 'calendar' },
];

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
        options={types}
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
