import { readFile } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';

const FONTS = [
  { family: 'DM Sans', weight: 400, file: 'dm-sans-regular.woff2' },
  { family: 'DM Sans', weight: 700, file: 'dm-sans-bold.woff2' },
  { family: 'Inter', weight: 400, file: 'inter-regular.woff2' },
  { family: 'Inter', weight: 700, file: 'inter-bold.woff2' },
];

const FOLDER = new URL('../../server/src/web/fonts/', import.meta.url);

export const fontFaces = FONTS.map(
  ({ family, weight, file }) =>
    `@font-face{font-family:'${family}';font-weight:${weight};font-display:swap;src:url(/dev/fonts/${file})}`,
).join('');

export async function serveFonts(scope: FastifyInstance): Promise<void> {
  for (const { file } of FONTS) {
    scope.get(`/dev/fonts/${file}`, (_request, reply) => {
      reply.type('font/woff2').header('cache-control', 'max-age=3600');
      return readFile(new URL(file, FOLDER));
    });
  }
}
