import { useFocusEffect } from '@react-navigation/native';
import { countOf } from '@rumfa/contract';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type { FlatList } from 'react-native';
import type { TabProps } from '../../../constants/routes';
import { useItems, type SellerItem } from '../../../shared/catalogue';
import { useAppSelector, useOnline } from '../../../shared/redux/hooks';
import type { QueryView } from '../../../shared/redux/keptQueries';
import { selectRefusals } from '../../../shared/redux/slices/editQueue';
import { IconButton, PagedList, Screen } from '../../elements';
import { Actions } from './Actions';
import { ChoiceBar } from './ChoiceBar';
import { Filters, NO_FILTER, filterItems } from './Filters';
import { ItemCard } from './ItemCard';
import { NoItems, NoMatches } from './NoItems';
import { Refusals } from './Refusals';
import { useChoice } from './useChoice';
import { useStallSale } from './useStallSale';

const META_POLL_MS = 5000;

/** No event tells of Meta's answers, or of edits made on another phone. */
function useFreshWhileShown({ data, refetch }: QueryView<SellerItem[]>): void {
  const online = useOnline();
  const awaitsMeta = data?.some(({ syncState }) => syncState === 'waiting');
  useFocusEffect(
    useCallback(() => {
      let shown = online;
      async function refresh(): Promise<void> {
        if (shown) {
          await refetch();
          if (awaitsMeta) {
            setTimeout(refresh, META_POLL_MS);
          }
        }
      }
      void refresh();
      return () => {
        shown = false;
      };
    }, [awaitsMeta, online, refetch]),
  );
}

export function CatalogueScreen({
  navigation,
  route,
}: TabProps<'Catalogue'>): ReactElement {
  const query = useItems();
  useFreshWhileShown(query);
  const refusals = useAppSelector(selectRefusals);
  const { chosen, setChosen, toggle } = useChoice();
  const sale = useStallSale();

  const [filter, setFilter] = useState(NO_FILTER);
  const askedShelf = route.params?.shelf;
  useEffect(() => {
    if (askedShelf) {
      setFilter({ typed: '', shelf: askedShelf });
      navigation.setParams({ shelf: undefined });
    }
  }, [askedShelf, navigation]);
  const applied = useDeferredValue(filter);
  const rows = useMemo(
    () => query.data && filterItems(query.data, applied),
    [query.data, applied],
  );
  const list = useRef<FlatList<SellerItem>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [applied]);
  const hasItems = Boolean(query.data?.length);
  const count = rows && hasItems ? countOf(rows.length, 'item') : undefined;
  const open = useCallback(
    ({ id }: SellerItem) => navigation.navigate('ItemEdit', { itemId: id }),
    [navigation],
  );

  const frame = chosen
    ? {
        title: 'Choose items',
        subtitle: `${countOf(chosen.size, 'price')} to change`,
        actions: (
          <IconButton
            icon="close"
            label="Stop choosing"
            onPress={() => setChosen(null)}
          />
        ),
        footer: (
          <ChoiceBar listed={rows ?? []} chosen={chosen} onChange={setChosen} />
        ),
      }
    : {
        title: 'Catalogue',
        subtitle: count,
        actions: (
          <Actions
            hasItems={hasItems}
            onChangePrices={() => setChosen(new Set())}
          />
        ),
        footer: sale.undoBar,
      };

  return (
    <Screen
      fixed
      band={hasItems && <Filters value={filter} onChange={setFilter} />}
      {...frame}
    >
      <PagedList
        ref={list}
        initialNumToRender={5}
        maxToRenderPerBatch={3}
        windowSize={5}
        rows={rows}
        query={query}
        ListHeaderComponent={
          refusals.length > 0 ? <Refusals refusals={refusals} /> : null
        }
        empty={
          hasItems ? (
            <NoMatches onClear={() => setFilter(NO_FILTER)} />
          ) : (
            <NoItems />
          )
        }
        renderItem={({ item }) => (
          <ItemCard
            item={item}
            chosen={chosen?.has(item.id)}
            onPress={chosen ? toggle : open}
            onSoldOne={sale.begin}
          />
        )}
      />
      {sale.optionSheet}
    </Screen>
  );
}
