import { idSchema, pageQuerySchema } from '@rumfa/contract';
import { z } from 'zod';
import type { Context } from '../../../context';
import { latestAudit } from '../../../features/audit';
import { listDecisions } from '../../../features/desk';
import type { Routes } from '../../../http/app';
import { pageNumberSchema, readPage } from '../numberedPages';
import { paths } from '../paths';
import { show } from '../visit';
import { AuditPage } from './AuditPage';
import { LogPage } from './LogPage';

const logQuery = pageQuerySchema.extend({ store: idSchema.optional() });
const auditQuery = z.object({ page: pageNumberSchema });

export function bookRoutes(app: Routes, ctx: Context): void {
  app.get(
    paths.log(),
    { schema: { querystring: logQuery } },
    async ({ query }, reply) => {
      const about = query.store ? { storeId: query.store } : {};
      const log = await listDecisions(ctx, about, query);
      return show(reply, <LogPage log={log} {...query} />);
    },
  );

  app.get(
    paths.audit(),
    { schema: { querystring: auditQuery } },
    async ({ query }, reply) => {
      const audit = await latestAudit(ctx);
      const breaks = await readPage(
        query.page,
        ({ offset, limit }) =>
          audit?.breaks.slice(offset, offset + limit) ?? [],
      );
      return show(
        reply,
        <AuditPage audit={audit} breaks={breaks} now={ctx.clock.now()} />,
      );
    },
  );
}
