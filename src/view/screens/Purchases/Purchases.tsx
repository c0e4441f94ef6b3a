import { useState, type ReactElement } from 'react';
import { selectMyOrders } from '../../../shared/buyer';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { api } from '../../../shared/services/api';
import {
  EmptyNotice,
  MenuGroup,
  MenuEntry,
  PagedList,
  Screen,
} from '../../elements';
import { FindOrderSheet } from './FindOrderSheet';
import { MyOrderRow } from './MyOrderRow';

export function PurchasesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const orders = useAppSelector(selectMyOrders);
  const [finding, setFinding] = useState(false);
  const find = (): void => setFinding(true);
  return (
    <Screen fixed title="My orders">
      <PagedList
        rows={orders}
        query={{
          isFetching: false,
          refetch: () => dispatch(api.util.invalidateTags(['Purchases'])),
        }}
        keyExtractor={order => order.buyerToken}
        renderItem={({ item }) => <MyOrderRow order={item} />}
        ListHeaderComponent={
          orders.length === 0 ? null : (
            <MenuGroup>
              <MenuEntry
                icon="search"
                title="Find my order"
                detail="From the web or another phone"
                onPress={find}
              />
            </MenuGroup>
          )
        }
        empty={
          <EmptyNotice
            icon="receipt"
            title="No orders on this phone"
            detail="What you order here is kept here. If you ordered on the web or another phone, find it with a code."
            action={{ label: 'Find my order', icon: 'search', onPress: find }}
          />
        }
      />
      <FindOrderSheet visible={finding} onClose={() => setFinding(false)} />
    </Screen>
  );
}
