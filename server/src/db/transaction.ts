import type { Context } from '../context';
import { addJobs, specOf, type Job, type JobSpec } from './jobs';

/** A context whose `db` is one open transaction. */
export interface Tx extends Context {
  now: Date;
  /** Adds a job that exists only if this transaction commits. */
  enqueue<Payload>(job: Job<Payload>, payload: Payload): void;
  /** Runs once this transaction has committed: the place for socket events. */
  afterCommit(effect: () => void): void;
}

export async function inTransaction<Result>(
  ctx: Context,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const jobs: JobSpec[] = [];
  const effects: (() => void)[] = [];
  const result = await ctx.db.transaction().execute(async db => {
    const outcome = await work({
      ...ctx,
      db,
      now: ctx.clock.now(),
      enqueue: (job, payload) => jobs.push(specOf(job, payload)),
      afterCommit: effect => effects.push(effect),
    });
    if (jobs.length > 0) {
      await addJobs(db, jobs);
    }
    return outcome;
  });
  effects.forEach(effect => effect());
  return result;
}
