import { PHOTO_JPEG_QUALITY, PHOTO_MAX_SIDE_PIXELS, type PhotoStore } from '@downroute/client';
import { createStore, delMany, get, keys, set } from 'idb-keyval';

const JPEG_TYPE = 'image/jpeg';

const database = createStore('document-photos', 'photos');

/** Converts `file` to an upright JPEG and resolves with its object URL. Rejects if it is not an image. */
export async function createPhotoUri(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_MAX_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG has no alpha channel, and transparent pixels would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return URL.createObjectURL(await canvas.convertToBlob({ type: JPEG_TYPE, quality: PHOTO_JPEG_QUALITY }));
}

export const photoStore: PhotoStore = {
  createUploadFile: async (uri) => (await fetch(uri)).blob(),
  readPhoto: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  storePhoto: (photoId, bytes) => set(photoId, bytes, database),
  async findPhoto(photoId) {
    const bytes = await get<Uint8Array<ArrayBuffer>>(photoId, database);
    return bytes ? URL.createObjectURL(new Blob([bytes], { type: JPEG_TYPE })) : null;
  },
  async removePhotosExcept(photoIds) {
    const storedIds = await keys<string>(database);
    await delMany(
      storedIds.filter((id) => !photoIds.includes(id)),
      database,
    );
  },
};
