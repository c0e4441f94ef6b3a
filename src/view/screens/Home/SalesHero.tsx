import { useNavigation } from '@react-navigation/native';
import { countOf, formatNaira, type Home } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDay } from '../../../shared/utils/formatDay';
import { Hero, StatStrip, Text, Touchable } from '../../elements';
import { styles } from './HomeStyle';

const LARGE_FIGURE_FITS = '₦999,999.99'.length;

const nairaOrDash = (kobo?: number): string =>
  kobo === undefined ? '–' : formatNaira(kobo);

function captionOf(home: Home, outdated: boolean): string {
  if (outdated) {
    return 'Today’s sales have not loaded yet';
  }
  const orders = home.ordersToday
    ? countOf(home.ordersToday, 'paid order')
    : 'No paid orders yet';
  return `${formatDay(home.date)} · ${orders}`;
}

export function SalesHero({
  home,
  outdated,
}: {
  home?: Home;
  outdated: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const figure = nairaOrDash(home?.salesTodayKobo);
  return (
    <Hero>
      <View accessible role="status" style={styles.sales}>
        <Text
          variant="label"
          color={outdated ? 'yellow' : 'lightPink'}
          centered
        >
          {home && outdated
            ? `Sales on ${formatDay(home.date)}`
            : 'Sales today'}
        </Text>
        <Text
          variant="figure"
          color={outdated ? 'muted' : 'white'}
          typed
          centered
          numberOfLines={1}
          adjustsFontSizeToFit
          style={figure.length <= LARGE_FIGURE_FITS && styles.largeFigure}
        >
          {figure}
        </Text>
        <Text variant="support" color="muted" centered>
          {home ? captionOf(home, outdated) : 'Not loaded yet'}
        </Text>
      </View>
      <Touchable
        accessibilityHint="Opens Payouts"
        onPress={() => navigation.navigate('Payouts')}
        style={styles.balances}
      >
        <StatStrip
          stats={[
            { label: 'Available', value: nairaOrDash(home?.availableKobo) },
            { label: 'Held in escrow', value: nairaOrDash(home?.heldKobo) },
          ]}
        />
      </Touchable>
    </Hero>
  );
}
