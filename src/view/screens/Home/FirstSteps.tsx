import { useNavigation } from '@react-navigation/native';
import type { Home, IconName, Store } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { selectItems } from '../../../shared/catalogue';
import { useAppSelector, useMyStore } from '../../../shared/redux/hooks';
import { Card, MenuEntry, Text, layout } from '../../elements';
import { styles } from './HomeStyle';

interface Step {
  icon: IconName;
  title: string;
  detail: string;
  screen: 'ItemEdit' | 'Delivery' | 'EditStore' | 'Share' | 'NewPayLink';
  done: boolean;
}

function stepsOf(home: Home, store: Store): Step[] {
  return [
    {
      icon: 'tag',
      title: 'List something to sell',
      detail: 'A product or a service',
      screen: 'ItemEdit',
      done: home.hasItems,
    },
    {
      icon: 'truck',
      title: 'Set your delivery fees',
      detail: 'Until then, you deliver for free',
      screen: 'Delivery',
      done: store.deliveryAreas.length > 0,
    },
    {
      icon: 'image',
      title: 'Add your logo',
      detail: 'So that buyers know it is you',
      screen: 'EditStore',
      done: store.logoUrl !== null,
    },
    {
      icon: 'send',
      title: 'Get your first visitor',
      detail: 'Post your link on WhatsApp',
      screen: 'Share',
      done: home.hasVisitors,
    },
    {
      icon: 'wallet',
      title: 'Make your first sale',
      detail: 'Agreed a price? Send a pay link',
      screen: 'NewPayLink',
      done: home.hasSales,
    },
  ];
}

export function FirstSteps({ home }: { home: Home }): ReactElement {
  const navigation = useNavigation();
  const delivers = useAppSelector(state =>
    selectItems(state)?.some(item => item.type === 'product'),
  );
  const steps = stepsOf(home, useMyStore()).filter(
    step => delivers || step.screen !== 'Delivery',
  );
  const taken = steps.filter(step => step.done).length;
  return (
    <Card style={styles.steps}>
      <View accessible style={styles.progress}>
        <View style={layout.facing}>
          <Text variant="cardTitle" role="heading">
            First steps
          </Text>
          <Text variant="support">{`${taken} of ${steps.length} done`}</Text>
        </View>
        <View style={styles.track}>
          {steps.map(({ title }, index) => (
            <View
              key={title}
              style={[styles.step, index < taken && styles.stepDone]}
            />
          ))}
        </View>
      </View>
      {steps.map(({ done, screen, ...step }) =>
        done ? (
          <MenuEntry
            key={screen}
            icon="check"
            tone="good"
            title={step.title}
            detail="Done"
          />
        ) : (
          <MenuEntry
            key={screen}
            {...step}
            onPress={() => navigation.navigate(screen)}
          />
        ),
      )}
    </Card>
  );
}
