import { useState, type ReactElement } from 'react';
import {
  deleteItem,
  type Refusal,
  type SellerItem,
} from '../../../shared/catalogue';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { ConfirmSheet, MenuGroup, MenuEntry } from '../../elements';

interface DeleteRowProps {
  item: SellerItem;
  refusal?: Refusal;
  onDeleted(): void;
}

export function DeleteRow({
  item,
  refusal,
  onDeleted,
}: DeleteRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <MenuGroup>
        <MenuEntry
          icon="trash"
          tone="bad"
          title="Delete item"
          onPress={() => setAsking(true)}
        />
      </MenuGroup>
      <ConfirmSheet
        visible={asking}
        title="Delete this item?"
        message={`${item.name} will leave your store for good. If it has open orders, it is hidden instead.`}
        kind="danger"
        confirmLabel="Delete"
        cancelLabel="Keep it"
        onConfirm={() => dispatch(deleteItem(item, refusal)).then(onDeleted)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
