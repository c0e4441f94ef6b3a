import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { Modal, Platform, type ModalProps } from 'react-native';
import { MOST_TEXT_SCALE, TextScaleLimit } from './largeText';

/** The place for one layer, over the screens or over another layer. */
interface Slot {
  open: boolean;
  holder: string | null;
  setHolder: Dispatch<SetStateAction<string | null>>;
}

const SlotBelow = createContext<Slot | null>(null);

function useSlot(open: boolean): Slot {
  const [holder, setHolder] = useState<string | null>(null);
  return { open, holder, setHolder };
}

export function LayerRoot({ children }: PropsWithChildren): ReactElement {
  return <SlotBelow value={useSlot(true)}>{children}</SlotBelow>;
}

/** Waits for the slot, then keeps it while `needed`. */
function useTurn({ holder, setHolder }: Slot, needed: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (needed && holder === null) {
      setHolder(now => now ?? id);
    }
  }, [holder, id, needed, setHolder]);
  useEffect(() => {
    if (needed) {
      return () => setHolder(now => (now === id ? null : now));
    }
  }, [id, needed, setHolder]);
  return holder === id;
}

/**
 * An edge-to-edge modal. Layers open one at a time and close from the top down:
 * otherwise iOS leaves an empty one up, and the app takes no more touches.
 */
export function Layer({
  visible = true,
  children,
  ...rest
}: Omit<ModalProps, 'onShow' | 'onDismiss'>): ReactElement {
  const below = useContext(SlotBelow)!;
  const wanted = visible && below.open;
  const above = useSlot(wanted);
  const covered = above.holder !== null;
  // Only iOS takes time to close a modal, and tells when it has.
  const [awaitsDismissal, setAwaitsDismissal] = useState(false);
  const hasTurn = useTurn(below, wanted || covered || awaitsDismissal);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      visible={hasTurn && (wanted || covered)}
      aria-hidden={covered}
      onShow={() => setAwaitsDismissal(Platform.OS === 'ios')}
      onDismiss={() => setAwaitsDismissal(false)}
      {...rest}
    >
      <TextScaleLimit value={MOST_TEXT_SCALE}>
        <SlotBelow value={above}>{children}</SlotBelow>
      </TextScaleLimit>
    </Modal>
  );
}
