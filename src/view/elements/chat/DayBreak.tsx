import { colors, lagosDay, space } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayInWords } from '../../../shared/chat/wording';
import { useClock } from '../../../shared/utils/useClock';
import { layout } from '../../assets/styles/layout';
import { Text } from '../Text';

export function DayBreak({ at }: { at: string }): ReactElement {
  const today = useClock(lagosDay);
  return (
    <View style={[layout.row, styles.row]}>
      <View style={styles.rule} />
      <Text variant="label" role="heading">
        {dayInWords(at, today)}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: space.lg, marginBottom: space.xs },
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
});
