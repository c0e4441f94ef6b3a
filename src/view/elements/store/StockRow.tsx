import { useNavigation } from '@react-navigation/native';
import { LOW_STOCK, formatCount, space, type Item } from '@rumfa/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../assets/styles/layout';
import { useLargeText } from '../largeText';
import { Thumbnail } from '../Photo';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function StockLeft({ stock }: { stock: number }): ReactElement {
  return stock === 0 ? (
    <Pill tone="bad" label="Sold out" />
  ) : (
    <Pill
      tone={stock <= LOW_STOCK ? 'waiting' : 'neutral'}
      label={`${formatCount(stock)} left`}
    />
  );
}

interface StockRowProps {
  itemId: string;
  /** With its option, when the count is an option's. */
  name: string;
  stock: number;
  /** Missing until the catalogue has loaded. */
  item?: Pick<Item, 'photos' | 'active'>;
}

export const StockRow = memo(
  ({ itemId, name, stock, item }: StockRowProps): ReactElement => {
    const navigation = useNavigation();
    const large = useLargeText();
    const left = <StockLeft stock={stock} />;
    return (
      <Touchable
        onPress={() => navigation.navigate('ItemEdit', { itemId })}
        style={[layout.row, styles.row]}
      >
        <Thumbnail uri={item?.photos[0]} size={42} icon="box" />
        <View style={layout.fill}>
          <Text typed weight="Medium">
            {name}
          </Text>
          {item?.active === false && (
            <Text variant="caption">Hidden from buyers</Text>
          )}
          {large && left}
        </View>
        {!large && <View>{left}</View>}
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  row: { gap: 14, paddingHorizontal: space.lg, paddingVertical: space.md },
});
