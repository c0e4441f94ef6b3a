import type { Order } from '@rumfa/contract';
import { memo, useMemo, type ReactElement } from 'react';
import type { ListRenderItem } from 'react-native';
import { useAppSelector, useOnline } from '../../../shared/redux/hooks';
import { filterOrders } from '../../../shared/redux/slices/knownOrders';
import { useOrdersInfiniteQuery } from '../../../shared/services/orderService';
import { useRows } from '../../../shared/services/paging';
import { useDebounced } from '../../../shared/utils/useDebounced';
import { PagedList } from '../../elements';
import { OrderBones } from '../../elements/order';
import { NoOrders } from './NoOrders';
import { OrderRow } from './OrderRow';
import type { OrderTab } from './tabs';

interface OrderListProps {
  tab: OrderTab;
  search: string;
  onSearchAll(): void;
}

const refOf = ({ ref }: Order): string => ref;
const renderOrder: ListRenderItem<Order> = ({ item }) => (
  <OrderRow order={item} />
);

export const OrderList = memo(
  ({ tab, search, onSearchAll }: OrderListProps): ReactElement => {
    const online = useOnline();
    const status = tab.value;
    const asked = useDebounced(search);
    const query = useOrdersInfiniteQuery({ status, q: asked || undefined });
    const settled = asked === search;
    const fetched = useRows(settled ? query.currentData : undefined);
    const known = useAppSelector(state => (fetched ? null : state.knownOrders));
    const saved = useMemo(
      () => filterOrders(known ?? [], { status, q: search }),
      [known, search, status],
    );

    return (
      <PagedList
        key={search ? 'found' : 'listed'}
        rows={fetched ?? (saved.length > 0 || !online ? saved : undefined)}
        query={{ ...query, hasNextPage: settled && query.hasNextPage }}
        keyExtractor={refOf}
        renderItem={renderOrder}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        windowSize={5}
        skeleton={<OrderBones />}
        empty={
          <NoOrders
            tab={tab}
            searching={search !== ''}
            onSearchAll={onSearchAll}
          />
        }
      />
    );
  },
);
