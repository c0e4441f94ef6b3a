import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { stockInWords } from '../../../shared/catalogue';
import { MoneyField, NumberField, layout } from '../../elements';
import type { ItemForm } from './itemForm';

interface PriceAndStockProps {
  control: ItemForm['control'];
  /** The option's place in the list; without it, the item's own fields. */
  index?: number;
  /** The count as it stands, which a sale may have moved. */
  stockNow: number | null | undefined;
}

export function PriceAndStock({
  control,
  index,
  stockNow,
}: PriceAndStockProps): ReactElement {
  const path = index === undefined ? '' : (`options.${index}.` as const);
  const spoken = (label: string): string =>
    index === undefined ? label : `Option ${index + 1} ${label.toLowerCase()}`;
  const typed = useWatch({ control, name: `${path}stock` });
  const differs = typeof stockNow === 'number' && stockNow !== typed;
  return (
    <View style={layout.priceAndCount}>
      <MoneyField
        control={control}
        name={`${path}priceKobo`}
        label="Price"
        aria-label={spoken('Price')}
        style={layout.price}
      />
      <NumberField
        control={control}
        name={`${path}stock`}
        label="Stock"
        aria-label={spoken('Stock')}
        hint={differs ? `${stockInWords(stockNow)} now` : undefined}
        style={layout.count}
      />
    </View>
  );
}
