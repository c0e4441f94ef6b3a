import { idSchema } from '@rumfa/contract';
import { z } from 'zod';
import type { Context } from '../../../context';
import {
  decide,
  deskActionSchema,
  getMatter,
  rulingSchema,
} from '../../../features/desk';
import type { Routes } from '../../../http/app';
import { blankForm, refusedForm, typedIn } from '../../forms';
import { paths } from '../paths';
import { show } from '../visit';
import { DecidePage } from './DecidePage';

const ROUTE = '/admin/decide/:action/:id';
const schema = { params: z.object({ action: deskActionSchema, id: idSchema }) };

export function decideRoutes(app: Routes, ctx: Context): void {
  app.get(ROUTE, { schema }, async ({ params }, reply) => {
    const matter = await getMatter(ctx, params.action, params.id);
    return show(reply, <DecidePage matter={matter} form={blankForm} />);
  });

  app.post(ROUTE, { schema }, async ({ params, body, reviewer }, reply) => {
    const { action, id } = params;
    const typed = typedIn(body);
    try {
      const ruling = rulingSchema.parse(typed);
      const done = await decide(ctx, { ...ruling, reviewer, action, id });
      const aboutStore =
        action === 'suspendStore' || action === 'reinstateStore';
      return reply.redirect(
        aboutStore ? paths.store(id) : paths.queue({ done }),
        303,
      );
    } catch (error) {
      const form = refusedForm(typed, error);
      const matter = await getMatter(ctx, action, id);
      return show(
        reply.status(form.status),
        <DecidePage matter={matter} form={form} />,
      );
    }
  });
}
