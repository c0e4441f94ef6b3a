import { countOf, repricingSchema } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { selectItems } from '../../../shared/catalogue';
import { useAppSelector, useOnline } from '../../../shared/redux/hooks';
import { selectEdits } from '../../../shared/redux/slices/editQueue';
import { useRepriceItemsMutation } from '../../../shared/services/itemService';
import { newId } from '../../../shared/utils/newId';
import {
  Button,
  FormProblem,
  Notice,
  SegmentedField,
  Sheet,
  TextField,
  toast,
  useSchemaForm,
  type Option,
} from '../../elements';
import { PricePreview } from './PricePreview';
import type { Chosen } from './useChoice';

const directions: Option<number>[] = [
  { value: 1, label: 'Raise', icon: 'up' },
  { value: -1, label: 'Lower', icon: 'down' },
];

const schema = z
  .object({
    sign: z.number(),
    percent: z
      .string()
      .trim()
      .regex(/^(?=.*[1-9])\d+([.,]\d\d?)? ?%?$/, 'Enter a percentage, like 10'),
  })
  .transform(({ sign, percent }) => ({
    percent: sign * Number.parseFloat(percent.replace(',', '.')),
  }))
  .pipe(repricingSchema.pick({ percent: true }));

interface RepriceSheetProps {
  visible: boolean;
  chosen: Chosen;
  onDone(): void;
  onClose(): void;
}

/** The server works from its own prices, so it must have every earlier edit. */
function useHoldUp(chosen: Chosen): string | null {
  const unsent = useAppSelector(state =>
    selectEdits(state).some(({ itemId }) => chosen.has(itemId)),
  );
  if (!useOnline()) {
    return 'Connect to change several prices at once.';
  }
  return unsent ? 'Some of these items must finish syncing first.' : null;
}

export function RepriceSheet({
  visible,
  chosen,
  onDone,
  onClose,
}: RepriceSheetProps): ReactElement {
  const [reprice] = useRepriceItemsMutation();
  const items =
    useAppSelector(selectItems)?.filter(({ id }) => chosen.has(id)) ?? [];
  const holdUp = useHoldUp(chosen);
  // Trying again after a lost reply must not move the prices twice.
  const [editIds] = useState<Record<string, string>>({});

  const form = useSchemaForm(
    schema,
    { sign: 1, percent: '' },
    async ({ percent }) => {
      const itemIds = items.map(({ id }) => id);
      const editId = (editIds[`${percent} ${itemIds}`] ??= newId());
      const { changed } = await reprice({ editId, itemIds, percent }).unwrap();
      toast.done(`New prices on ${countOf(changed, 'item')}`);
      onDone();
    },
  );
  const { control } = form;
  const percent = schema.safeParse(useWatch({ control })).data?.percent;

  return (
    <Sheet
      visible={visible}
      title="Change prices"
      onClose={() => form.busy || onClose()}
      footer={
        <>
          {holdUp ? (
            <Notice tone="waiting" detail={holdUp} />
          ) : (
            <FormProblem form={form} />
          )}
          <Button
            label={`Change ${countOf(items.length, 'item')}`}
            busy={form.busy}
            disabled={holdUp !== null}
            onPress={form.submit}
          />
        </>
      }
    >
      <SegmentedField
        control={control}
        name="sign"
        label="Direction"
        options={directions}
      />
      <TextField
        control={control}
        name="percent"
        label="Percentage"
        icon="percent"
        inputMode="decimal"
      />
      <PricePreview items={items} percent={percent} />
    </Sheet>
  );
}
