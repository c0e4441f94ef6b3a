import type { ShopItem } from '@rumfa/contract';
import { useState } from 'react';
import { useKept, type QueryView } from '../../../shared/redux/keptQueries';
import { useRows } from '../../../shared/services/paging';
import {
  keptShelves,
  useShelvesInfiniteQuery,
} from '../../../shared/services/shopService';
import { useDebounced } from '../../../shared/utils/useDebounced';

export interface ShelvesView {
  items: ShopItem[] | undefined;
  query: QueryView<unknown>;
  typed: string;
  /** What `items` match, once typing has paused. */
  sought: string | undefined;
  search(typed: string): void;
}

export function useShelves(handle: string): ShelvesView {
  const [typed, search] = useState('');
  const sought = useDebounced(typed.trim()) || undefined;
  const query = useKept(
    keptShelves,
    sought ? null : handle,
    useShelvesInfiniteQuery({ handle, q: sought }),
  );
  return { items: useRows(query.data), query, typed, sought, search };
}
