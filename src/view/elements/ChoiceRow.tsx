import { colors, radii, space } from '@rumfa/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../assets/styles/layout';
import { Icon } from './Icon';
import { useLargeText } from './largeText';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TickProps {
  role: 'checkbox' | 'radio';
  checked: boolean;
}

export function Tick({ role, checked }: TickProps): ReactElement {
  return (
    <View style={[styles.tick, styles[role], checked && styles.checked]}>
      {checked && <Icon name="check" size={16} color={colors.white} />}
    </View>
  );
}

interface ChoiceRowProps extends TickProps {
  title: string;
  detail?: string;
  right?: ReactNode;
  onPress(): void;
}

export function ChoiceRow({
  role,
  checked,
  title,
  detail,
  right,
  onPress,
}: ChoiceRowProps): ReactElement {
  const large = useLargeText();
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={[layout.row, styles.row]}
    >
      <Tick role={role} checked={checked} />
      <View style={layout.fill}>
        <Text typed weight="Medium">
          {title}
        </Text>
        {detail !== undefined && (
          <Text typed variant="caption">
            {detail}
          </Text>
        )}
        {large && right}
      </View>
      {!large && right}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs },
  tick: {
    width: 22,
    height: 22,
    borderWidth: 1.5,
    borderColor: colors.grey,
    backgroundColor: colors.white,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkbox: { borderRadius: 6 },
  radio: { borderRadius: radii.pill },
  checked: { borderColor: colors.deepPink, backgroundColor: colors.deepPink },
});
