import { backdropStops, colors, iconPaths } from '@rumfa/contract';
import sharp from 'sharp';
import type { Routes } from '../http/app';

export const PREVIEW_SIZE = { width: 1200, height: 630 };
export const PLAIN_PREVIEW_PATH = '/preview.jpg';

const A_WEEK = 'public, max-age=604800';
const SVG = 'xmlns="http://www.w3.org/2000/svg"';

function stall(color: string, transform: string): string {
  return `<path d="${iconPaths.stall}" transform="${transform}" fill="none" stroke="${color}" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round"/>`;
}

const favicon = [
  `<svg ${SVG} viewBox="0 0 32 32">`,
  `<rect width="32" height="32" rx="8" fill="${colors.deepPink}"/>`,
  stall(colors.white, 'translate(4 4)'),
  '</svg>',
].join('');

function drawPlainPreview(): Promise<Buffer> {
  const stops = backdropStops.map(
    (color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`,
  );
  const drawing = [
    `<svg ${SVG} width="${PREVIEW_SIZE.width}" height="${PREVIEW_SIZE.height}">`,
    `<linearGradient id="g" x2="1" y2="1">${stops.join('')}</linearGradient>`,
    '<rect width="100%" height="100%" fill="url(#g)"/>',
    `<circle cx="50%" cy="50%" r="250" fill="${colors.glass}"/>`,
    `<circle cx="50%" cy="50%" r="190" fill="${colors.white}"/>`,
    stall(colors.deepPink, 'translate(480 195) scale(10)'),
    '</svg>',
  ];
  return sharp(Buffer.from(drawing.join('')))
    .jpeg()
    .toBuffer();
}

/** The tab icon, and the link preview of a store that has no picture. */
export function brandImageRoutes(app: Routes): void {
  let preview: Promise<Buffer> | undefined;

  app.get('/favicon.svg', (_request, reply) =>
    reply.type('image/svg+xml').header('cache-control', A_WEEK).send(favicon),
  );
  app.get(PLAIN_PREVIEW_PATH, async (_request, reply) => {
    const jpeg = await (preview ??= drawPlainPreview());
    return reply.type('image/jpeg').header('cache-control', A_WEEK).send(jpeg);
  });
}
