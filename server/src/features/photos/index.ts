import type { Feature } from '../../feature';
import { fileRemovalJob } from './clearing';
import { photoRoutes, uploadRoutes } from './routes';

export {
  evidenceUrl,
  feedPhotoUrl,
  photoUrl,
  previewPhotoUrl,
} from './addresses';
export { clearUnusedPhotos, type DuePhoto } from './clearing';
export { photoIdsOf, savePhoto } from './library';

export const photosFeature: Feature = {
  routes: photoRoutes,
  sellerRoutes: uploadRoutes,
  jobs: [fileRemovalJob],
};
