import { storeChangesSchema } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useMyStore } from '../../../shared/redux/hooks';
import { useChangeStoreMutation } from '../../../shared/services/accountService';
import { TextField, useSchemaForm } from '../../elements';
import { InlineEditor } from './InlineEditor';

const pickupForm = storeChangesSchema.pick({ pickupAddress: true }).required();

export function PickupEditor({ onDone }: { onDone(): void }): ReactElement {
  const saved = useMyStore().pickupAddress;
  const [changeStore] = useChangeStoreMutation();

  async function save(pickupAddress: string | null): Promise<void> {
    await changeStore({ pickupAddress }).unwrap();
    onDone();
  }

  const form = useSchemaForm(
    pickupForm,
    { pickupAddress: saved ?? '' },
    typed => save(typed.pickupAddress),
  );

  return (
    <InlineEditor
      form={form}
      onCancel={onDone}
      onRemove={saved ? () => save(null) : undefined}
    >
      <TextField
        control={form.control}
        name="pickupAddress"
        label="Pickup address"
        hint="Anyone who visits your store can see it"
        multiline
        autoFocus={!saved}
      />
    </InlineEditor>
  );
}
