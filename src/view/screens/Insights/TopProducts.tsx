import { countOf, type Insights } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MenuGroup, MenuEntry, Text } from '../../elements';
import { styles } from './InsightsStyle';

function Rank({ place }: { place: number }): ReactElement {
  const first = place === 1;
  return (
    <View style={[styles.rank, first && styles.firstRank]}>
      <Text
        variant="cardTitle"
        typed
        color={first ? 'white' : 'deepPink'}
        maxFontSizeMultiplier={1.4}
      >
        {place}
      </Text>
    </View>
  );
}

export function TopProducts({
  topProducts,
}: Pick<Insights, 'topProducts'>): ReactElement {
  return (
    <>
      <MenuGroup label="Top products by repeat buyers">
        {topProducts.length === 0 && (
          <MenuEntry
            icon="refresh"
            title="No repeat buyers yet"
            detail="Share your store to bring people back"
          />
        )}
        {topProducts.map(({ itemId, name, repeatBuyers, unitsSold }, index) => (
          <MenuEntry
            key={itemId}
            left={<Rank place={index + 1} />}
            typed
            title={name}
            detail={[
              countOf(repeatBuyers, 'repeat buyer'),
              countOf(unitsSold, 'sold', 'sold'),
            ].join(' · ')}
          />
        ))}
      </MenuGroup>
      <Text variant="caption" style={styles.note}>
        A repeat buyer viewed or ordered the item on two or more separate days
        in this period.
      </Text>
    </>
  );
}
