import type { Photos } from '../photos';

export const devicePhotos: Photos = {};
