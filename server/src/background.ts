import { Logger, run, type Task } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Context } from './context';
import type { Feature, Sweep } from './feature';

export interface Background {
  /** Runs every sweep to its end now, and says how many rows they moved. */
  sweepAll(): Promise<number>;
  stop(): Promise<void>;
}

const JOBS_AT_ONCE = 4;

function taskListOf(ctx: Context, features: Feature[]): Record<string, Task> {
  return Object.fromEntries(
    features
      .flatMap(feature => feature.jobs ?? [])
      .map(job => [job.name, (payload: unknown) => job.run(ctx, payload)]),
  );
}

export async function startBackground(
  ctx: Context,
  pool: Pool,
  features: Feature[],
): Promise<Background> {
  const worker = await run({
    pgPool: pool,
    taskList: taskListOf(ctx, features),
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    parsedCronItems: [],
    // Its log details hold job payloads, and those hold order links.
    logger: new Logger(() => (level, message) => {
      if (level === 'error' || level === 'warning') {
        ctx.log.warn(message);
      }
    }),
  });

  const sweeps = features.flatMap(feature => feature.sweeps ?? []);
  const running = new Map<Sweep, Promise<unknown>>();
  let stopping = false;

  async function runToEnd(sweep: Sweep): Promise<number> {
    let total = 0;
    let moved: number;
    do {
      moved = await sweep.run(ctx);
      total += moved;
    } while (moved > 0 && !stopping);
    return total;
  }

  function tick(sweep: Sweep): void {
    if (!running.has(sweep)) {
      running.set(
        sweep,
        runToEnd(sweep)
          .catch(err => ctx.log.error({ err }, `sweep ${sweep.name} failed`))
          .finally(() => running.delete(sweep)),
      );
    }
  }

  const timers = sweeps.map(sweep =>
    setInterval(tick, sweep.everySeconds * 1000, sweep),
  );

  return {
    async sweepAll() {
      let total = 0;
      for (const sweep of sweeps) {
        await running.get(sweep);
        total += await runToEnd(sweep);
      }
      // A timed run may have claimed rows meanwhile; count it as work done.
      total += running.size;
      await Promise.all(running.values());
      return total;
    },
    async stop() {
      stopping = true;
      timers.forEach(clearInterval);
      await Promise.all([worker.stop(), ...running.values()]);
      for (const feature of features) {
        await feature
          .close?.(ctx)
          .catch(err => ctx.log.error({ err }, 'closing failed'));
      }
    },
  };
}
