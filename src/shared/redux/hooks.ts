import type { Store } from '@rumfa/contract';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectOnline } from './slices/connection';
import { selectStore } from './slices/session';
import type { AppDispatch, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useOnline(): boolean {
  return useAppSelector(selectOnline);
}

/** The signed-in seller's store, for screens that exist only once there is one. */
export function useMyStore(): Store {
  const current = useAppSelector(selectStore);
  // A screen is still drawn while it slides away after signing out.
  const [atFirst] = useState(current);
  const store = current ?? atFirst;
  if (!store) {
    throw new Error('This screen needs a store');
  }
  return store;
}
