import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../constants/routes';
import { selectItem, useItems } from '../../../shared/catalogue';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectCache } from '../../../shared/redux/slices/catalogue';
import { selectRefusal } from '../../../shared/redux/slices/editQueue';
import { Bone, Card, EmptyNotice, Pending, Screen } from '../../elements';
import { Editor, type Standing } from './Editor';

function FormBones(): ReactElement {
  return (
    <Card>
      <Bone width={96} height={96} />
      <Bone width="25%" />
      <Bone height={50} />
      <Bone width="25%" />
      <Bone height={50} />
      <Bone width="40%" />
      <Bone height={110} />
    </Card>
  );
}

function MissingItem(): ReactElement {
  const query = useItems();
  const allKnown = useAppSelector(state => Boolean(selectCache(state)?.mark));
  return (
    <Screen title="Edit item">
      {allKnown ? (
        <EmptyNotice
          icon="tag"
          title="This item is gone"
          detail="It is no longer in your catalogue."
        />
      ) : (
        <Pending query={query} skeleton={<FormBones />} />
      )}
    </Screen>
  );
}

export function ItemEditScreen({
  route,
}: ScreenProps<'ItemEdit'>): ReactElement {
  const itemId = route.params?.itemId;
  const now: Standing = {
    item: useAppSelector(state => selectItem(state, itemId)),
    refusal: useAppSelector(state => selectRefusal(state, itemId)),
  };
  const [opened, setOpened] = useState<Standing>();
  if (!opened && (!itemId || now.item || now.refusal)) {
    setOpened(now);
  }
  return opened ? <Editor opened={opened} now={now} /> : <MissingItem />;
}
