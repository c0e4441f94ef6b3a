import {
  IMPORT_TOO_LARGE,
  MAX_IMPORT_BYTES,
  exportQuerySchema,
  exportSubjectSchema,
  importQuerySchema,
  importResultSchema,
  lagosDay,
  spreadsheetMediaTypes,
} from '@rumfa/contract';
import type { FastifyError } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Routes } from '../../http/app';
import { bytesOf, takeRawBodies } from '../../http/bodies';
import { storeIdOf } from '../../http/caller';
import { openExport } from './exporting';
import { importItems } from './importing';
import { tooLarge } from './reading/refusals';

export function addSpreadsheetRoutes(app: Routes, ctx: Context): void {
  takeRawBodies(app, MAX_IMPORT_BYTES);
  app.setErrorHandler((error: FastifyError) => {
    throw error.statusCode === 413 ? tooLarge(IMPORT_TOO_LARGE) : error;
  });

  app.post(
    '/api/items/import',
    {
      schema: {
        querystring: importQuerySchema,
        response: { 200: importResultSchema },
      },
    },
    request =>
      importItems(ctx, storeIdOf(request), bytesOf(request), request.query),
  );

  app.get(
    '/api/exports/:subject',
    {
      schema: {
        params: z.object({ subject: exportSubjectSchema }),
        querystring: exportQuerySchema,
      },
    },
    async (request, reply) => {
      const { subject } = request.params;
      const { format } = request.query;
      const file = await openExport(ctx, storeIdOf(request), subject, format);
      const name = `rumfa-${subject}-${lagosDay(ctx.clock.now())}.${format}`;
      return reply
        .type(spreadsheetMediaTypes[format])
        .header('content-disposition', `attachment; filename="${name}"`)
        .send(file);
    },
  );
}
