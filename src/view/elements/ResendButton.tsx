import { CODE_RESEND_SECONDS } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { useSecondsUntil } from '../../shared/utils/useSecondsUntil';
import { Button } from './Button';
import { toast } from './toast';

interface ResendButtonProps {
  /** When the last code went, in epoch milliseconds. */
  sentAt: number;
  onResend(): Promise<unknown>;
  onDark?: boolean;
}

export function ResendButton({
  sentAt,
  onResend,
  onDark,
}: ResendButtonProps): ReactElement {
  const [busy, setBusy] = useState(false);
  const seconds = useSecondsUntil(sentAt + CODE_RESEND_SECONDS * 1000);

  async function resend(): Promise<void> {
    setBusy(true);
    await onResend().then(() => toast.done('We sent a new code'), toast.failed);
    setBusy(false);
  }

  return (
    <Button
      kind={onDark ? 'plainOnDark' : 'plain'}
      size="small"
      label={seconds > 0 ? `Resend code in ${seconds}\u00a0s` : 'Resend code'}
      disabled={seconds > 0}
      busy={busy}
      onPress={resend}
    />
  );
}
