import {
  MAX_PHOTO_BYTES,
  disputeAnswerSchema,
  problemReportSchema,
  uploadedPhotoSchema,
} from '@rumfa/contract';
import type { Feature } from '../../feature';
import type { Routes } from '../../http/app';
import { bytesOf, takeRawBodies } from '../../http/bodies';
import { orderRoute, ownOrder, purchaseRoute } from '../orders';
import {
  answerDispute,
  reportProblem,
  saveBuyerEvidence,
  saveSellerEvidence,
} from './disputes';

export { reportProblem, saveBuyerEvidence } from './disputes';

const response = { 200: uploadedPhotoSchema };

export const disputesFeature: Feature = {
  async routes(app, ctx) {
    app.post(
      '/api/purchases/:buyerToken/dispute',
      { schema: { ...purchaseRoute, body: problemReportSchema } },
      ({ params, body }) => reportProblem(ctx, params.buyerToken, body),
    );
    await app.register(async (uploads: Routes) => {
      takeRawBodies(uploads, MAX_PHOTO_BYTES);
      uploads.post(
        '/api/purchases/:buyerToken/evidence',
        { schema: { ...purchaseRoute, response } },
        request =>
          saveBuyerEvidence(ctx, request.params.buyerToken, bytesOf(request)),
      );
    });
  },
  async sellerRoutes(app, ctx) {
    app.post(
      '/api/orders/:ref/answer',
      { schema: { ...orderRoute, body: disputeAnswerSchema } },
      request => answerDispute(ctx, ownOrder(request), request.body),
    );
    await app.register(async (uploads: Routes) => {
      takeRawBodies(uploads, MAX_PHOTO_BYTES);
      uploads.post(
        '/api/orders/:ref/evidence',
        { schema: { ...orderRoute, response } },
        request => saveSellerEvidence(ctx, ownOrder(request), bytesOf(request)),
      );
    });
  },
};
