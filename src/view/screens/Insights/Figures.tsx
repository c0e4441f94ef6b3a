import { formatCount, formatNaira, type Insights } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bone, Card, Text, layout } from '../../elements';
import { SalesChange } from '../../elements/store';
import { styles } from './InsightsStyle';
import { RevenueChart } from './RevenueChart';

interface ComparedProps {
  label: string;
  now: number;
  before: number;
  write(value: number): string;
}

function Compared({ label, now, before, write }: ComparedProps): ReactElement {
  return (
    <Card style={styles.compared}>
      <View accessible role="group" style={layout.lines}>
        <Text variant="label">{label}</Text>
        <Text variant="header" typed numberOfLines={1} adjustsFontSizeToFit>
          {write(now)}
        </Text>
        <Text variant="caption" typed>{`Was ${write(before)}`}</Text>
        <SalesChange now={now} before={before} />
      </View>
    </Card>
  );
}

export function Figures({
  insights,
  period,
}: {
  insights: Insights;
  period: string;
}): ReactElement {
  const { revenueKobo, previous, days } = insights;
  return (
    <>
      <Card>
        <View accessible role="group" style={layout.lines}>
          <Text variant="label">{`Revenue · ${period}`}</Text>
          <View style={layout.facing}>
            <Text
              variant="display"
              typed
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatNaira(revenueKobo)}
            </Text>
            <View>
              <SalesChange now={revenueKobo} before={previous.revenueKobo} />
            </View>
          </View>
          <Text variant="caption" typed>
            {`Was ${formatNaira(previous.revenueKobo)} in the ${
              days.length
            } days before`}
          </Text>
        </View>
        <RevenueChart key={days.length} days={days} />
        <Text variant="caption" centered>
          {revenueKobo > 0
            ? 'Before fees. Refunded orders do not count.'
            : 'Orders show here on the day they are paid.'}
        </Text>
      </Card>
      <View style={styles.pair}>
        <Compared
          label="Orders"
          now={insights.orderCount}
          before={previous.orderCount}
          write={formatCount}
        />
        <Compared
          label="Average order"
          now={insights.averageOrderKobo}
          before={previous.averageOrderKobo}
          write={formatNaira}
        />
      </View>
    </>
  );
}

export function FigureBones(): ReactElement {
  return (
    <Card>
      <Bone width="45%" />
      <Bone width="65%" height={32} />
      <Bone height={260} />
    </Card>
  );
}
