import { useFocusEffect } from '@react-navigation/native';
import { nameWithOption, type ItemOption } from '@rumfa/contract';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import {
  sellOne,
  undoSale,
  type Edit,
  type SellerItem,
} from '../../../shared/catalogue';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { Button, OptionRows, Sheet, Text, layout, toast } from '../../elements';

const UNDO_MS = 15_000;

interface StallSale {
  begin(item: SellerItem): void;
  optionSheet: ReactNode;
  undoBar: ReactNode;
}

/** "Sold one": asks which option, lowers the count, and offers to take it back. */
export function useStallSale(): StallSale {
  const dispatch = useAppDispatch();
  const [asked, setAsked] = useState<SellerItem>();
  const [last, setLast] = useState<{ sale: Edit; words: string }>();

  useEffect(() => {
    const timer = setTimeout(() => setLast(undefined), UNDO_MS);
    return () => clearTimeout(timer);
  }, [last]);
  // The seller may be leaving to type a new count, which an undo would spoil.
  useFocusEffect(useCallback(() => () => setLast(undefined), []));

  const record = useCallback(
    (item: SellerItem, option?: ItemOption) =>
      dispatch(sellOne(item, option?.id)).then(sale => {
        const name = nameWithOption(item.name, option?.name ?? null);
        const words = `Sold 1 × ${name}`;
        setLast({ sale, words });
        AccessibilityInfo.announceForAccessibility(words);
      }, toast.failed),
    [dispatch],
  );

  return {
    begin: useCallback(
      item => (item.options.length > 0 ? setAsked(item) : record(item)),
      [record],
    ),
    optionSheet: asked && (
      <Sheet
        visible
        title="Which one did you sell?"
        onClose={() => setAsked(undefined)}
      >
        <OptionRows
          item={asked}
          inStockOnly
          onPick={option => {
            setAsked(undefined);
            void record(asked, option);
          }}
        />
      </Sheet>
    ),
    undoBar: last && (
      <View style={layout.row}>
        <Text typed weight="Medium" numberOfLines={2} style={layout.fill}>
          {last.words}
        </Text>
        <Button
          kind="outline"
          size="small"
          label="Undo"
          onPress={() => {
            setLast(undefined);
            dispatch(undoSale(last.sale)).catch(toast.failed);
          }}
        />
      </View>
    ),
  };
}
