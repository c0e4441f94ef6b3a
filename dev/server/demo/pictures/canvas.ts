import sharp from 'sharp';

const SIDE_PIXELS = 800;
const GOLDEN_ANGLE = 2.39996;

/** Turns SVG shapes drawn on a 400 × 400 grid into a photo to upload. */
export function photograph(drawing: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 400"
    width="${SIDE_PIXELS}" height="${SIDE_PIXELS}"
    stroke-linecap="round" stroke-linejoin="round">${drawing}</svg>`;
  return sharp(Buffer.from(svg))
    .jpeg({ quality: 95, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
}

export function shape(d: string, fill: string): string {
  return `<path d="${d}" fill="${fill}"/>`;
}

export function line(d: string, stroke: string, width: number): string {
  return `<path d="${d}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;
}

export function dot(x: number, y: number, r: number, fill: string): string {
  return oval(x, y, r, r, fill);
}

export function oval(
  x: number,
  y: number,
  rx: number,
  ry: number,
  fill: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
}

export function box(
  [x, y, width, height]: [number, number, number, number],
  radius: number,
  fill: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

/** Moves shapes that were drawn around the origin, and turns them. */
export function at(
  x: number,
  y: number,
  degrees: number,
  ...shapes: string[]
): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees})">${shapes.join(
    '',
  )}</g>`;
}

export function repeat(count: number, draw: (n: number) => string): string {
  return Array.from({ length: count }, (_, n) => draw(n)).join('');
}

/** Spreads copies evenly over a disc, the outermost first. */
export function heap(
  count: number,
  radius: number,
  ...kinds: string[]
): string {
  return repeat(count, n => {
    const distance = radius * Math.sqrt((count - n - 0.7) / count);
    return at(
      Math.round(distance * Math.cos(n * GOLDEN_ANGLE)),
      Math.round(distance * Math.sin(n * GOLDEN_ANGLE)),
      (n * n * 47) % 360,
      kinds[n % kinds.length] ?? '',
    );
  });
}

export function onColour(colour: string, ...shapes: string[]): string {
  return box([0, 0, 400, 400], 0, colour) + shapes.join('');
}

/** A studio backdrop with a pool of light behind the subject. */
export function inStudio(colour: string, ...shapes: string[]): string {
  return onColour(colour, dot(200, 196, 162, '#ffffff66'), ...shapes);
}

export function shadow(y: number, halfWidth: number): string {
  return oval(200, y, halfWidth, 10, '#00000018');
}

export function leaf(fill: string): string {
  return (
    shape('M0 0Q-26-34 0-72Q26-34 0 0', fill) + line('M0 0V-56', '#ffffff55', 2)
  );
}
