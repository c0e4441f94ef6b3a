import { createServer, mergeConfig, type Plugin } from 'vite';
import { appViteConfig } from './appViteConfig';

interface AppInBrowser {
  url: string;
  close(): Promise<void>;
}

/** Serves the phone app with hot reloading, on `APP_PORT` or the next free port. */
export async function startAppInBrowser({
  serverUrl,
}: {
  serverUrl: string;
}): Promise<AppInBrowser> {
  const serverLink: Plugin = {
    name: 'server-link',
    transformIndexHtml: () => [
      {
        tag: 'script',
        children: `window.serverUrl = ${JSON.stringify(serverUrl)};`,
      },
      { tag: 'script', attrs: { type: 'module', src: '/incomingCodes.ts' } },
    ],
  };
  const vite = await createServer(
    mergeConfig(appViteConfig('development'), {
      plugins: [serverLink],
      server: {
        host: process.env.HOST,
        port: Number(process.env.APP_PORT || 5173),
      },
    }),
  );
  const { resolvedUrls } = await vite.listen();
  return {
    url: resolvedUrls?.local[0] ?? resolvedUrls?.network[0] ?? '',
    close: () => vite.close(),
  };
}
