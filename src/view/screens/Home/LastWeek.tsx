import { useNavigation } from '@react-navigation/native';
import { inLagos } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TabProps } from '../../../constants/routes';
import { usePeriod } from '../../../shared/utils/usePeriod';
import { Amount, Card, Section, Text, layout } from '../../elements';
import { SalesChange } from '../../elements/store';
import { styles } from './HomeStyle';

export function LastWeek(): ReactElement | null {
  const navigation = useNavigation<TabProps<'Home'>['navigation']>();
  const { name, query } = usePeriod(7);
  if (!query.data) {
    return null;
  }
  const { days, revenueKobo, previous } = query.data;
  const best = Math.max(1, ...days.map(day => day.revenueKobo));
  return (
    <Section label={name}>
      <Card onPress={() => navigation.navigate('Insights')}>
        <View style={layout.facing}>
          <Amount variant="header" kobo={revenueKobo} />
          <SalesChange now={revenueKobo} before={previous.revenueKobo} />
        </View>
        <View aria-hidden style={styles.week}>
          {days.map((day, index) => (
            <View key={day.date} style={styles.weekday}>
              <View style={styles.barRoom}>
                <View
                  style={[
                    styles.bar,
                    index === days.length - 1 && styles.newestBar,
                    day.revenueKobo === 0 && styles.emptyBar,
                    { height: `${(day.revenueKobo / best) * 100}%` },
                  ]}
                />
              </View>
              <Text variant="tiny" centered maxFontSizeMultiplier={1.2}>
                {inLagos(day.date).format('ddd')}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}
