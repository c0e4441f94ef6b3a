import { formatNaira, inLagos, type Insights } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { formatDay } from '../../../shared/utils/formatDay';
import { Text, layout } from '../../elements';
import { nearestPoint, shortNaira, topOfScale } from './chartScale';
import { DayReading } from './DayReading';
import { styles } from './InsightsStyle';
import { CHART_INSET, RevenueLine } from './RevenueLine';

const SPOKEN_STEPS = [{ name: 'increment' }, { name: 'decrement' }];

function Ticks({ labels }: { labels: string[] }): ReactElement[] {
  return labels.map(label => (
    <Text key={label} variant="tiny" typed maxFontSizeMultiplier={1.2}>
      {label}
    </Text>
  ));
}

export function RevenueChart({
  days,
}: Pick<Insights, 'days'>): ReactElement | null {
  const last = days.length - 1;
  const [marked, setMarked] = useState(last);
  const [width, setWidth] = useState(0);
  const day = days[marked];
  if (!day) {
    return null;
  }
  const top = topOfScale(days.map(({ revenueKobo }) => revenueKobo));
  const dated = days.filter((_day, index) =>
    [0, Math.round(last / 2), last].includes(index),
  );

  function step(by: number): void {
    setMarked(nearestPoint((marked + by) / last, days.length));
  }

  function follow({ nativeEvent }: GestureResponderEvent): void {
    const share =
      (nativeEvent.locationX - CHART_INSET) / (width - 2 * CHART_INSET);
    setMarked(nearestPoint(share, days.length));
  }

  return (
    <>
      <View style={styles.chart}>
        <View aria-hidden style={styles.amountAxis}>
          <Ticks labels={[top, top / 2, 0].map(shortNaira)} />
        </View>
        <View style={layout.fill}>
          <View
            accessible
            // `role="slider"` would not let VoiceOver step through the days.
            accessibilityRole="adjustable"
            aria-label="Revenue by day"
            aria-valuemin={0}
            aria-valuemax={last}
            aria-valuenow={marked}
            aria-valuetext={`${formatDay(day.date)}: ${formatNaira(
              day.revenueKobo,
            )}`}
            accessibilityActions={SPOKEN_STEPS}
            onAccessibilityAction={({ nativeEvent }) =>
              step(nativeEvent.actionName === 'increment' ? 1 : -1)
            }
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={follow}
            onResponderMove={follow}
            style={styles.plot}
          >
            {width > 0 && (
              <View aria-hidden style={styles.drawing}>
                <RevenueLine
                  heights={days.map(({ revenueKobo }) => revenueKobo / top)}
                  marked={marked}
                  width={width}
                />
              </View>
            )}
          </View>
          <View aria-hidden style={layout.facing}>
            <Ticks
              labels={dated.map(({ date }) => inLagos(date).format('D MMM'))}
            />
          </View>
        </View>
      </View>
      <DayReading
        day={day}
        isFirst={marked === 0}
        isLast={marked === last}
        onStep={step}
      />
    </>
  );
}
