import { insightWindows, type InsightWindow } from '@rumfa/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { View, type ListRenderItem } from 'react-native';
import { useItems } from '../../../shared/catalogue';
import { usePeriod } from '../../../shared/utils/usePeriod';
import {
  Card,
  ChipBand,
  MenuGroup,
  MenuEntry,
  PagedList,
  Pending,
  Screen,
  Text,
  layout,
} from '../../elements';
import { StockRow } from '../../elements/store';
import { FigureBones, Figures } from './Figures';
import { styles } from './InsightsStyle';
import { stockList, type StockLine } from './stockList';
import { TopProducts } from './TopProducts';

const periods = insightWindows.map(value => ({
  value,
  label: `${value} days`,
}));

const renderLine: ListRenderItem<StockLine> = ({
  item: { item, name, stock },
}) => (
  <Card style={styles.stockCard}>
    <StockRow itemId={item.id} item={item} name={name} stock={stock} />
  </Card>
);

export function InsightsScreen(): ReactElement {
  const [days, setDays] = useState<InsightWindow>(7);
  const { name, query } = usePeriod(days);
  const items = useItems();
  const lines = useMemo(
    () => items.data && stockList(items.data),
    [items.data],
  );

  const header = (
    <View style={layout.stack}>
      {query.data ? (
        <>
          <Figures insights={query.data} period={name} />
          <TopProducts topProducts={query.data.topProducts} />
        </>
      ) : (
        <Pending query={query} part="Your figures" skeleton={<FigureBones />} />
      )}
      <Text variant="label" role="heading" style={styles.stockLabel}>
        Stock, lowest first
      </Text>
    </View>
  );

  return (
    <Screen
      title="Insights"
      fixed
      band={
        <ChipBand
          label="Period"
          options={periods}
          value={days}
          onChange={setDays}
        />
      }
    >
      <PagedList
        rows={lines}
        query={{
          ...items,
          refetch: () => Promise.all([query.refetch(), items.refetch()]),
        }}
        renderItem={renderLine}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
        empty={
          <MenuGroup>
            <MenuEntry
              icon="box"
              title="Nothing to count yet"
              detail="Products that you list show up here"
            />
          </MenuGroup>
        }
      />
    </Screen>
  );
}
