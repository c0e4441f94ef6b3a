import { useNavigation } from '@react-navigation/native';
import {
  colors,
  hasPriceRange,
  lineIcons,
  priceLabel,
  stockWarning,
  type Shop,
  type ShopItem,
} from '@rumfa/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../../constants/routes';
import {
  Amount,
  Bone,
  Icon,
  Photo,
  Pill,
  Text,
  Touchable,
  layout,
} from '../../elements';
import { CardAction } from './CardAction';
import { styles } from './ShopStyle';

/** From here a price needs smaller figures to stay on one line. */
const LONG_PRICE_KOBO = 1_000_000_00;

function Picture({
  item: { photos, stock, type },
}: {
  item: ShopItem;
}): ReactElement {
  const warning = stockWarning(stock);
  return (
    <View>
      <Photo uri={photos[0]} quality="card" style={styles.picture}>
        <Icon name={lineIcons[type]} size={32} color={colors.grey} />
      </Photo>
      {stock === 0 && <View style={styles.veil} />}
      {photos.length > 1 && (
        <View style={styles.photoCount}>
          <Icon name="image" size={12} color={colors.white} />
          <Text variant="tiny" color="white">
            {photos.length}
          </Text>
        </View>
      )}
      {warning !== null && (
        <View style={styles.warning}>
          <Pill label={warning} tone={stock === 0 ? 'neutral' : 'waiting'} />
        </View>
      )}
    </View>
  );
}

export const ProductTile = memo(
  ({ shop, item }: { shop: Shop; item: ShopItem }): ReactElement => {
    const navigation = useNavigation<ScreenProps<'Shop'>['navigation']>();
    const open = (): void => navigation.setParams({ itemId: item.id });
    const spoken = [item.name, priceLabel(item), stockWarning(item.stock)];
    return (
      <View style={styles.card}>
        <Touchable
          aria-label={spoken.filter(Boolean).join(', ')}
          onPress={open}
          style={layout.grow}
        >
          <Picture item={item} />
          <View style={styles.words}>
            <Text
              variant="support"
              weight="Medium"
              color="ink"
              numberOfLines={2}
              typed
            >
              {item.name}
            </Text>
            <View style={styles.price}>
              {hasPriceRange(item) && (
                <Text variant="caption" typed>
                  From
                </Text>
              )}
              <Amount
                kobo={item.priceKobo}
                color="ink"
                variant={
                  item.priceKobo < LONG_PRICE_KOBO ? 'cardTitle' : 'support'
                }
              />
            </View>
          </View>
        </Touchable>
        {!shop.closedNotice && (
          <View style={styles.action}>
            <CardAction handle={shop.handle} item={item} onChoose={open} />
          </View>
        )}
      </View>
    );
  },
);

export function ProductBones(): ReactElement[] {
  return [1, 2, 3].map(row => (
    <View key={row} style={layout.row}>
      {[1, 2].map(cell => (
        <View
          key={cell}
          style={[styles.card, styles.words, styles.cell, layout.stack]}
        >
          <Bone height={120} />
          <Bone width="85%" />
          <Bone width="55%" />
          <Bone height={40} />
        </View>
      ))}
    </View>
  ));
}
