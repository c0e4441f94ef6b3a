import type { Pool } from 'pg';
import type { Context } from './context';
import type { Feature, Sweep } from './feature';
import { abandonedJobs, runJobs } from './jobQueue';

export interface Background {
  /** Runs every sweep to its end now, and says how many rows they moved. */
  sweepAll(): Promise<number>;
  stop(): Promise<void>;
}

export async function startBackground(
  ctx: Context,
  pool: Pool,
  features: Feature[],
): Promise<Background> {
  const jobs = features.flatMap(feature => feature.jobs ?? []);
  const worker = await runJobs(ctx, pool, jobs);

  const sweeps = [
    abandonedJobs,
    ...features.flatMap(feature => feature.sweeps ?? []),
  ];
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
