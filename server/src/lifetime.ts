import { StartError } from './settingKinds';

const SHUTDOWN_LIMIT_MS = 25_000;

function exitWith(error: unknown): never {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
}

/** Starts a server, and lets it finish its work when the process is told to end. */
export async function runUntilSignalled(
  start: () => Promise<{ close(): PromiseLike<unknown> }>,
): Promise<void> {
  const server = await start().catch(exitWith);
  await new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  setTimeout(exitWith, SHUTDOWN_LIMIT_MS, 'Work was still running at shutdown');
  await server.close().then(() => process.exit(0), exitWith);
}
