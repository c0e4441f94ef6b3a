import type { Feature } from '../../feature';
import { photoRoutes, uploadRoutes } from './routes';

export {
  evidenceUrl,
  feedPhotoUrl,
  photoUrl,
  previewPhotoUrl,
} from './addresses';
export {
  PHOTO_GRACE_MS,
  photoIdsOf,
  removePhotos,
  savePhoto,
  type PhotoOwner,
} from './library';

export const photosFeature: Feature = {
  routes: photoRoutes,
  sellerRoutes: uploadRoutes,
};
