import type { Photos } from '../../apps/mobile/src/services/photos';

export const browserPhotos: Photos = {};
