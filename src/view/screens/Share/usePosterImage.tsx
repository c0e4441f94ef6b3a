import type { Store } from '@rumfa/contract';
import { useRef, useState, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import { useDevice } from '../../../shared/context/ServicesContext';
import { toast } from '../../elements';
import { PAPER_RATIO, Poster } from './Poster';
import { styles } from './ShareStyle';

// A4 at 150 dots an inch.
const PRINT_WIDTH = 1240;
const PRINT_SIZE = {
  width: PRINT_WIDTH,
  height: Math.round(PRINT_WIDTH * PAPER_RATIO),
};

interface PosterImage {
  /** A full-size poster to draw out of sight: the one on screen would print blurred. */
  original: ReactElement;
  saving: boolean;
  save(): Promise<void>;
}

export function usePosterImage(
  store: Store,
  onDenied: () => void,
): PosterImage {
  const { captureView, saveToCameraRoll } = useDevice();
  const view = useRef<View>(null);
  const [saving, setSaving] = useState(false);

  async function save(): Promise<void> {
    if (!view.current) {
      return;
    }
    setSaving(true);
    await captureView(view.current, PRINT_SIZE)
      .then(saveToCameraRoll)
      .then(
        outcome =>
          outcome === 'saved'
            ? toast.done('Saved to your photos, ready to print')
            : onDenied(),
        toast.failed,
      );
    setSaving(false);
  }

  const original = (
    <View aria-hidden style={styles.outOfSight}>
      <View ref={view} collapsable={false}>
        <Poster store={store} width={PRINT_WIDTH / PixelRatio.get()} />
      </View>
    </View>
  );
  return { original, saving, save };
}
