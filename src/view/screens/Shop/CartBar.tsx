import { useNavigation } from '@react-navigation/native';
import { countOf, formatNaira, totalOf, unitsIn } from '@rumfa/contract';
import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCartLines } from '../../../shared/buyer';
import {
  Amount,
  BottomClearance,
  FadeUp,
  Text,
  Touchable,
  layout,
} from '../../elements';
import { styles } from './ShopStyle';

export function CartBar({ handle }: { handle: string }): ReactElement | null {
  const navigation = useNavigation();
  const marginBottom = useContext(BottomClearance);
  const lines = useCartLines(handle);
  const units = unitsIn(lines);
  const totalKobo = totalOf(lines);
  return units === 0 ? null : (
    <View aria-live="polite" style={[styles.dock, { marginBottom }]}>
      <FadeUp style={styles.gutter}>
        <Touchable
          aria-label={`View cart, ${countOf(units, 'item')}, ${formatNaira(
            totalKobo,
          )}`}
          onPress={() => navigation.navigate('ShopCart', { handle })}
          style={[layout.row, styles.cartBar]}
        >
          <View style={styles.units}>
            <Text variant="support" weight="Bold" color="white" centered typed>
              {units}
            </Text>
          </View>
          <Amount
            kobo={totalKobo}
            variant="cardTitle"
            color="white"
            style={layout.fill}
          />
          <Text weight="Bold" color="lightPink">
            View cart
          </Text>
        </Touchable>
      </FadeUp>
    </View>
  );
}
