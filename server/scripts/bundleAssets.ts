import { basename, join } from 'node:path';
import { build } from 'esbuild';
import type { Assets } from '../src/web';
import { tokenStyles } from './tokenStyles';

/** Bundles the pages' scripts, styles and fonts in memory. */
export async function bundleAssets(): Promise<Assets> {
  const { outputFiles } = await build({
    absWorkingDir: join(import.meta.dirname, '../src/web'),
    entryPoints: ['browser/*.ts', 'styles/*.css'],
    tsconfig: 'browser/tsconfig.json',
    outdir: 'assets',
    publicPath: '/assets',
    entryNames: '[name]-[hash]',
    loader: { '.woff2': 'file' },
    banner: { css: tokenStyles() },
    target: ['chrome87', 'safari15', 'firefox98'],
    format: 'esm',
    bundle: true,
    splitting: true,
    minify: true,
    write: false,
  });
  return new Map(
    outputFiles.map(file => [basename(file.path), Buffer.from(file.contents)]),
  );
}
