import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { editAccepted, editRefused } from '../../shared/catalogue';
import { useAppDispatch } from '../../shared/redux/hooks';
import { selectRefusal } from '../../shared/redux/slices/editQueue';
import type { RootState } from '../../shared/redux/types';
import { toast } from './toast';

const on = addListener.withTypes<RootState>();

const tellHidden = on({
  actionCreator: editAccepted,
  effect({ payload: { edit, item } }) {
    if (edit.kind === 'delete' && item) {
      toast.failed(`${item.name} has open orders, so it was hidden instead`);
    }
  },
});

const tellRefused = on({
  actionCreator: editRefused,
  effect({ payload }, { getState }) {
    const refusal = selectRefusal(getState(), payload.itemId);
    if (refusal) {
      toast.failed(`${refusal.itemName} was not saved. Fix it in Catalogue`);
    }
  },
});

/** A queued edit may be answered while the seller is on any screen. */
export function EditOutcomeToasts(): null {
  const dispatch = useAppDispatch();
  // The runtime clears every listener when the app closes.
  useEffect(() => {
    dispatch(tellHidden);
    dispatch(tellRefused);
  }, [dispatch]);
  return null;
}
