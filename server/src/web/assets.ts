import { readFile, readdir } from 'node:fs/promises';
import { extname, join } from 'node:path';
import type { Routes } from '../http/app';

/** Scripts, styles and fonts by file name. A name holds its content's hash. */
export type Assets = Map<string, Buffer>;

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.woff2': 'font/woff2',
};

/** Reads the assets that the build put beside the bundled server. */
export async function loadAssets(): Promise<Assets> {
  const folder = join(import.meta.dirname, 'assets');
  const assets: Assets = new Map();
  for (const name of await readdir(folder)) {
    assets.set(name, await readFile(join(folder, name)));
  }
  return assets;
}

function plainName(name: string): string {
  return name.replace(/-\w+(?=\.\w+$)/, '');
}

export function assetText(assets: Assets, plain: string): string {
  const [, bytes] = [...assets].find(([name]) => plainName(name) === plain)!;
  return bytes.toString();
}

/** Each asset's address by its plain name, such as `store.css`. */
export function assetUrlsOf(assets: Assets): Record<string, string> {
  return Object.fromEntries(
    [...assets.keys()].map(name => [plainName(name), `/assets/${name}`]),
  );
}

export function assetRoutes(app: Routes, assets: Assets): void {
  app.get<{ Params: { name: string } }>('/assets/:name', (request, reply) => {
    const { name } = request.params;
    if (!assets.has(name)) {
      return reply.callNotFound();
    }
    return reply
      .header('content-type', CONTENT_TYPES[extname(name)])
      .header('cache-control', 'public, max-age=31536000, immutable')
      .send(assets.get(name));
  });
}
