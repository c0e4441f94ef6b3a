import multipart, {
  type Multipart,
  type MultipartFile,
} from '@fastify/multipart';
import {
  MAX_EVIDENCE_PHOTOS,
  MAX_PHOTO_BYTES,
  problemReportSchema,
} from '@rumfa/contract';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../../context';
import { reportProblem, saveBuyerEvidence } from '../../../features/disputes';
import { getPurchase } from '../../../features/orders';
import type { Routes } from '../../../http/app';
import { Refusal, invalid } from '../../../http/refusal';
import { blankForm, refusedForm } from '../../forms';
import { byToken } from '../paths';
import { ReportPage } from './ReportPage';

const MAX_REPORT_BYTES = 100 * 1024 * 1024;
const uploadLimits = {
  fileSize: MAX_PHOTO_BYTES,
  fieldSize: 64 * 1024,
  parts: 60,
};

interface SentReport {
  reason: string;
  photos: string[];
  /** Why one of the photos could not be used. */
  photoFault?: string;
}

function cutShort(): never {
  throw invalid('Your report did not arrive whole. Go back and send it again');
}

async function savePhoto(
  ctx: Context,
  token: string,
  part: MultipartFile,
  saved: number,
): Promise<string> {
  if (saved >= MAX_EVIDENCE_PHOTOS) {
    part.file.resume();
    throw invalid(`Add at most ${MAX_EVIDENCE_PHOTOS} photos`);
  }
  const bytes = await part.toBuffer().catch(cutShort);
  if (part.file.truncated) {
    throw invalid(`Choose a photo under ${MAX_PHOTO_BYTES / 2 ** 20} MB`);
  }
  return (await saveBuyerEvidence(ctx, token, bytes)).url;
}

async function* partsOf(request: FastifyRequest): AsyncIterable<Multipart> {
  if (Number(request.headers['content-length']) > MAX_REPORT_BYTES) {
    throw new Refusal(413, 'too_large', 'Those photos are too large to send');
  }
  try {
    yield* request.parts();
  } catch {
    cutShort();
  }
}

/** Reads to the form's end, so that one bad photo loses nothing else. */
async function readReport(
  ctx: Context,
  token: string,
  request: FastifyRequest,
): Promise<SentReport> {
  const sent: SentReport = { reason: '', photos: [] };
  for await (const part of partsOf(request)) {
    if (part.type === 'field') {
      if (part.fieldname === 'kept') {
        sent.photos.push(String(part.value));
      } else if (part.fieldname === 'reason') {
        sent.reason = String(part.value);
      }
    } else if (part.filename) {
      try {
        sent.photos.push(await savePhoto(ctx, token, part, sent.photos.length));
      } catch (error) {
        if (!(error instanceof Refusal)) {
          throw error;
        }
        sent.photoFault ??= `${part.filename} was left out. ${error.message}`;
      }
    } else {
      // With no photo chosen, a browser still sends one empty file.
      part.file.resume();
    }
  }
  return sent;
}

export async function reportRoutes(app: Routes, ctx: Context): Promise<void> {
  await app.register(multipart, {
    limits: uploadLimits,
    throwFileSizeLimit: false,
  });

  app.get('/o/:token/report', byToken, async ({ params: { token } }, reply) => {
    const order = { token, purchase: await getPurchase(ctx, token) };
    return order.purchase.actions.includes('dispute')
      ? reply.page(<ReportPage {...order} form={blankForm} keptPhotos={[]} />)
      : reply.redirect(`/o/${token}`);
  });

  app.post('/o/:token/report', byToken, async (request, reply) => {
    const { token } = request.params;
    const order = { token, purchase: await getPurchase(ctx, token) };
    const { photoFault, ...report } = await readReport(ctx, token, request);
    try {
      if (photoFault) {
        throw invalid(photoFault, 'photos');
      }
      await reportProblem(ctx, token, problemReportSchema.parse(report));
      return reply.redirect(`/o/${token}`, 303);
    } catch (error) {
      const form = refusedForm({ reason: report.reason }, error);
      return reply
        .status(form.status)
        .page(<ReportPage {...order} form={form} keptPhotos={report.photos} />);
    }
  });
}
