import type {Feature} from '../feature';
import {removePhotoFiles, removeUnattachedPhotos} from './removal';
import {routes} from './routes';

export const photos: Feature = {
  routes,
  jobs: [removePhotoFiles],
  sweeps: [removeUnattachedPhotos],
};
