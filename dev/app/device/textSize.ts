import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  child: Fiber | null;
  sibling: Fiber | null;
  stateNode: unknown;
  memoizedProps: TextProps | null;
}

const TEXTS = '[dir=auto], [dir=auto] span, select';
const SMALLEST_FIT = 8;

let fontScale = 1;

function* textsUnder(
  parent: Fiber | undefined,
  props: TextProps = {},
): Generator<{ text: HTMLElement; props: TextProps }> {
  for (let fiber = parent?.child; fiber; fiber = fiber.sibling) {
    const { stateNode, memoizedProps } = fiber;
    if (stateNode instanceof HTMLElement && stateNode.matches(TEXTS)) {
      yield { text: stateNode, props };
    }
    yield* textsUnder(fiber, memoizedProps?.style ? memoizedProps : props);
  }
}

/** react-native-web leaves the scaling props out of the page, so they are read from React's tree. */
function reactTree(): Fiber | undefined {
  const root = Object.entries(document.getElementById('root') ?? {}).find(
    ([key]) => key.startsWith('__reactContainer'),
  );
  return root?.[1].stateNode.current;
}

function shrinkToFit(text: HTMLElement, from: number): void {
  const letters = new Range();
  letters.selectNodeContents(text);
  const padding = parseFloat(getComputedStyle(text).paddingRight);
  const overflows = (): boolean =>
    letters.getBoundingClientRect().right >
    text.getBoundingClientRect().right - padding + 0.01;
  for (let size = from; size >= SMALLEST_FIT && overflows(); size--) {
    text.style.setProperty('--size', `${size}px`);
  }
}

function scaleTexts(): void {
  const texts = [...textsUnder(reactTree())];
  texts.forEach(({ text }) => delete text.dataset.scaled);
  if (fontScale === 1) {
    return;
  }
  const scaled = texts.map(({ text, props }) => {
    const most =
      props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const by = Math.min(fontScale, most || Infinity);
    const { fontSize, lineHeight } = getComputedStyle(text);
    return {
      text,
      size: parseFloat(fontSize) * by,
      line: parseFloat(lineHeight) * by,
      fits: props.adjustsFontSizeToFit,
    };
  });
  for (const { text, size, line } of scaled) {
    text.dataset.scaled = '';
    text.style.setProperty('--size', `${size}px`);
    text.style.setProperty('--line', line ? `${line}px` : 'normal');
  }
  scaled.forEach(({ text, size, fits }) => fits && shrinkToFit(text, size));
}

const redraws = new MutationObserver(scaleTexts);

// A browser reports a scale of 1, and its own width rather than the phone frame's.
// This listener runs before the app's own.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = fontScale;
  window.width = document.body.clientWidth;
  requestAnimationFrame(scaleTexts);
});

/** Does what a phone's font size setting does. */
export function setFontScale(scale: number): void {
  fontScale = scale;
  redraws.disconnect();
  if (scale !== 1) {
    redraws.observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
  }
  visualViewport?.dispatchEvent(new Event('resize'));
}
