import { useNavigation } from '@react-navigation/native';
import { countOf, formatNaira, type Home } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDay } from '../../../shared/utils/formatDay';
import { Backdrop, Hero, StatStrip, Text, Touchable } from '../../elements';
import { styles } from './HomeStyle';

const LARGE_FIGURE_FITS = '₦999,999.99'.length;

const cornerDiscs = [56, 84, 112].map(radius => ({
  top: -radius,
  right: -radius,
  width: 2 * radius,
  height: 2 * radius,
}));

const nairaOrDash = (kobo?: number): string =>
  kobo === undefined ? '–' : formatNaira(kobo);

interface SalesProps {
  home?: Home;
  /** The figures are those of an earlier day. */
  outdated: boolean;
}

function wordsFor({ home, outdated }: SalesProps): {
  label: string;
  caption: string;
} {
  if (!home) {
    return { label: 'Sales today', caption: 'Not loaded yet' };
  }
  const day = formatDay(home.date);
  const orders = home.ordersToday
    ? countOf(home.ordersToday, 'paid order')
    : 'No paid orders yet';
  return outdated
    ? { label: `Sales on ${day}`, caption: 'Today’s sales have not loaded yet' }
    : { label: 'Sales today', caption: `${day} · ${orders}` };
}

function Sales({ home, outdated }: SalesProps): ReactElement {
  const { label, caption } = wordsFor({ home, outdated });
  const figure = nairaOrDash(home?.salesTodayKobo);
  const Ground = outdated ? View : Backdrop;
  return (
    <Ground accessible role="status" style={styles.sales}>
      {cornerDiscs.map(disc => (
        <View key={disc.width} style={[styles.disc, disc]} />
      ))}
      <Text variant="label" color={outdated ? 'yellow' : 'white'} centered>
        {label}
      </Text>
      <Text
        variant="figure"
        color="white"
        typed
        centered
        numberOfLines={1}
        adjustsFontSizeToFit
        style={figure.length <= LARGE_FIGURE_FITS && styles.largeFigure}
      >
        {figure}
      </Text>
      <Text variant="support" color="white" centered>
        {caption}
      </Text>
    </Ground>
  );
}

export function SalesHero({ home, outdated }: SalesProps): ReactElement {
  const navigation = useNavigation();
  const available = nairaOrDash(home?.availableKobo);
  const held = nairaOrDash(home?.heldKobo);
  return (
    <Hero>
      <Sales home={home} outdated={outdated} />
      <Touchable
        aria-label={`${available} available, ${held} held in escrow`}
        accessibilityHint="Opens Payouts"
        onPress={() => navigation.navigate('Payouts')}
        style={styles.balances}
      >
        <View aria-hidden>
          <StatStrip
            stats={[
              { label: 'Available', value: available },
              { label: 'Held in escrow', value: held },
            ]}
          />
        </View>
      </Touchable>
    </Hero>
  );
}
