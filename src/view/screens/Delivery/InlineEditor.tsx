import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useOnline } from '../../../shared/redux/hooks';
import { Button, UnsavedGuard, layout, type SchemaForm } from '../../elements';
import { OnlineSubmit } from '../../elements/store';
import { styles } from './DeliveryStyle';

interface InlineEditorProps<Values extends FieldValues, Output> {
  form: SchemaForm<Values, Output>;
  /** Given once there is something saved to remove. */
  onRemove?(): Promise<void>;
  onCancel(): void;
  children: ReactNode;
}

/** A short form that opens in place of a menu row. */
export function InlineEditor<Values extends FieldValues, Output>({
  form,
  onRemove,
  onCancel,
  children,
}: InlineEditorProps<Values, Output>): ReactElement {
  const online = useOnline();
  const [removing, setRemoving] = useState(false);

  async function remove(): Promise<void> {
    setRemoving(true);
    await onRemove?.().catch(form.showProblem);
    setRemoving(false);
  }

  return (
    <View style={styles.editor}>
      {children}
      <OnlineSubmit form={form} />
      <View style={layout.pair}>
        <Button
          kind="plain"
          size="small"
          label="Cancel"
          onPress={onCancel}
          style={layout.half}
        />
        {onRemove && (
          <Button
            kind="plain"
            size="small"
            icon="trash"
            label="Remove"
            busy={removing}
            disabled={!online}
            onPress={remove}
            style={layout.half}
          />
        )}
      </View>
      <UnsavedGuard when={form.unsaved} />
    </View>
  );
}
