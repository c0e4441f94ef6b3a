import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, type Runner } from 'graphile-worker';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import type { Context } from './context';
import type { JobHandler } from './db/jobs';
import type { Sweep } from './feature';

const JOBS_AT_ONCE = 4;
const RESTART_AFTER_MS = 1000;

function startRunner(
  ctx: Context,
  pool: Pool,
  jobs: JobHandler[],
): Promise<Runner> {
  return run({
    pgPool: pool,
    taskList: Object.fromEntries(
      jobs.map(job => [job.name, (payload: unknown) => job.run(ctx, payload)]),
    ),
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    parsedCronItems: [],
    preset: {
      worker: {
        // Unbatched, a failure to record a job's end would crash the process.
        completeJobBatchDelay: 0,
        failJobBatchDelay: 0,
        // One query fetches for all workers. It lets go before a lock looks abandoned.
        localQueue: { size: 2 * JOBS_AT_ONCE, ttl: 10_000 },
      },
    },
    // Its log details hold job payloads, and those hold order links.
    logger: new Logger(() => (level, message) => {
      if (level === 'error' || level === 'warning') {
        ctx.log.warn(message);
      }
    }),
  });
}

/** A runner that cannot record a job's end stops, so another takes its place. */
export async function runJobs(
  ctx: Context,
  pool: Pool,
  jobs: JobHandler[],
): Promise<{ stop(): Promise<void> }> {
  const report = (err: unknown): undefined => {
    ctx.log.warn({ err }, 'the job runner stopped');
  };
  let runner: Runner | undefined = await startRunner(ctx, pool, jobs);
  let askToStop: (stop: true) => void;
  const askedToStop = new Promise<true>(resolve => (askToStop = resolve));

  async function supervise(): Promise<void> {
    const ended = (): Promise<void> =>
      Promise.resolve(runner?.promise)
        .catch(report)
        .then(() => sleep(RESTART_AFTER_MS, undefined, { ref: false }));
    while (!(await Promise.race([askedToStop, ended()]))) {
      runner = await startRunner(ctx, pool, jobs).catch(report);
    }
    await runner?.stop().catch(report);
  }

  const supervising = supervise();
  return {
    stop() {
      askToStop(true);
      return supervising;
    },
  };
}

/**
 * The queue itself leaves a dead process's jobs locked for four hours. It
 * stamps its locks by the database's clock.
 */
export const abandonedJobs: Sweep = {
  name: 'abandoned jobs',
  everySeconds: 15,
  async run({ db }) {
    const { rows } = await sql`
      select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
      from graphile_worker.jobs where locked_at < now() - interval '1 minute'
      having count(*) > 0`.execute(db);
    return rows.length;
  },
};
