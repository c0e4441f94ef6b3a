import { formatDateAndTime } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../constants/routes';
import { useMyStore, useOnline } from '../../../shared/redux/hooks';
import {
  useDeletionQuery,
  useRequestDeletionMutation,
  useWithdrawDeletionMutation,
} from '../../../shared/services/settingsService';
import {
  Button,
  ConfirmSheet,
  MenuGroup,
  MenuEntry,
  Notice,
  Pending,
  Screen,
  toast,
} from '../../elements';
import { WaitingFor } from './WaitingFor';
import { WhatHappens } from './WhatHappens';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement {
  const { name } = useMyStore();
  const online = useOnline();
  const query = useDeletionQuery();
  const [request] = useRequestDeletionMutation();
  const [withdraw, withdrawal] = useWithdrawDeletionMutation();
  const [confirming, setConfirming] = useState(false);
  const deletion = query.data;

  function keepAccount(): Promise<unknown> {
    return withdraw()
      .unwrap()
      .then(() => {
        toast.done('Your account will not be deleted');
        navigation.goBack();
      }, toast.failed);
  }

  const action = deletion?.requestedAt ? (
    <Button
      label="Keep my account"
      busy={withdrawal.isLoading}
      disabled={!online}
      onPress={keepAccount}
    />
  ) : (
    <Button
      kind="danger"
      label="Delete my account"
      disabled={!online}
      onPress={() => setConfirming(true)}
    />
  );

  return (
    <Screen
      title="Delete account"
      footer={deletion && action}
      onRefresh={query.refetch}
    >
      {deletion ? (
        <>
          {deletion.requestedAt ? (
            <Notice
              tone="bad"
              icon="trash"
              title="Your account is being deleted"
              detail={`You asked on ${formatDateAndTime(
                deletion.requestedAt,
              )}. Your store takes no new orders. You can change your mind until it is erased.`}
            />
          ) : (
            <WhatHappens />
          )}
          <WaitingFor {...deletion} />
          <MenuGroup label="Before you go">
            <MenuEntry
              icon="download"
              title="Export your records"
              detail="Items, orders and payouts"
              onPress={() => navigation.navigate('Spreadsheets')}
            />
          </MenuGroup>
        </>
      ) : (
        <Pending query={query} />
      )}
      <ConfirmSheet
        visible={confirming}
        title="Delete your account?"
        message={`${name} closes now. Once its orders and payouts end it is erased, and cannot be brought back. For a break, pause orders instead.`}
        kind="danger"
        confirmLabel="Delete"
        onConfirm={() => request().unwrap()}
        onClose={() => setConfirming(false)}
      />
    </Screen>
  );
}
