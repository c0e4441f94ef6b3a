import {
  alertSchema,
  pageQuerySchema,
  pageSchema,
  seenAlertsSchema,
} from '@rumfa/contract';
import type { Context } from '../../context';
import type { Routes } from '../../http/app';
import { storeIdOf } from '../../http/caller';
import { listAlerts, markAlertsSeen } from './alerts';

export function alertRoutes(app: Routes, ctx: Context): void {
  app.get(
    '/api/alerts',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: pageSchema(alertSchema) },
      },
    },
    request => listAlerts(ctx, storeIdOf(request), request.query),
  );

  app.post(
    '/api/alerts/seen',
    { schema: { body: seenAlertsSchema } },
    async request => {
      await markAlertsSeen(ctx, storeIdOf(request), request.body);
      return {};
    },
  );
}
