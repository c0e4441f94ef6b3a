import { useCallback } from 'react';
import { useAppDispatch, useAppSelector, useOnline } from '../redux/hooks';
import type { QueryView } from '../redux/keptQueries';
import { selectFetchProblem } from '../redux/slices/catalogue';
import { UNREACHABLE } from '../services/apiError';
import type { SellerItem } from './edits';
import { selectItems } from './selectors';
import { syncCatalogue } from './sync';

/** Every item of the seller's, hidden ones too, from the phone's own copy. */
export function useItems(): QueryView<SellerItem[]> {
  const dispatch = useAppDispatch();
  const data = useAppSelector(selectItems);
  const problem = useAppSelector(selectFetchProblem);
  const error = useOnline() ? problem : UNREACHABLE;
  const refetch = useCallback(
    () => Promise.allSettled([dispatch(syncCatalogue())]),
    [dispatch],
  );
  return { data, error, refetch, isFetching: !data && !error };
}
