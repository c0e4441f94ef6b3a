import { deletionSchema } from '@rumfa/contract';
import type { Feature } from '../../feature';
import { sellerOf } from '../../http/caller';
import { clearUnusedPhotos } from '../photos';
import { advanceDeletions } from './closing';
import { cancelDeletion, getDeletion, requestDeletion } from './requests';
import { findShownPhotos } from './shownPhotos';

export const removalFeature: Feature = {
  sellerRoutes(app, ctx) {
    const path = '/api/account/deletion';
    const schema = { response: { 200: deletionSchema } };
    app.get(path, { schema }, request =>
      getDeletion(ctx, sellerOf(request).storeId),
    );
    app.post(path, { schema }, request =>
      requestDeletion(ctx, sellerOf(request)),
    );
    app.delete(path, { schema }, request =>
      cancelDeletion(ctx, sellerOf(request)),
    );
  },
  sweeps: [
    { name: 'account deletions', everySeconds: 60, run: advanceDeletions },
    {
      name: 'unused photos',
      everySeconds: 60,
      run: ctx => clearUnusedPhotos(ctx, findShownPhotos),
    },
  ],
};
