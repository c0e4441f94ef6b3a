import { isLowOnStock } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { searchItems, type SellerItem } from '../../../shared/catalogue';
import { Chips, FilterBand, SearchField } from '../../elements';
import { styles } from './CatalogueStyle';

const shelves = {
  All: () => true,
  'Low stock': isLowOnStock,
  Hidden: ({ active }) => !active,
  Products: ({ type }) => type === 'product',
  Services: ({ type }) => type === 'service',
} satisfies Record<string, (item: SellerItem) => boolean>;

type Shelf = keyof typeof shelves;

const chips = Object.keys(shelves).map(label => ({
  label,
  value: label as Shelf,
}));

interface Filter {
  typed: string;
  shelf: Shelf;
}

export const NO_FILTER: Filter = { typed: '', shelf: 'All' };

export function filterItems(
  items: SellerItem[],
  { typed, shelf }: Filter,
): SellerItem[] {
  return searchItems(items, typed).filter(shelves[shelf]);
}

export function Filters({
  value,
  onChange,
}: {
  value: Filter;
  onChange(filter: Filter): void;
}): ReactElement {
  return (
    <FilterBand>
      <SearchField
        label="Search your items"
        value={value.typed}
        onChange={typed => onChange({ ...value, typed })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        <Chips
          label="Show"
          options={chips}
          value={value.shelf}
          onChange={shelf => onChange({ ...value, shelf })}
        />
      </ScrollView>
    </FilterBand>
  );
}
