import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from './connection';

/** Names a kind of job and the payload it carries. */
export interface Job<Payload> {
  name: string;
  /** While a job waits, another with the same key replaces it. */
  keyOf?(payload: Payload): string;
  maxAttempts?: number;
}

export interface JobHandler {
  name: string;
  run(ctx: Context, payload: unknown): Promise<void>;
}

/** A job runs at least once, and again after a delay if its handler throws. */
export function handleJob<Payload>(
  job: Job<Payload>,
  run: (ctx: Context, payload: Payload) => Promise<void>,
): JobHandler {
  return {
    name: job.name,
    run: (ctx, payload) => run(ctx, payload as Payload),
  };
}

export interface JobSpec {
  identifier: string;
  payload: unknown;
  job_key?: string;
  max_attempts?: number;
}

export function specOf<Payload>(job: Job<Payload>, payload: Payload): JobSpec {
  return {
    identifier: job.name,
    payload,
    job_key: job.keyOf && `${job.name}:${job.keyOf(payload)}`,
    max_attempts: job.maxAttempts,
  };
}

export async function addJobs(db: Db, specs: JobSpec[]): Promise<void> {
  // One statement cannot write a key twice, and sorted keys cannot deadlock.
  const distinct = [
    ...new Map(specs.map(spec => [spec.job_key ?? spec, spec])).values(),
  ].sort((a, b) => (a.job_key ?? '').localeCompare(b.job_key ?? ''));
  await sql`
    select from graphile_worker.add_jobs(array(
      select json_populate_recordset(
        null::graphile_worker.job_spec, ${JSON.stringify(distinct)}::json
      )
    ))`.execute(db);
}
