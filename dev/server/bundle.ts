import { join } from 'node:path';
import { bundleCode } from '../../server/scripts/bundleServer';

// Bundled, the server runs without the TypeScript loader and its 60 MiB. The
// bundle lies two folders deep, as does each file that finds others by its path.
await bundleCode(
  join(import.meta.dirname, 'main.ts'),
  join(import.meta.dirname, '../../server/build/dev.js'),
);
