import { useNavigation } from '@react-navigation/native';
import type { Home } from '@rumfa/contract';
import type { ReactElement } from 'react';
import type { TabProps } from '../../../constants/routes';
import { Button, MenuGroup, MenuRow } from '../../elements';
import { StockLeft } from '../../elements/store';

export function LowStock({ home }: { home: Home }): ReactElement {
  const navigation = useNavigation<TabProps<'Home'>['navigation']>();
  const unlisted = home.lowStockCount - home.lowStock.length;
  return (
    <MenuGroup label="Low stock">
      {home.lowStock.map(({ itemId, name, stock }) => (
        <MenuRow
          key={itemId + name}
          icon="box"
          tone="waiting"
          typed
          title={name}
          right={<StockLeft stock={stock} />}
          onPress={() => navigation.navigate('ItemEdit', { itemId })}
        />
      ))}
      {unlisted > 0 && (
        <Button
          kind="plain"
          size="small"
          label={`See ${unlisted.toLocaleString('en-US')} more running low`}
          onPress={() =>
            navigation.navigate('Catalogue', { shelf: 'Low stock' })
          }
        />
      )}
    </MenuGroup>
  );
}
