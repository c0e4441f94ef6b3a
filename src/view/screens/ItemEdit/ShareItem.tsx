import { formatNaira, hasPriceRange } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { selectItemsOnSale, type SellerItem } from '../../../shared/catalogue';
import { useDevice } from '../../../shared/context/ServicesContext';
import { useAppSelector, useMyStore } from '../../../shared/redux/hooks';
import {
  Button,
  IconButton,
  Notice,
  Sheet,
  Text,
  toast,
  useCopy,
} from '../../elements';

function ShareChoices({
  item,
  onDone,
}: {
  item: SellerItem;
  onDone(): void;
}): ReactElement {
  const { share } = useDevice();
  const copy = useCopy();
  const store = useMyStore();
  const link = `${store.url}/i/${item.id}`;
  const price = `${hasPriceRange(item) ? 'from ' : ''}${formatNaira(
    item.priceKobo,
  )}`;
  const offer = `${item.name}: ${price} at ${store.name}`;
  const send = (how: 'whatsApp' | 'sheet'): Promise<void> =>
    share[how](`${offer}\n${link}`).catch(toast.failed).then(onDone);
  return (
    <>
      <Text typed color="grey">
        {offer}
      </Text>
      <Button
        kind="good"
        icon="chat"
        label="Send on WhatsApp"
        onPress={() => send('whatsApp')}
      />
      <Button
        kind="outline"
        icon="share"
        label="Share another way"
        onPress={() => send('sheet')}
      />
      <Button
        kind="plain"
        icon="copy"
        label="Copy link"
        onPress={() => {
          copy(link);
          onDone();
        }}
      />
    </>
  );
}

export function ShareItem({ item }: { item: SellerItem }): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const onSale = useAppSelector(state =>
    selectItemsOnSale(state)?.includes(item),
  );
  return (
    <>
      <IconButton
        icon="share"
        label="Share this item"
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title="Share this item" onClose={close}>
        {onSale ? (
          <ShareChoices item={item} onDone={close} />
        ) : (
          <Notice
            tone="waiting"
            title="Buyers cannot see it yet"
            detail={
              item.active
                ? 'Its link will work once it has synced.'
                : 'Turn on Active and save it first.'
            }
          />
        )}
      </Sheet>
    </>
  );
}
