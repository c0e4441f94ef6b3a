import { useState, type ReactElement } from 'react';
import { useDevice } from '../../shared/context/ServicesContext';
import type { PhotoSource } from '../../shared/device';
import { Button } from './Button';
import { MenuGroup, MenuEntry } from './Menu';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

interface PhotoSourceSheetProps {
  visible: boolean;
  title: string;
  limit: number;
  onPicked(uris: string[]): void;
  onRemove?(): void;
  onClose(): void;
}

const deniedTitles: Record<PhotoSource, string> = {
  camera: 'Camera access is off',
  gallery: 'Photo access is off',
};

export function PhotoSourceSheet({
  visible,
  title,
  limit,
  onPicked,
  onRemove,
  onClose,
}: PhotoSourceSheetProps): ReactElement {
  const { photos, links } = useDevice();
  const [trouble, setTrouble] = useState<PhotoSource | 'failed'>();

  function close(): void {
    setTrouble(undefined);
    onClose();
  }

  // The sheet stays up meanwhile: iOS cannot open a picker over one that is closing.
  async function pick(source: PhotoSource): Promise<void> {
    const picked = await photos
      .pick(source, limit)
      .catch(() => 'failed' as const);
    if (typeof picked === 'string') {
      setTrouble(picked === 'denied' ? source : picked);
    } else if (picked.length > 0) {
      onPicked(picked);
      close();
    }
  }

  return (
    <Sheet visible={visible} title={title} onClose={close}>
      <MenuGroup>
        <MenuEntry
          icon="camera"
          title="Take a photo"
          onPress={() => pick('camera')}
        />
        <MenuEntry
          icon="image"
          title="Choose from gallery"
          onPress={() => pick('gallery')}
        />
        {onRemove && (
          <MenuEntry
            icon="trash"
            tone="bad"
            title="Remove"
            onPress={() => {
              onRemove();
              close();
            }}
          />
        )}
      </MenuGroup>
      {trouble === 'failed' && (
        <Notice
          tone="bad"
          detail="We could not get that photo. Try another one."
        />
      )}
      {trouble && trouble !== 'failed' && (
        <Notice
          tone="waiting"
          icon="lock"
          title={deniedTitles[trouble]}
          detail="Allow it in your phone's settings to add photos this way. Everything else can still be saved."
        >
          <Button
            kind="outline"
            size="small"
            label="Open settings"
            onPress={links.openSettings}
          />
        </Notice>
      )}
    </Sheet>
  );
}
