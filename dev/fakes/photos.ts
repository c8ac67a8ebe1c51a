import type { Photos } from '../../apps/mobile/src/services/photos';

export function createFakePhotos(): Photos {
  return {};
}
