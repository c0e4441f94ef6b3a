import { useNavigation } from '@react-navigation/native';
import { formatCount, type Home } from '@rumfa/contract';
import type { ReactElement } from 'react';
import type { TabProps } from '../../../constants/routes';
import { selectItems } from '../../../shared/catalogue';
import { useAppSelector } from '../../../shared/redux/hooks';
import { Button, MenuGroup } from '../../elements';
import { StockRow } from '../../elements/store';

export function LowStock({ home }: { home: Home }): ReactElement {
  const navigation = useNavigation<TabProps<'Home'>['navigation']>();
  const items = useAppSelector(selectItems);
  const unlisted = home.lowStockCount - home.lowStock.length;
  return (
    <MenuGroup label="Low stock">
      {home.lowStock.map(line => (
        <StockRow
          key={line.itemId + line.name}
          {...line}
          item={items?.find(({ id }) => id === line.itemId)}
        />
      ))}
      {unlisted > 0 && (
        <Button
          kind="plain"
          size="small"
          label={`See ${formatCount(unlisted)} more running low`}
          onPress={() =>
            navigation.navigate('Catalogue', { shelf: 'Low stock' })
          }
        />
      )}
    </MenuGroup>
  );
}
