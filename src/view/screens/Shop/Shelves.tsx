import { shopWords, type Shop, type ShopItem } from '@rumfa/contract';
import {
  useContext,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View, useWindowDimensions, type FlatList } from 'react-native';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { shopApi } from '../../../shared/services/shopService';
import {
  BottomClearance,
  EmptyNotice,
  PagedList,
  SearchField,
  layout,
} from '../../elements';
import { ShopNotices, UnansweredNotice } from '../../elements/buyer';
import { ProductBones, ProductTile } from './ProductTile';
import { ShopHero } from './ShopHero';
import { CART_BAR_ROOM, styles } from './ShopStyle';
import type { ShelvesView } from './useShelves';

const NAME_SCROLLS_AWAY_AT = 64;

/** Widths from which one more column fits. Large text makes a screen count as narrower. */
const COLUMN_WIDTHS = [0, 240, 600];

type Row = (ShopItem | undefined)[];

/** The last row is padded, so that its cards are as wide as the others. */
function inRows(items: ShopItem[], columns: number): Row[] {
  return Array.from(
    { length: Math.ceil(items.length / columns) },
    (_row, row) =>
      Array.from(
        { length: columns },
        (_cell, cell) => items[row * columns + cell],
      ),
  );
}

function NoItems({
  shelves: { sought, search },
}: {
  shelves: ShelvesView;
}): ReactElement {
  return sought ? (
    <EmptyNotice
      icon="search"
      title={`Nothing matches “${sought}”`}
      detail={shopWords.searchAgain}
      action={{
        kind: 'outline',
        label: 'See everything',
        onPress: () => search(''),
      }}
    />
  ) : (
    <EmptyNotice {...shopWords.noItems} />
  );
}

interface ShelvesProps {
  shop: Shop;
  shelves: ShelvesView;
  onPastHero(past: boolean): void;
}

export function Shelves({
  shop,
  shelves,
  onPastHero,
}: ShelvesProps): ReactElement {
  const { items, query, typed, sought, search } = shelves;
  const dispatch = useAppDispatch();
  const list = useRef<FlatList<Row>>(null);
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const columns = COLUMN_WIDTHS.filter(
    least => width / fontScale >= least,
  ).length;
  const rows = useMemo(() => items && inRows(items, columns), [columns, items]);
  const paddingBottom = CART_BAR_ROOM + useContext(BottomClearance);
  const isBare = items?.length === 0 && !typed && !sought;

  function refetch(): unknown {
    dispatch(shopApi.util.prefetch('shop', shop.handle, { force: true }));
    return query.refetch();
  }

  return (
    <PagedList
      ref={list}
      rows={rows}
      query={{ ...query, refetch }}
      keyExtractor={row => row[0]?.id ?? ''}
      renderItem={({ item: row }) => (
        <View style={[styles.gutter, styles.cells]}>
          {row.map((item, cell) => (
            <View key={item?.id ?? cell} style={styles.cell}>
              {item && <ProductTile shop={shop} item={item} />}
            </View>
          ))}
        </View>
      )}
      initialNumToRender={3}
      ListHeaderComponent={
        <View style={layout.stack}>
          {/* Searching puts the hero away, so that results show above the keyboard. */}
          {typed ? <View /> : <ShopHero shop={shop} />}
          <View style={styles.gutter}>
            <ShopNotices shop={shop} />
            <UnansweredNotice handle={shop.handle} />
            {!isBare && (
              <SearchField
                label="Search this store"
                value={typed}
                onChange={text => {
                  search(text);
                  list.current?.scrollToOffset({ offset: 0, animated: false });
                }}
              />
            )}
          </View>
        </View>
      }
      empty={<NoItems shelves={shelves} />}
      skeleton={
        <View style={styles.gutter}>
          <ProductBones />
        </View>
      }
      contentContainerStyle={[styles.list, { paddingBottom }]}
      onScroll={({ nativeEvent }) =>
        onPastHero(nativeEvent.contentOffset.y > NAME_SCROLLS_AWAY_AT)
      }
      onLayout={({ nativeEvent }) => {
        // A covered screen measures nothing.
        if (nativeEvent.layout.width > 0) {
          setWidth(nativeEvent.layout.width);
        }
      }}
    />
  );
}
