import {
  countOf,
  formatNaira,
  nameWithOption,
  repriceItem,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SellerItem } from '../../../shared/catalogue';
import { Amount, Text, layout, useLargeText } from '../../elements';
import { styles } from './CatalogueStyle';

const MOST_SHOWN = 10;

function pricesOf(item: SellerItem): { name: string; priceKobo: number }[] {
  return item.options.length === 0
    ? [item]
    : item.options.map(({ name, priceKobo }) => ({
        name: nameWithOption(item.name, name),
        priceKobo,
      }));
}

export function PricePreview({
  items,
  percent = 0,
}: {
  items: SellerItem[];
  percent?: number;
}): ReactElement {
  const large = useLargeText();
  const shown = items.slice(0, MOST_SHOWN);
  const after = shown.flatMap(item => pricesOf(repriceItem(item, percent)));
  return (
    <View>
      <Text variant="label">Preview</Text>
      {shown.flatMap(pricesOf).map(({ name, priceKobo }, index) => (
        <View key={index} style={[layout.row, styles.previewRow]}>
          <Text
            typed
            numberOfLines={2}
            style={[layout.fill, large && layout.wholeLine]}
          >
            {name}
          </Text>
          <View style={styles.prices}>
            <Amount kobo={after[index]!.priceKobo} color="deepPink" />
            <Text typed variant="caption">
              {percent === 0 ? 'no change' : `was ${formatNaira(priceKobo)}`}
            </Text>
          </View>
        </View>
      ))}
      {items.length > shown.length && (
        <Text variant="support" style={styles.previewRow}>
          and {countOf(items.length - shown.length, 'more item')}
        </Text>
      )}
    </View>
  );
}
