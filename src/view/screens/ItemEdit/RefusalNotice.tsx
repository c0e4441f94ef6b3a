import { useState, type ReactElement } from 'react';
import { discardRefusal, type Refusal } from '../../../shared/catalogue';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { Button, ConfirmSheet, Notice } from '../../elements';

export function RefusalNotice({
  refusal,
  onDiscarded,
}: {
  refusal: Refusal;
  onDiscarded(): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Notice
        tone="bad"
        title="Your changes below are not saved"
        detail={refusal.message}
      >
        <Button
          kind="outline"
          size="small"
          label="Discard them"
          onPress={() => setAsking(true)}
        />
      </Notice>
      <ConfirmSheet
        visible={asking}
        title="Discard these changes?"
        message={`What you typed for ${refusal.itemName} will be removed from this phone.`}
        kind="danger"
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => dispatch(discardRefusal(refusal)).then(onDiscarded)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
