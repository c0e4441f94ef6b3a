/**
 * Runs in the page. Lists text that lies over other text, and text and controls
 * that no scrolling brings clear of a bar or of the window's lower edge.
 */
export function overlapFaults(): string[] {
  const root = document.documentElement;
  const TOLERANCE = 2;
  const ROUNDED_CORNER = 12;

  /** The ancestor that an element moves with. */
  function layerOf(element: Element, pinned = /fixed/): Element {
    const { position, overflowY } = getComputedStyle(element);
    const scrolls =
      /auto|scroll/.test(overflowY) &&
      (element.scrollHeight > element.clientHeight ||
        root.scrollHeight <= root.clientHeight);
    return element === root || scrolls || pinned.test(position)
      ? element
      : layerOf(element.parentElement!, pinned);
  }

  /** What is left of a box once ellipses and frames have cut it. */
  function pieceOf(name: string, element: Element, box: DOMRect) {
    let { left, right, top, bottom } = box;
    const layer = layerOf(element, /fixed|sticky/);
    for (let at = element; at !== layer; at = at.parentElement!) {
      const frame = at.getBoundingClientRect();
      const cuts = getComputedStyle(at).overflowY !== 'visible';
      if (cuts && frame.height < root.clientHeight) {
        left = Math.max(left, frame.left);
        right = Math.min(right, frame.right);
        top = Math.max(top, frame.top);
        bottom = Math.min(bottom, frame.bottom);
      }
    }
    return {
      name: `"${name.trim().slice(0, 40)}"`,
      element,
      layer,
      left: Math.max(left, 0) + 1,
      right: Math.min(right, root.clientWidth) - 1,
      top: top + TOLERANCE,
      bottom: bottom - TOLERANCE,
    };
  }
  type Piece = ReturnType<typeof pieceOf>;

  /** A toast lies over things by design, and soon goes. */
  function isInToast(element: Element) {
    const alert = element.closest('[role=alert]');
    return alert && getComputedStyle(alert).position === 'absolute';
  }

  const isShown = ({ element, left, right, top, bottom }: Piece) =>
    left < right &&
    top < bottom &&
    !element.closest('[inert]') &&
    !isInToast(element) &&
    element.checkVisibility({
      opacityProperty: true,
      visibilityProperty: true,
    });

  const paragraphOf = (element: Element): Element =>
    getComputedStyle(element).display === 'inline'
      ? paragraphOf(element.parentElement!)
      : element;

  const collide = (a: Piece, b: Piece) =>
    a.layer === b.layer &&
    Math.max(a.left, b.left) < Math.min(a.right, b.right) &&
    Math.max(a.top, b.top) < Math.min(a.bottom, b.bottom) &&
    paragraphOf(a.element) !== paragraphOf(b.element);

  /** Works out where scrolling could bring it, since really scrolling would load more rows. */
  function staysCovered({ element, left, right, bottom }: Piece) {
    const layer = layerOf(element);
    const { scrollTop, scrollHeight, clientHeight } = layer;
    const { transform, overflowY } = getComputedStyle(layer);
    const isInverted = new DOMMatrix(transform).d < 0;
    const unseen = isInverted
      ? scrollTop
      : scrollHeight - clientHeight - scrollTop;
    const scrolls = layer === root || /auto|scroll/.test(overflowY);
    const highest = bottom - (scrolls ? unseen : 0);
    const layerTop = layer === root ? 0 : layer.getBoundingClientRect().top;
    const inset = Math.max(
      (right - left) / 10,
      Math.min(ROUNDED_CORNER, (right - left) / 2),
    );
    return (
      highest > layerTop + clientHeight / 2 &&
      [left + inset, right - inset].some(x => {
        const above = document
          .elementsFromPoint(x, highest)
          .find(found => !isInToast(found));
        return !above || !layer.contains(above) || isFixedIn(layer, above);
      })
    );
  }

  const isFixedIn = (layer: Element, element: Element): boolean =>
    element !== layer &&
    (getComputedStyle(element).position === 'fixed' ||
      isFixedIn(layer, element.parentElement!));

  const front =
    [...document.querySelectorAll(':modal, [aria-modal=true]')].at(-1) ??
    document.body;
  const lines: Piece[] = [];
  const texts = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode as Text;
    const range = new Range();
    range.selectNode(node);
    const boxes = node.data.trim() ? [...range.getClientRects()] : [];
    lines.push(
      ...boxes
        .map(box => pieceOf(node.data, node.parentElement!, box))
        .filter(isShown),
    );
  }
  const controls = [
    ...front.querySelectorAll('button, input, select, textarea, [role=switch]'),
  ]
    .map(control =>
      pieceOf(
        control.ariaLabel ?? control.textContent,
        control.parentElement!,
        control.getBoundingClientRect(),
      ),
    )
    .filter(isShown);

  const faults = [
    ...lines.flatMap((line, index) =>
      lines
        .slice(0, index)
        .filter(earlier => collide(line, earlier))
        .map(earlier => `${line.name} lies over ${earlier.name}`),
    ),
    ...[...lines, ...controls]
      .filter(staysCovered)
      .map(({ name }) => `${name} cannot be scrolled into the clear`),
  ];
  return [...new Set(faults)];
}
