import { colors, space, type ItemOption } from '@rumfa/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { stockInWords, type SellerItem } from '../../shared/catalogue';
import { layout } from '../assets/styles/layout';
import { useLargeText } from './largeText';
import { Amount, Text } from './Text';
import { Touchable } from './Touchable';

interface StockedRowProps {
  of: SellerItem | ItemOption;
  left?: ReactNode;
  disabled?: boolean;
  onPress(): void;
}

/** An item or option to pick in a sheet, with its count and price. */
export function StockedRow({
  of: { name, stock, priceKobo },
  left,
  disabled,
  onPress,
}: StockedRowProps): ReactElement {
  const large = useLargeText();
  const price = <Amount kobo={priceKobo} color="deepPink" />;
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={[layout.row, styles.row, disabled && styles.disabled]}
    >
      {left}
      <View style={layout.fill}>
        <Text typed weight="Medium" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption">{stockInWords(stock)}</Text>
        {large && price}
      </View>
      {!large && price}
    </Touchable>
  );
}

interface OptionRowsProps {
  item: SellerItem;
  inStockOnly?: boolean;
  onPick(option: ItemOption): void;
}

export function OptionRows({
  item,
  inStockOnly,
  onPick,
}: OptionRowsProps): ReactElement {
  return (
    <View>
      <Text variant="label" typed>
        {item.optionLabel}
      </Text>
      {item.options.map(option => (
        <StockedRow
          key={option.id}
          of={option}
          disabled={inStockOnly && option.stock === 0}
          onPress={() => onPick(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  disabled: { opacity: 0.5 },
});
