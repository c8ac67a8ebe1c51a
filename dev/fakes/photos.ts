import type { Photos } from '../../apps/mobile/src/services/photos';

/** Always picks the same photo, and keeps only the ids of stored ones. */
export function createFakePhotos(): Photos {
  let storedIds: string[] = [];
  return {
    pickPhoto: () => Promise.resolve({ status: 'picked', uri: 'file:///photos/picked.jpg' }),
    createUploadFile: () => Promise.resolve(new Blob()),
    readPhoto: () => Promise.resolve(new Uint8Array()),
    storePhoto: (photoId) => Promise.resolve(void storedIds.push(photoId)),
    findPhoto: (photoId) =>
      Promise.resolve(storedIds.includes(photoId) ? `file:///photos/${photoId}.jpg` : null),
    removePhotosExcept(photoIds) {
      storedIds = storedIds.filter((photoId) => photoIds.includes(photoId));
      return Promise.resolve();
    },
  };
}
