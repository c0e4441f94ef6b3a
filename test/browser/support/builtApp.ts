import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build, preview } from 'vite';
import { appViteConfig, projectRoot } from '../../../dev/appViteConfig';

const SOURCE_FOLDERS = ['src', 'contract/src', 'dev/app', 'assets/fonts'];
const SOURCE_FILES = ['package-lock.json', 'dev/appViteConfig.ts'];
const BUILDS = join(projectRoot, 'node_modules/.cache/rumfa-app');
const KEEP_BUILDS_MS = 60 * 60_000;

function hashOfSources() {
  const inFolders = SOURCE_FOLDERS.flatMap(folder =>
    readdirSync(join(projectRoot, folder), { recursive: true }).map(name =>
      join(folder, String(name)),
    ),
  );
  const hash = createHash('sha1');
  for (const name of [...SOURCE_FILES, ...inFolders].sort()) {
    const path = join(projectRoot, name);
    if (statSync(path).isFile()) {
      hash.update(name).update(readFileSync(path));
    }
  }
  return hash.digest('hex').slice(0, 16);
}

async function removeOldBuilds() {
  for (const name of readdirSync(BUILDS)) {
    const path = join(BUILDS, name);
    const stats = statSync(path, { throwIfNoEntry: false });
    if (stats && Date.now() - stats.mtimeMs > KEEP_BUILDS_MS) {
      await rm(path, { recursive: true, force: true });
    }
  }
}

/** Built aside and then renamed, so that no other run serves half a build. */
async function buildInto(outDir: string) {
  await mkdir(BUILDS, { recursive: true });
  await removeOldBuilds();
  const draft = `${outDir}-${process.pid}`;
  const config = appViteConfig('production');
  await build({ ...config, build: { ...config.build, outDir: draft } });
  await rename(draft, outDir).catch(() => rm(draft, { recursive: true }));
}

/** Serves the app's release build, which is remade only when a source changes. */
export async function serveBuiltApp() {
  const outDir = join(BUILDS, hashOfSources());
  if (!existsSync(outDir)) {
    await buildInto(outDir);
  }
  const server = await preview({
    configFile: false,
    logLevel: 'error',
    build: { outDir },
    preview: { host: '127.0.0.1', port: 0 },
  });
  return { url: server.resolvedUrls!.local[0]!, close: () => server.close() };
}
