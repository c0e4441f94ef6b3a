import type { IconName, Tone } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useMyStore } from '../../../shared/redux/hooks';
import { useChangeStoreMutation } from '../../../shared/services/accountService';
import { SwitchRow, toast } from '../../elements';

interface StoreSwitchProps {
  field: 'paused' | 'assistantEnabled';
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

/** Moves at once, and moves back if the change could not be saved. */
export function StoreSwitch({ field, ...row }: StoreSwitchProps): ReactElement {
  const store = useMyStore();
  const [changeStore, { isLoading, originalArgs }] = useChangeStoreMutation();
  return (
    <SwitchRow
      {...row}
      value={isLoading ? Boolean(originalArgs?.[field]) : store[field]}
      onChange={value =>
        isLoading ||
        changeStore({ [field]: value })
          .unwrap()
          .catch(toast.failed)
      }
    />
  );
}
