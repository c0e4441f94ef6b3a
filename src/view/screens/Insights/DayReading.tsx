import type { Insights } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDay } from '../../../shared/utils/formatDay';
import { Amount, IconButton, Text, layout } from '../../elements';
import { styles } from './InsightsStyle';

interface DayReadingProps {
  day: Insights['days'][number];
  isFirst: boolean;
  isLast: boolean;
  onStep(by: number): void;
}

/** Has buttons, since over 90 days a thumb cannot pick out one. */
export function DayReading({
  day,
  isFirst,
  isLast,
  onStep,
}: DayReadingProps): ReactElement {
  return (
    <View style={styles.reading}>
      <IconButton
        kind="soft"
        icon="back"
        label="Day before"
        disabled={isFirst}
        onPress={() => onStep(-1)}
      />
      <View accessible role="status" aria-live="polite" style={layout.fill}>
        <Text variant="caption" centered>
          {formatDay(day.date)}
        </Text>
        <Amount variant="cardTitle" centered kobo={day.revenueKobo} />
      </View>
      <IconButton
        kind="soft"
        icon="forward"
        label="Day after"
        disabled={isLast}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
