import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Db } from '../../server/src/db/connection';
import { productFeatures } from '../../server/src/features';
import type { RumfaServer } from '../../server/src/server';
import type { StandIns } from '../standIns';

const POLL_MS = 3;
const PATIENCE_MS = 120_000;

const jobNames = productFeatures
  .flatMap(feature => feature.jobs ?? [])
  .map(job => job.name);

/** A lock over a minute old belongs to a process that was killed. */
async function hasJobsToFinish(db: Db): Promise<boolean> {
  const { rows } = await sql`
    select 1 from graphile_worker.jobs
    where task_identifier = any(${jobNames})
      and (locked_at > now() - interval '1 minute'
        or locked_at is null and run_at <= now() and attempts < max_attempts)
    limit 1`.execute(db);
  return rows.length > 0;
}

/** Brings failed jobs' next tries forward, and gives their ids. */
async function retryJobs(db: Db, except: number[]): Promise<number[]> {
  const { rows } = await sql<{ id: number }>`
    select id, pg_notify('jobs:insert', '')
    from graphile_worker.reschedule_jobs(array(
      select id from graphile_worker.jobs
      where run_at > now() and attempts between 1 and max_attempts - 1
        and id <> all(${except})
    ), run_at := now())`.execute(db);
  return rows.map(row => row.id);
}

/** Repeats a step until it finds nothing to do, and says if it ever did. */
async function untilIdle(step: () => Promise<boolean>): Promise<boolean> {
  const deadline = performance.now() + PATIENCE_MS;
  let worked = false;
  while (await step()) {
    worked = true;
    if (performance.now() > deadline) {
      throw new Error('The background work does not come to an end');
    }
  }
  return worked;
}

/** Waits for the jobs and webhooks under way, and for those that they start. */
export function drain(
  db: Db,
  { paystack, crypto }: StandIns,
): Promise<boolean> {
  const webhooks = [paystack.webhooks, crypto.webhooks];
  const finishWebhooks = async (): Promise<boolean> =>
    (await Promise.all(webhooks.map(one => one.finish()))).some(Boolean);
  const started = (): number =>
    webhooks.reduce((sum, one) => sum + one.deliveriesStarted, 0);

  return untilIdle(async () => {
    const startedBefore = started();
    if (await finishWebhooks()) {
      return true;
    }
    if (await hasJobsToFinish(db)) {
      return sleep(POLL_MS, true);
    }
    return started() !== startedBefore;
  });
}

/** Callers that come during a run share the next one, so load adds no polling. */
export function sharingRuns(
  run: () => Promise<unknown>,
): () => Promise<unknown> {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<unknown> | undefined;
  const start = (): Promise<unknown> => {
    next = undefined;
    running = run();
    return running;
  };
  return () => (next ??= running.then(start, start));
}

/** Runs all that is due. A failing job or webhook gets one more try. */
export async function settle(
  { ctx: { db }, background }: RumfaServer,
  standIns: StandIns,
): Promise<void> {
  const retried: number[] = [];
  standIns.paystack.webhooks.retry();
  standIns.crypto.webhooks.retry();
  await drain(db, standIns);
  await untilIdle(async () => {
    const moved = await background.sweepAll();
    const ids = await retryJobs(db, retried);
    retried.push(...ids);
    return (await drain(db, standIns)) || moved + ids.length > 0;
  });
}
