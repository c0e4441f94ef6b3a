import { join } from 'node:path';
import { bundleServer } from './bundleServer';

const root = join(import.meta.dirname, '..');

await bundleServer(join(root, 'src/main.ts'), join(root, 'dist'));
