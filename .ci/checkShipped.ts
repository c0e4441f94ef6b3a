// Fails if a release bundle, going by its source map, holds development code.
import { readFileSync } from 'node:fs';
import { dirname, relative, resolve } from 'node:path';

const DEV_ONLY = /^(dev|test|bench)\/|^node_modules\/react-native-web\//;

for (const mapFile of process.argv.slice(2)) {
  const map: { sources: string[] } = JSON.parse(readFileSync(mapFile, 'utf8'));
  const files = map.sources.map(source =>
    relative('.', resolve(dirname(mapFile), source)),
  );
  if (!files.some(file => file.startsWith('contract/src/'))) {
    throw new Error(`${mapFile} does not name this project's files`);
  }
  const strays = files.filter(file => DEV_ONLY.test(file));
  if (strays.length > 0) {
    throw new Error(`${mapFile} holds development code:\n${strays.join('\n')}`);
  }
  console.log(`${mapFile}: ${files.length} files, none for development`);
}
