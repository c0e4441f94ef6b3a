import { MAX_CART_LINES } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { selectItemsOnSale } from '../../../shared/catalogue';
import { useAppSelector } from '../../../shared/redux/hooks';
import { ItemPickerSheet, MenuGroup, MenuEntry } from '../../elements';
import type { DraftForm } from './draft';
import { LineCard } from './LineCard';

export function Lines({ form }: { form: DraftForm }): ReactElement {
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'lines',
  });
  const [picking, setPicking] = useState(false);
  const items = useAppSelector(selectItemsOnSale);
  const sellsOnlyServices =
    items?.length && items.every(item => item.type === 'service');
  const type = sellsOnlyServices ? 'service' : 'product';
  return (
    <>
      {fields.map(({ id, itemId, optionId }, position) => (
        <LineCard
          key={id}
          form={form}
          position={position}
          itemId={itemId}
          optionId={optionId}
          onRemove={() => remove(position)}
        />
      ))}
      {fields.length < MAX_CART_LINES && (
        <MenuGroup label={fields.length === 0 ? 'What is it for?' : undefined}>
          {items?.length !== 0 && (
            <MenuEntry
              icon="bag"
              title="Add from catalogue"
              detail="At the price you agreed"
              onPress={() => setPicking(true)}
            />
          )}
          <MenuEntry
            icon="tag"
            title="Add a custom line"
            detail="Anything that is not listed"
            onPress={() =>
              append({ name: '', type, unitKobo: Number.NaN, qty: 1 })
            }
          />
        </MenuGroup>
      )}
      <ItemPickerSheet
        visible={picking}
        title="Add from catalogue"
        withOption
        onPick={(item, option) =>
          append(
            {
              itemId: item.id,
              optionId: option?.id ?? null,
              unitKobo: (option ?? item).priceKobo,
              qty: 1,
            },
            { shouldFocus: false },
          )
        }
        onClose={() => setPicking(false)}
      />
    </>
  );
}
