import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import contractPackage from '../../contract/package.json';
import rootPackage from '../../package.json';
import serverPackage from '../package.json';
import { bundleAssets } from './bundleAssets';

// The contract is TypeScript source, which Node cannot load, so it goes inside.
const installedPackages = Object.keys({
  ...serverPackage.dependencies,
  ...serverPackage.devDependencies,
  ...contractPackage.dependencies,
  ...rootPackage.devDependencies,
}).filter(name => name !== contractPackage.name);

export async function bundleCode(
  entry: string,
  outfile: string,
): Promise<void> {
  await build({
    absWorkingDir: join(import.meta.dirname, '..'),
    entryPoints: [entry],
    outfile,
    external: installedPackages,
    tsconfig: 'tsconfig.json',
    platform: 'node',
    target: 'node20',
    format: 'esm',
    bundle: true,
    sourcemap: true,
    sourcesContent: false,
  });
}

/** Replaces `folder` with `main.js`, the programs beside it and the pages' assets. */
export async function bundleServer(
  entry: string,
  folder: string,
): Promise<void> {
  await rm(folder, { recursive: true, force: true });
  await bundleCode(entry, join(folder, 'main.js'));
  for (const program of ['audit', 'workbookReader']) {
    await bundleCode(`src/${program}.ts`, join(folder, `${program}.js`));
  }
  await mkdir(join(folder, 'assets'));
  for (const [name, bytes] of await bundleAssets()) {
    await writeFile(join(folder, 'assets', name), bytes);
  }
}
