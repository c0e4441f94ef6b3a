import {
  areDistinct,
  deliveryAreaSchema,
  type DeliveryArea,
} from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { useMyStore } from '../../../shared/redux/hooks';
import { useChangeStoreMutation } from '../../../shared/services/accountService';
import { newId } from '../../../shared/utils/newId';
import { MoneyField, TextField, useSchemaForm } from '../../elements';
import { InlineEditor } from './InlineEditor';

export function AreaEditor({
  area,
  onDone,
}: {
  area?: DeliveryArea;
  onDone(): void;
}): ReactElement {
  const { deliveryAreas } = useMyStore();
  const [changeStore] = useChangeStoreMutation();
  const [id] = useState(() => area?.id ?? newId());
  const others = deliveryAreas.filter(other => other.id !== id);

  async function saveAreas(areas: DeliveryArea[]): Promise<void> {
    await changeStore({ deliveryAreas: areas }).unwrap();
    onDone();
  }

  const form = useSchemaForm(
    deliveryAreaSchema.refine(typed => areDistinct([...others, typed]), {
      error: 'You already have an area with this name',
      path: ['name'],
    }),
    area ?? { id, name: '' },
    typed =>
      saveAreas(
        area
          ? deliveryAreas.map(old => (old.id === id ? typed : old))
          : [...others, typed],
      ),
  );

  return (
    <InlineEditor
      form={form}
      onCancel={onDone}
      onRemove={area && (() => saveAreas(others))}
    >
      <TextField
        control={form.control}
        name="name"
        label="Area"
        icon="pin"
        hint="A district, a city or a state"
        autoCapitalize="words"
        autoFocus={!area}
      />
      <MoneyField
        control={form.control}
        name="feeKobo"
        label="Delivery fee"
        hint="Enter 0 if delivery is free"
        onSubmitEditing={form.submit}
      />
    </InlineEditor>
  );
}
