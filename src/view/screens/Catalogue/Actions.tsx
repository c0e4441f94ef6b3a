import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { IconButton, MenuGroup, MenuEntry, Sheet } from '../../elements';

export function Actions({
  hasItems,
  onChangePrices,
}: {
  hasItems: boolean;
  onChangePrices(): void;
}): ReactElement {
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const closing = (act: () => void) => (): void => {
    setOpen(false);
    act();
  };
  return (
    <>
      <IconButton icon="more" label="More" onPress={() => setOpen(true)} />
      <IconButton
        icon="plus"
        label="Add item"
        onPress={() => navigation.navigate('ItemEdit')}
      />
      <Sheet visible={open} title="Many at once" onClose={() => setOpen(false)}>
        <MenuGroup>
          <MenuEntry
            icon="percent"
            title="Change prices"
            detail="Raise or lower them by a percentage"
            disabled={!hasItems}
            onPress={closing(onChangePrices)}
          />
          <MenuEntry
            icon="sheet"
            title="Import or export"
            detail="With Excel or CSV files"
            onPress={closing(() => navigation.navigate('Spreadsheets'))}
          />
        </MenuGroup>
      </Sheet>
    </>
  );
}
