import { space, type ItemOption } from '@rumfa/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  searchItems,
  selectItemsOnSale,
  useItems,
  type SellerItem,
} from '../../shared/catalogue';
import { useAppSelector } from '../../shared/redux/hooks';
import { Button } from './Button';
import { EmptyNotice } from './EmptyNotice';
import { Pending } from './Pending';
import { Thumbnail } from './Photo';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { OptionRows, StockedRow } from './StockedRow';

function ItemList({
  onPick,
}: {
  onPick(item: SellerItem): void;
}): ReactElement {
  const query = useItems();
  const items = useAppSelector(selectItemsOnSale);
  const [typed, setTyped] = useState('');
  const rows = useMemo(() => searchItems(items ?? [], typed), [items, typed]);
  const empty = items?.length ? (
    <EmptyNotice
      icon="search"
      title="Nothing matches"
      detail="Check the spelling, or try fewer words."
    />
  ) : (
    <EmptyNotice
      icon="tag"
      title="Nothing on sale yet"
      detail="Items show here once buyers can see them in your store."
    />
  );
  return (
    <View style={styles.frame}>
      <View style={styles.margins}>
        <SearchField label="Search items" value={typed} onChange={setTyped} />
      </View>
      <FlatList
        data={rows}
        initialNumToRender={8}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.margins}
        ListEmptyComponent={items ? empty : <Pending query={query} />}
        renderItem={({ item }) => (
          <StockedRow
            of={item}
            left={<Thumbnail uri={item.photos[0]} size={48} />}
            onPress={() => onPick(item)}
          />
        )}
      />
    </View>
  );
}

interface ItemPickerSheetProps {
  visible: boolean;
  title: string;
  /** Goes on to ask which option, for an item that has some. */
  withOption?: boolean;
  /** The sheet then closes. */
  onPick(item: SellerItem, option?: ItemOption): void;
  onClose(): void;
}

/** Picks one of the items that buyers can see. */
export function ItemPickerSheet({
  visible,
  title,
  withOption,
  onPick,
  onClose,
}: ItemPickerSheetProps): ReactElement {
  const [opened, setOpened] = useState<SellerItem>();

  function close(): void {
    setOpened(undefined);
    onClose();
  }

  function pick(item: SellerItem, option?: ItemOption): void {
    if (withOption && item.options.length > 0 && !option) {
      setOpened(item);
    } else {
      onPick(item, option);
      close();
    }
  }

  return (
    <Sheet
      visible={visible}
      title={opened?.name ?? title}
      typedTitle={Boolean(opened)}
      fixed={!opened}
      onClose={close}
      footer={
        opened && (
          <Button
            kind="outline"
            label="Choose another item"
            onPress={() => setOpened(undefined)}
          />
        )
      }
    >
      {opened ? (
        <OptionRows item={opened} onPick={option => pick(opened, option)} />
      ) : (
        <ItemList onPick={pick} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A set height keeps the search field still while the results change.
  frame: { height: 520, flexShrink: 1, gap: space.sm },
  margins: { paddingHorizontal: space.xl },
});
