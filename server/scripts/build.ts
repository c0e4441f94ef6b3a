import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import contractPackage from '../../contract/package.json';
import serverPackage from '../package.json';
import { bundleAssets } from './bundleAssets';

const root = join(import.meta.dirname, '..');
const dist = join(root, 'dist');

// The contract is TypeScript source, which Node cannot load, so it goes inside.
const installedPackages = Object.keys({
  ...serverPackage.dependencies,
  ...contractPackage.dependencies,
}).filter(name => name !== contractPackage.name);

await rm(dist, { recursive: true, force: true });
await build({
  entryPoints: [join(root, 'src/main.ts')],
  outdir: dist,
  external: installedPackages,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  bundle: true,
  sourcemap: true,
});

await mkdir(join(dist, 'assets'));
for (const [name, bytes] of await bundleAssets()) {
  await writeFile(join(dist, 'assets', name), bytes);
}
