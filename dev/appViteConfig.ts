import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Plugin } from 'vite';
import svgr from 'vite-plugin-svgr';

export const projectRoot = fileURLToPath(new URL('..', import.meta.url));

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// Some React Native libraries ship JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Babel is slow, so it sees only our own files that animate. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: 'react-native-reanimated',
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        cwd: projectRoot,
        configFile: false,
        babelrc: false,
        retainLines: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

/** Runs the phone app in a browser through react-native-web. */
export function appViteConfig(
  mode: 'development' | 'production',
): InlineConfig {
  return {
    mode,
    configFile: false,
    root: join(projectRoot, 'dev/app'),
    cacheDir: join(projectRoot, 'node_modules/.cache/rumfa-vite'),
    logLevel: 'error',
    plugins: [
      worklets,
      svgr({ include: '**/*.svg', svgrOptions: { native: true } }),
      react(),
    ],
    define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
    resolve: {
      extensions,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: {
      include: ['react-native-svg'],
      rolldownOptions: { moduleTypes, resolve: { extensions } },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes },
    },
  };
}
