import type { ShopItem } from '@rumfa/contract';
import { useEffect, type ReactElement } from 'react';
import { selectProfile } from '../../../shared/buyer';
import { useAppSelector } from '../../../shared/redux/hooks';
import { isRefusal } from '../../../shared/services/apiError';
import {
  useRecordViewMutation,
  useShopItemQuery,
} from '../../../shared/services/shopService';
import { toast } from '../../elements';
import { ProductSheet, type ProductSheetProps } from './ProductSheet';

interface OpenedItemProps extends Omit<ProductSheetProps, 'item'> {
  itemId: string;
  /** The item as the grid has it, to show while it is fetched afresh. */
  listed: ShopItem | undefined;
  countsAsView: boolean;
}

export function OpenedItem({
  itemId,
  listed,
  countsAsView,
  ...sheet
}: OpenedItemProps): ReactElement | null {
  const {
    shop: { handle },
    onClose,
  } = sheet;
  const {
    data: item = listed,
    error,
    isFetching,
  } = useShopItemQuery({ handle, itemId });
  const viewerKey = useAppSelector(state => selectProfile(state).viewerKey);
  const [recordView] = useRecordViewMutation();

  useEffect(() => {
    if (countsAsView) {
      void recordView({ handle, itemId, viewerKey });
    }
  }, [countsAsView, handle, itemId, recordView, viewerKey]);

  const gone = isRefusal(error);
  const failure = !isFetching && (gone || !item) ? error : undefined;
  useEffect(() => {
    if (failure) {
      toast.failed(gone ? 'That item is no longer for sale' : failure);
      onClose();
    }
  }, [failure, gone, onClose]);

  return item ? <ProductSheet {...sheet} item={item} /> : null;
}
