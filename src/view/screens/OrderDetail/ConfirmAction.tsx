import { shipmentSchema } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useOnline } from '../../../shared/redux/hooks';
import {
  Button,
  FormProblem,
  Sheet,
  Text,
  TextField,
  useSchemaForm,
} from '../../elements';
import { OfflineNotice } from '../../elements/order';
import type { ActionSheetProps } from './actionProps';
import { confirmations, type ConfirmedAction } from './confirmations';

const noteSchema = z.object({ note: shipmentSchema.shape.trackingNote });

export function ConfirmAction({
  action,
  order,
  visible,
  perform,
  onClose,
}: ActionSheetProps & { action: ConfirmedAction }): ReactElement {
  const online = useOnline();
  const { title, message, confirmLabel, kind, note, act, done } =
    confirmations[action](order);
  const form = useSchemaForm(noteSchema, { note: '' }, values =>
    perform(act(values.note || undefined), done),
  );
  return (
    <Sheet
      visible={visible}
      title={title}
      typedTitle={title.includes('₦')}
      onClose={() => form.busy || onClose()}
      footer={
        <>
          <OfflineNotice />
          {online && <FormProblem form={form} />}
          <Button
            kind={kind}
            label={confirmLabel}
            busy={form.busy}
            disabled={!online}
            onPress={form.submit}
          />
          <Button
            kind="plain"
            size="small"
            label="Not now"
            disabled={form.busy}
            onPress={onClose}
          />
        </>
      }
    >
      <Text color="grey" typed>
        {message}
      </Text>
      {note && (
        <TextField
          {...note}
          control={form.control}
          name="note"
          hint="The buyer sees this"
        />
      )}
    </Sheet>
  );
}
