/**
 * Runs in the page. Lists text and controls that stick out sideways, amounts
 * that are cut short, amounts and plain words that are split, and letters
 * that their typeface lacks.
 */
export function layoutFaults(): string[] {
  const { clientWidth, scrollWidth } = document.documentElement;
  const sticksOut = (box: DOMRect, left: number, right: number) =>
    box.left < left - 1 || box.right > right + 1;

  function overflowOf(box: DOMRect, parent: Element, isAmount: boolean) {
    let inFlow = true;
    for (let at: Element | null = parent; at; at = at.parentElement) {
      const style = getComputedStyle(at);
      const { left, right, width } = at.getBoundingClientRect();
      const isStrip =
        /auto|scroll/.test(style.overflowX) &&
        style.display !== 'block' &&
        style.flexDirection === 'row';
      const isOnlySpoken = width === 1;
      if (isStrip || isOnlySpoken) {
        return null;
      }
      if (style.textOverflow === 'ellipsis') {
        return isAmount && box.right > right + 0.1 ? 'is cut short' : null;
      }
      const hasBox = !/^(inline|contents)$/.test(style.display) && width > 0;
      if (inFlow && hasBox && sticksOut(box, left, right)) {
        return 'sticks out of its box';
      }
      inFlow &&= !/absolute|fixed/.test(style.position);
    }
    return sticksOut(box, 0, clientWidth) ? 'is off the screen' : null;
  }

  function isShown(element: Element, box: DOMRect) {
    const isParked =
      element.closest('[aria-hidden=true]') &&
      (box.right <= 0 || box.left >= clientWidth);
    return (
      box.width > 0 &&
      !isParked &&
      !element.closest('[inert]') &&
      element.checkVisibility({
        opacityProperty: true,
        visibilityProperty: true,
      })
    );
  }

  function splitIn(node: Text) {
    const unbreakable = /₦[\d,]+\.\d\d|(?<!\S)[a-z]{2,13}(?=[.,:?]?(\s|$))/gi;
    return [...node.data.matchAll(unbreakable)].find(word => {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      return new Set([...range.getClientRects()].map(({ y }) => y)).size > 1;
    });
  }

  function faultOfText(node: Text) {
    const parent = node.parentElement!;
    const range = new Range();
    // Spaces hang past the end of a wrapped line, so each word is measured.
    for (const word of node.data.matchAll(/\S+/g)) {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const box = range.getBoundingClientRect();
      if (!isShown(parent, box)) {
        return null;
      }
      const fault = overflowOf(box, parent, /^₦\S+$/.test(node.data));
      if (fault) {
        return fault;
      }
    }
    const { fontFamily } = getComputedStyle(parent);
    if (/[₦ẹọṣɓɗƙƴ]/i.test(node.data) && !fontFamily.includes('Inter')) {
      return `has letters that ${fontFamily} lacks`;
    }
    const split = splitIn(node);
    return split ? `splits ${split[0]} over two lines` : null;
  }

  const faults = scrollWidth > clientWidth ? ['The page scrolls sideways'] : [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode as Text;
    const fault = faultOfText(node);
    if (fault) {
      faults.push(`"${node.data.slice(0, 40)}" ${fault}`);
    }
  }
  for (const control of document.querySelectorAll('input, select, textarea')) {
    const box = control.getBoundingClientRect();
    const fault = isShown(control, box) && overflowOf(box, control, false);
    if (fault) {
      faults.push(`${control.outerHTML.slice(0, 80)} ${fault}`);
    }
  }
  return faults;
}
