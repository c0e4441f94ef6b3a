import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before any way of leaving the screen drops what was typed. */
export function UnsavedGuard({ when }: { when: boolean }): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmSheet
      visible={leaving !== null}
      title="Discard your changes?"
      message="What you changed here has not been saved."
      kind="danger"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
