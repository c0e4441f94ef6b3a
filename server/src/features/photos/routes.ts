import {
  MAX_PHOTO_BYTES,
  idSchema,
  uploadedPhotoSchema,
} from '@rumfa/contract';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Routes } from '../../http/app';
import { bytesOf, takeRawBodies } from '../../http/bodies';
import { sellerOf } from '../../http/caller';
import { notFound } from '../../http/refusal';
import { opensEvidence } from './addresses';
import { readJpeg, webpKey } from './files';
import { jpegFrames, photoSizes, type JpegFrame } from './images';
import { savePhoto } from './library';

const FOR_EVER = 'public, max-age=31536000, immutable';
const BRIEFLY = 'private, max-age=3600';

const params = z.object({ id: idSchema });
const querystring = z.object({ pass: z.string().catch('') });

function sendImage(
  reply: FastifyReply,
  bytes: Buffer | null,
  type: string,
  caching: string,
): FastifyReply {
  if (!bytes) {
    throw notFound('photo');
  }
  return reply
    .type(type)
    .header('cache-control', caching)
    .header('cross-origin-resource-policy', 'cross-origin')
    .header('access-control-allow-origin', '*')
    .send(bytes);
}

export function photoRoutes(app: Routes, ctx: Context): void {
  const { files } = ctx.gateways;

  for (const size of photoSizes) {
    app.get(
      `/photos/:id/${size}.webp`,
      { schema: { params } },
      async (request, reply) => {
        const key = webpKey('photos', request.params.id, size);
        return sendImage(reply, await files.get(key), 'image/webp', FOR_EVER);
      },
    );

    app.get(
      `/evidence/:id/${size}.webp`,
      { schema: { params, querystring } },
      async (request, reply) => {
        const { id } = request.params;
        const bytes = opensEvidence(ctx, id, request.query.pass)
          ? await files.get(webpKey('evidence', id, size))
          : null;
        return sendImage(reply, bytes, 'image/webp', BRIEFLY);
      },
    );
  }

  for (const frame of Object.keys(jpegFrames) as JpegFrame[]) {
    app.get(
      `/photos/:id/${frame}.jpg`,
      { schema: { params } },
      async (request, reply) => {
        const bytes = await readJpeg(files, request.params.id, frame);
        return sendImage(reply, bytes, 'image/jpeg', FOR_EVER);
      },
    );
  }
}

export function uploadRoutes(app: Routes, ctx: Context): void {
  takeRawBodies(app, MAX_PHOTO_BYTES);
  app.post(
    '/api/photos',
    { schema: { response: { 201: uploadedPhotoSchema } } },
    async (request, reply) => {
      const owner = { sellerId: sellerOf(request).id };
      const { url } = await savePhoto(ctx, bytesOf(request), owner);
      return reply.status(201).send({ url });
    },
  );
}
