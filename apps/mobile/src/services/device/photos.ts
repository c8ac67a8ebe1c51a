import { PHOTO_JPEG_QUALITY, PHOTO_MAX_SIDE_PIXELS } from '@downroute/client';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { Photos } from '../photos';

function openPhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

const getFileName = (photoId: string): string => `${photoId}.jpg`;

/** Converts any format, HEIC included, and moves the result out of the cache, which the system can purge. */
async function saveAsJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_MAX_SIDE_PIXELS)
    context.resize(width > height ? { width: PHOTO_MAX_SIDE_PIXELS } : { height: PHOTO_MAX_SIDE_PIXELS });
  const image = await context.renderAsync();
  const convertedFile = new File(
    (await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY })).uri,
  );
  const savedFile = new File(openPhotoDirectory(), convertedFile.name);
  await convertedFile.move(savedFile);
  // The picker's own copy would otherwise remain in the cache after sign-out.
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  return savedFile.uri;
}

export const devicePhotos: Photos = {
  async pickPhoto(source) {
    // The system's library picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    return asset ? { status: 'picked', uri: await saveAsJpeg(asset) } : { status: 'cancelled' };
  },

  createUploadFile: (uri) => Promise.resolve({ uri, name: 'photo.jpg', type: 'image/jpeg' }),

  readPhoto: (uri) => new File(uri).bytes(),

  async storePhoto(photoId, bytes) {
    // A write that fails on a full device must not leave half a photo under its final name.
    const directory = openPhotoDirectory();
    const partialFile = new File(directory, `${photoId}.partial`);
    partialFile.write(bytes);
    await partialFile.move(new File(directory, getFileName(photoId)), { overwrite: true });
  },

  findPhoto(photoId) {
    const file = new File(openPhotoDirectory(), getFileName(photoId));
    return Promise.resolve(file.exists ? file.uri : null);
  },

  removePhotosExcept(photoIds) {
    const retainedNames = photoIds.map(getFileName);
    for (const file of openPhotoDirectory().list()) if (!retainedNames.includes(file.name)) file.delete();
    return Promise.resolve();
  },
};
