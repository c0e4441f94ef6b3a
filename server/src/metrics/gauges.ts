import { sql } from 'kysely';
import { Gauge, type Registry } from 'prom-client';
import type { Context } from '../context';
import { latestAudit } from '../features/audit';
import { countStaffTasks } from '../features/casework';

interface Measure {
  help: string;
  label?: string;
  read(ctx: Context): Promise<[value: number, ...label: string[]][]>;
}

const TIMED_TABLES = [
  'orders',
  'payments',
  'payouts',
  'refunds',
  'chargebacks',
  'webhook_events',
];

function secondsSince({ clock }: Context, time: Date | null): number {
  return time ? Math.max(0, clock.now().getTime() - time.getTime()) / 1000 : 0;
}

async function queueAges(ctx: Context): Promise<[number, string][]> {
  const timed = TIMED_TABLES.map(
    table =>
      sql`select ${sql.lit(table)}, min(check_at) from ${sql.table(table)}`,
  );
  // A job's age runs from its making, so one that keeps failing shows too.
  const { rows } = await sql<{ queue: string; since: Date | null }>`
    select 'jobs' as queue, min(created_at) as since
    from graphile_worker.jobs where attempts < max_attempts
    union all ${sql.join(timed, sql` union all `)}`.execute(ctx.db);
  return rows.map(({ queue, since }) => [secondsSince(ctx, since), queue]);
}

const measures: Record<string, Measure> = {
  rumfa_queue_age_seconds: {
    help: 'How long the oldest work that is due has waited',
    label: 'queue',
    read: queueAges,
  },
  rumfa_staff_tasks: {
    help: 'Disputes and stuck money that wait for staff',
    label: 'kind',
    read: async ctx =>
      (await countStaffTasks(ctx)).map(({ count, kind }) => [count, kind]),
  },
  rumfa_staff_task_age_seconds: {
    help: 'The age of the oldest task that waits for staff',
    label: 'kind',
    read: async ctx =>
      (await countStaffTasks(ctx)).map(({ oldest, kind }) => [
        secondsSince(ctx, oldest),
        kind,
      ]),
  },
  rumfa_audit_breaks: {
    help: 'Breaks in the books that the latest daily audit found',
    async read(ctx) {
      const audit = await latestAudit(ctx);
      return audit ? [[audit.breaks.length]] : [];
    },
  },
  rumfa_audit_age_seconds: {
    help: 'Time since the latest daily audit, or this process’s start before the first',
    async read(ctx) {
      const audit = await latestAudit(ctx);
      return [[audit ? secondsSince(ctx, audit.finishedAt) : process.uptime()]];
    },
  },
  rumfa_open_sockets: {
    help: 'Sockets connected to this process',
    read: async ({ sockets }) => [[sockets.engine.clientsCount]],
  },
};

/** Each is read afresh at every scrape. */
export function addGauges(ctx: Context, registry: Registry): void {
  for (const [name, { help, label, read }] of Object.entries(measures)) {
    const gauge = new Gauge({
      name,
      help,
      labelNames: label ? [label] : [],
      registers: [],
      async collect() {
        const readings = await read(ctx);
        this.reset();
        for (const [value, ...labels] of readings) {
          this.labels(...labels).set(value);
        }
      },
    });
    registry.registerMetric(gauge);
  }
}
