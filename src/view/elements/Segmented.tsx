import { colors, radii, space } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../assets/styles/layout';
import type { PickOneProps } from './Chips';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  onDark,
}: PickOneProps<Value> & { onDark?: boolean }): ReactElement {
  const idleText = onDark ? 'muted' : 'grey';
  return (
    <View role="radiogroup" aria-label={label} style={layout.pair}>
      {options.map(option => {
        const chosen = option.value === value;
        const color = chosen ? 'white' : idleText;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[
              layout.half,
              styles.segment,
              onDark && styles.dark,
              chosen && (onDark ? styles.chosenOnDark : styles.chosen),
            ]}
          >
            {option.icon && (
              <Icon name={option.icon} size={18} color={colors[color]} />
            )}
            <Text weight="Bold" color={color} centered style={layout.shrink}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: space.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.disabled,
    backgroundColor: colors.inset,
  },
  dark: { borderColor: colors.nightEdge, backgroundColor: colors.nightPanel },
  chosen: { borderColor: colors.deepPink, backgroundColor: colors.deepPink },
  chosenOnDark: {
    borderColor: colors.lightPink,
    backgroundColor: colors.pinkGlass,
  },
});
