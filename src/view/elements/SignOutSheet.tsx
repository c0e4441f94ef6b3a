import { countOf } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { signOut } from '../../shared/redux/sessionThunks';
import { selectUnsentCount } from '../../shared/redux/slices/editQueue';
import { ConfirmSheet } from './ConfirmSheet';
import { Notice } from './Notice';

export function SignOutSheet(props: {
  visible: boolean;
  onClose(): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const unsent = useAppSelector(selectUnsentCount);
  return (
    <ConfirmSheet
      {...props}
      title="Sign out?"
      message="This removes your records from this phone. They come back when you sign in again."
      kind={unsent > 0 ? 'danger' : 'filled'}
      confirmLabel="Sign out"
      onConfirm={() => dispatch(signOut)}
    >
      {unsent > 0 && (
        <Notice
          tone="bad"
          title={`${countOf(unsent, 'unsent change')} will be lost`}
          detail="To lose nothing, connect and let your catalogue sync first."
        />
      )}
    </ConfirmSheet>
  );
}
