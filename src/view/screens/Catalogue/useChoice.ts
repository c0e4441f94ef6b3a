import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { SellerItem } from '../../../shared/catalogue';

export type Chosen = ReadonlySet<string>;

interface Choice {
  /** The chosen items' ids; null when the seller is not choosing. */
  chosen: Chosen | null;
  setChosen(chosen: Chosen | null): void;
  toggle(item: SellerItem): void;
}

export function useChoice(): Choice {
  const [chosen, setChosen] = useState<Chosen | null>(null);
  const backStops = chosen !== null && Platform.OS === 'android';

  useFocusEffect(
    useCallback(() => {
      if (!backStops) {
        return undefined;
      }
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        setChosen(null);
        return true;
      });
      return () => back.remove();
    }, [backStops]),
  );

  const toggle = useCallback(({ id }: SellerItem) => {
    setChosen(before => {
      const after = new Set(before);
      return after.delete(id) ? after : after.add(id);
    });
  }, []);

  return { chosen, setChosen, toggle };
}
