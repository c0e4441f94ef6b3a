import { newStoreSchema } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { z } from 'zod';
import type { ScreenProps } from '../../../constants/routes';
import { useAppDispatch, useMyStore } from '../../../shared/redux/hooks';
import { useChangeStoreMutation } from '../../../shared/services/accountService';
import { uploadPhoto } from '../../../shared/services/photoService';
import {
  Card,
  Notice,
  Screen,
  StoreFields,
  StoreFormHero,
  UnsavedGuard,
  toast,
  useSchemaForm,
} from '../../elements';
import { OnlineSubmit } from '../../elements/store';

const detailsForm = newStoreSchema
  .pick({ name: true, handle: true, category: true, city: true })
  .extend({ logoUrl: z.string().nullable() });

export function EditStoreScreen({
  navigation,
}: ScreenProps<'EditStore'>): ReactElement {
  const dispatch = useAppDispatch();
  const { name, handle, category, city, logoUrl } = useMyStore();
  const [changeStore] = useChangeStoreMutation();

  const form = useSchemaForm(
    detailsForm,
    { name, handle, category, city, logoUrl },
    async values => {
      await changeStore({
        ...values,
        logoUrl:
          values.logoUrl && (await dispatch(uploadPhoto(values.logoUrl))),
      }).unwrap();
      toast.done('Store details saved');
      navigation.goBack();
    },
  );

  return (
    <Screen
      title="Store details"
      hero={<StoreFormHero control={form.control} />}
      footer={<OnlineSubmit form={form} />}
    >
      <Card>
        <StoreFields control={form.control} />
      </Card>
      <Notice
        tone="info"
        icon="qr"
        detail="If you change your handle, the links and QR codes that you have shared keep working."
      />
      <UnsavedGuard when={form.unsaved} />
    </Screen>
  );
}
