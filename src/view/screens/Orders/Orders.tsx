import {
  useCallback,
  useDeferredValue,
  useEffect,
  useState,
  type ReactElement,
} from 'react';
import type { TabProps } from '../../../constants/routes';
import {
  ChipBand,
  FilterBand,
  IconButton,
  Screen,
  SearchField,
} from '../../elements';
import { OrderList } from './OrderList';
import { orderTabs, tabFor } from './tabs';

export function OrdersScreen({
  navigation,
  route: { params },
}: TabProps<'Orders'>): ReactElement {
  const [status, setStatus] = useState(params?.status);
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed.trim());
  const showAll = useCallback(() => setStatus(undefined), []);
  const tab = tabFor(status);

  useEffect(() => {
    if (params?.status) {
      setStatus(params.status);
      setTyped('');
      navigation.setParams({ status: undefined });
    }
  }, [navigation, params]);

  return (
    <Screen
      fixed
      title="Orders"
      actions={
        <IconButton
          icon="link"
          label="New pay link"
          onPress={() => navigation.navigate('NewPayLink')}
        />
      }
      band={
        <>
          <ChipBand
            label="Order status"
            options={orderTabs}
            value={tab.value}
            onChange={setStatus}
          />
          <FilterBand>
            <SearchField
              label="Search orders"
              value={typed}
              onChange={setTyped}
            />
          </FilterBand>
        </>
      }
    >
      <OrderList
        key={tab.label}
        tab={tab}
        search={search}
        onSearchAll={showAll}
      />
    </Screen>
  );
}
