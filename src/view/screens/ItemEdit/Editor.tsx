import { useNavigation } from '@react-navigation/native';
import { MAX_ITEM_PHOTOS, WHAT_PROTECTING_DOES } from '@rumfa/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  addItem,
  blankItem,
  changeItem,
  typedIn,
  type Refusal,
  type SellerItem,
} from '../../../shared/catalogue';
import { useAppDispatch, useOnline } from '../../../shared/redux/hooks';
import {
  Button,
  Card,
  FormProblem,
  MenuGroup,
  PhotosField,
  Screen,
  SwitchField,
  UnsavedGuard,
  toast,
  useSchemaForm,
} from '../../elements';
import { DeleteRow } from './DeleteRow';
import { DetailsCard } from './DetailsCard';
import { itemFormSchema } from './itemForm';
import { ProductExtras } from './ProductExtras';
import { RefusalNotice } from './RefusalNotice';
import { ShareItem } from './ShareItem';

export interface Standing {
  item?: SellerItem;
  refusal?: Refusal;
}

interface EditorProps {
  /** How the item stood when the form opened. Changes are measured from this. */
  opened: Standing;
  now: Standing;
}

export function Editor({ opened, now }: EditorProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const online = useOnline();
  const [finished, setFinished] = useState(false);
  const finish = (): void => setFinished(true);
  useEffect(() => {
    if (finished) {
      navigation.goBack();
    }
  }, [finished, navigation]);

  const start = opened.refusal
    ? typedIn(opened.refusal, opened.item)
    : opened.item ?? blankItem('');
  const form = useSchemaForm(
    itemFormSchema,
    { ...start, priceKobo: start.priceKobo || null },
    async typed => {
      await dispatch(
        opened.item && now.item
          ? changeItem(opened.item, typed, opened.refusal)
          : addItem(typed, now.refusal),
      );
      toast.done(online ? 'Saved' : 'Saved on this phone');
      finish();
    },
  );
  const { control } = form;
  const [type, photos] = useWatch({ control, name: ['type', 'photos'] });

  return (
    <Screen
      title={opened.item ? 'Edit item' : 'New item'}
      actions={now.item && <ShareItem item={now.item} />}
      footer={
        <>
          <FormProblem form={form} />
          <Button
            label="Save"
            busy={form.busy || finished}
            onPress={form.submit}
          />
        </>
      }
    >
      {now.refusal && (
        <RefusalNotice refusal={now.refusal} onDiscarded={finish} />
      )}
      <Card>
        <PhotosField
          control={control}
          name="photos"
          label="Photos"
          max={MAX_ITEM_PHOTOS}
          withCover
          hint={
            photos.length > 1 ? 'Tap a photo to make it the cover' : undefined
          }
        />
      </Card>
      <DetailsCard form={form} item={now.item} />
      {type === 'product' && <ProductExtras form={form} item={now.item} />}
      <MenuGroup>
        <SwitchField
          control={control}
          name="protectDefault"
          icon="shield"
          title="Protect by default"
          detail={WHAT_PROTECTING_DOES}
        />
        <SwitchField
          control={control}
          name="active"
          icon="eye"
          title="Active"
          detail="Buyers can see it and order it"
        />
      </MenuGroup>
      {opened.item && (
        <DeleteRow
          item={opened.item}
          refusal={now.refusal}
          onDeleted={finish}
        />
      )}
      <UnsavedGuard when={form.unsaved && !finished} />
    </Screen>
  );
}
