import {
  LOW_STOCK,
  colors,
  hasPriceRange,
  isLowOnStock,
} from '@rumfa/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { stockInWords, type SellerItem } from '../../../shared/catalogue';
import {
  Amount,
  Card,
  Icon,
  Pill,
  Text,
  Thumbnail,
  Tick,
  Touchable,
  layout,
  useLargeText,
} from '../../elements';
import { styles } from './CatalogueStyle';
import { ItemTags } from './ItemTags';

function lowStockInWords({ stock, options }: SellerItem): string {
  const [low, ...others] = options.filter(option => option.stock <= LOW_STOCK);
  if (!low) {
    return `Only ${stock} left`;
  }
  if (others.length > 0) {
    return `${others.length + 1} options low`;
  }
  return `${low.name}: ${low.stock === 0 ? 'sold out' : `${low.stock} left`}`;
}

function Stock({ item }: { item: SellerItem }): ReactElement {
  const words = stockInWords(item.stock);
  if (item.stock === 0) {
    return <Pill tone="bad" label={words} />;
  }
  return isLowOnStock(item) ? (
    <Pill typed tone="waiting" label={lowStockInWords(item)} />
  ) : (
    <Text variant="caption">{words}</Text>
  );
}

interface ItemCardProps {
  item: SellerItem;
  /** Set while items are being chosen, which makes the card a checkbox. */
  chosen?: boolean;
  onPress(item: SellerItem): void;
  onSoldOne(item: SellerItem): void;
}

function ItemRowCard({
  item,
  chosen,
  onPress,
  onSoldOne,
}: ItemCardProps): ReactElement {
  const choosing = chosen !== undefined;
  const large = useLargeText();
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Touchable
          role={choosing ? 'checkbox' : 'button'}
          aria-checked={chosen}
          onPress={() => onPress(item)}
          style={[layout.row, styles.summary]}
        >
          <Thumbnail
            essential
            uri={item.photos[0]}
            size={64}
            icon={item.type === 'service' ? 'calendar' : 'image'}
          />
          <View style={styles.words}>
            <Text
              typed
              weight="Medium"
              numberOfLines={large ? 4 : 2}
              style={styles.wide}
            >
              {item.name}
            </Text>
            <View style={styles.priceLine}>
              {hasPriceRange(item) && <Text variant="tiny">From </Text>}
              <View style={styles.price}>
                <Amount
                  kobo={item.priceKobo}
                  variant="support"
                  color="deepPink"
                />
              </View>
            </View>
            <Stock item={item} />
          </View>
          {choosing && <Tick role="checkbox" checked={chosen} />}
        </Touchable>
        {!choosing && Boolean(item.stock) && (
          <Touchable
            aria-label={`Sold one ${item.name}`}
            onPress={() => onSoldOne(item)}
            style={large ? styles.wideStub : styles.stub}
          >
            <View style={styles.stubDisc}>
              <Icon name="minus" size={18} color={colors.deepPink} />
            </View>
            <Text variant="tiny" weight="Bold" color="deepPink" centered>
              Sold one
            </Text>
          </Touchable>
        )}
      </View>
      <ItemTags item={item} />
    </Card>
  );
}

export const ItemCard = memo(ItemRowCard);
