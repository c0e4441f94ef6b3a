import {
  categoryLabels,
  colors,
  deliveryFacts,
  formatCount,
  inLagos,
  tradingLabel,
  type Shop,
} from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Hero,
  Icon,
  Ornament,
  StatStrip,
  Text,
  Touchable,
  layout,
} from '../../elements';
import { AboutSheet } from './AboutSheet';
import { styles } from './ShopStyle';

function aboutLabel(shop: Shop): string {
  const more = [
    ...(deliveryFacts(shop).length > 0 ? ['delivery'] : []),
    ...(shop.openingHours ? ['hours'] : []),
  ];
  return ['Buyer protection', ...more]
    .join(', ')
    .replace(/, (\w+)$/, ' and $1');
}

export function ShopHero({ shop }: { shop: Shop }): ReactElement {
  const { name, category, city, closedNotice, completedOrders } = shop;
  const [aboutShown, setAboutShown] = useState(false);
  return (
    <Hero>
      <View style={[layout.row, styles.identity]}>
        <Ornament>
          <Avatar name={name} uri={shop.logoUrl} size={54} />
        </Ornament>
        <View style={layout.fill}>
          <Text variant="header" color="white" role="heading" typed>
            {name}
          </Text>
          <Text variant="support" color="muted" typed>
            {category !== 'other' && `${categoryLabels[category]} · `}
            {`${city} · `}
            <Text
              variant="support"
              weight="Bold"
              color={closedNotice ? 'yellow' : 'greenOnDark'}
              typed
            >
              {tradingLabel(shop)}
            </Text>
          </Text>
        </View>
      </View>
      <StatStrip
        stats={[
          {
            label: `Completed ${completedOrders === 1 ? 'order' : 'orders'}`,
            value: formatCount(completedOrders),
          },
          {
            label: 'Joined Rumfa',
            value: inLagos(shop.createdAt).format('MMM YYYY'),
          },
        ]}
      />
      <Touchable
        onPress={() => setAboutShown(true)}
        style={[layout.row, styles.trust]}
      >
        <Icon name="shield" color={colors.greenOnDark} />
        <Text
          variant="support"
          weight="Medium"
          color="white"
          style={layout.fill}
        >
          {aboutLabel(shop)}
        </Text>
        <Icon name="forward" size={16} color={colors.muted} />
      </Touchable>
      <AboutSheet
        shop={shop}
        visible={aboutShown}
        onClose={() => setAboutShown(false)}
      />
    </Hero>
  );
}
