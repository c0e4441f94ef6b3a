import { createContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** Android's largest setting, and what WCAG asks for. */
export const MOST_TEXT_SCALE = 2;
const MOST_BAR_TEXT_SCALE = 1.5;

/** The narrowest window, counted at the normal text size, that rows fit side by side in. */
const ROOMY_WIDTH = 260;

/** How far the phone's font size setting may enlarge text. */
export const TextScaleLimit = createContext(MOST_TEXT_SCALE);

/** For a bar that never scrolls away: its text grows less, so that it leaves room for the content. */
export function Pinned({ children }: { children: ReactNode }): ReactElement {
  return (
    <TextScaleLimit value={MOST_BAR_TEXT_SCALE}>{children}</TextScaleLimit>
  );
}

/** True when the phone's text is so large for its screen that words need a whole line. */
export function useLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}

/** A picture beside words, which gives its room to them when they are large. */
export function Ornament({ children }: { children: ReactNode }): ReactNode {
  return useLargeText() ? null : children;
}
