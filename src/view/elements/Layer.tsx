import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
} from 'react';
import { Modal, type ModalProps } from 'react-native';
import { MOST_TEXT_SCALE, TextScaleLimit } from './largeText';

const CoverBelow = createContext<((covered: boolean) => void) | null>(null);

/** An edge-to-edge modal, hidden from screen readers while another opens over it. */
export function Layer({
  visible = true,
  children,
  ...rest
}: ModalProps): ReactElement {
  const coverBelow = useContext(CoverBelow);
  const [covered, setCovered] = useState(false);
  useEffect(() => {
    if (visible && coverBelow) {
      coverBelow(true);
      return () => coverBelow(false);
    }
  }, [coverBelow, visible]);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-hidden={covered}
      {...rest}
    >
      <TextScaleLimit value={MOST_TEXT_SCALE}>
        <CoverBelow value={setCovered}>{children}</CoverBelow>
      </TextScaleLimit>
    </Modal>
  );
}
