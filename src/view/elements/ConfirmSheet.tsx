import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { problemOf } from '../../shared/services/apiError';
import { layout } from '../assets/styles/layout';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  kind?: 'filled' | 'good' | 'danger';
  disabled?: boolean;
  /** The sheet closes once this resolves, and shows why if it rejects. */
  onConfirm(): unknown;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  kind,
  disabled,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  function close(): void {
    setProblem(undefined);
    onClose();
  }

  async function confirm(): Promise<void> {
    setBusy(true);
    try {
      await onConfirm();
      close();
    } catch (error) {
      setProblem(problemOf(error).message);
    } finally {
      setBusy(false);
    }
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={() => busy || close()}
      footer={
        <View style={layout.pair}>
          <Button
            kind="outline"
            label={cancelLabel}
            disabled={busy}
            onPress={close}
            style={layout.half}
          />
          <Button
            kind={kind}
            label={confirmLabel}
            busy={busy}
            disabled={disabled}
            onPress={confirm}
            style={layout.half}
          />
        </View>
      }
    >
      <Text color="grey" typed>
        {message}
      </Text>
      {children}
      {problem !== undefined && <Notice tone="bad" detail={problem} />}
    </Sheet>
  );
}
