import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Photos } from '../../apps/mobile/src/services/photos';

const openCache = (): Promise<Cache> => caches.open('photos');
const readBlob = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

/** Picks from the file dialog for both sources, and stores photos in the Cache API. */
export const browserPhotos: Photos = {
  async pickPhoto() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    return asset ? { status: 'picked', uri: asset.uri } : { status: 'cancelled' };
  },
  createUploadFile: readBlob,
  readPhoto: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  storePhoto: async (photoId, bytes) => (await openCache()).put(`/${photoId}`, new Response(bytes)),
  async findPhoto(photoId) {
    const response = await (await openCache()).match(`/${photoId}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  async removePhotosExcept(photoIds) {
    const cache = await openCache();
    for (const request of await cache.keys()) {
      if (!photoIds.some((photoId) => request.url.endsWith(photoId))) await cache.delete(request);
    }
  },
};
