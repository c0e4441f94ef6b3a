import { z } from 'zod';
import type { Context } from '../../../context';
import { latestAudit } from '../../../features/audit';
import { countStaffTasks, listStaffTasks } from '../../../features/casework';
import { findDecision } from '../../../features/desk';
import type { Routes } from '../../../http/app';
import { pageNumberSchema, readPage } from '../numberedPages';
import { paths } from '../paths';
import { show } from '../visit';
import { QueuePage } from './QueuePage';

const querystring = z.object({
  page: pageNumberSchema,
  kind: z.string().optional(),
  done: z.coerce.number().int().catch(0),
});

export function queueRoutes(app: Routes, ctx: Context): void {
  app.get(
    paths.queue(),
    { schema: { querystring } },
    async ({ query }, reply) => {
      const counts = await countStaffTasks(ctx);
      const kind = counts.find(count => count.kind === query.kind)?.kind;
      const [tasks, audit, done] = await Promise.all([
        readPage(query.page, range => listStaffTasks(ctx, { kind, ...range })),
        latestAudit(ctx),
        query.done ? findDecision(ctx, { seq: query.done }) : undefined,
      ]);
      const now = ctx.clock.now();
      return show(
        reply,
        <QueuePage {...{ tasks, counts, kind, audit, done, now }} />,
      );
    },
  );
}
