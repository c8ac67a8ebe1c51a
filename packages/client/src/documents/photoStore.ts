import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { Client } from '../client';
import { useClient } from '../ClientProvider';
import { downloadPhoto, uploadPhoto, type UploadFile } from './media';

/** Keeps document photos on the device by their media id. A `uri` is that of a picked JPEG. */
export interface PhotoStore {
  createUploadFile: (uri: string) => Promise<UploadFile>;
  readPhoto: (uri: string) => Promise<Uint8Array<ArrayBuffer>>;
  storePhoto: (photoId: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Resolves with the URI of a stored photo, or null. */
  findPhoto: (photoId: string) => Promise<string | null>;
  /** Also removes picked photos. */
  removePhotosExcept: (photoIds: string[]) => Promise<void>;
}

/** The query gives the URI of the device's copy, which it downloads if necessary. */
export function createPhotoQuery(
  client: Client,
  photoStore: PhotoStore,
  photoId: string,
): UseQueryOptions<string | null> {
  return {
    queryKey: ['documentPhoto', photoId],
    staleTime: Infinity,
    queryFn: async () => {
      const storedUri = await photoStore.findPhoto(photoId);
      if (storedUri) return storedUri;
      await photoStore.storePhoto(photoId, await downloadPhoto(client, photoId));
      return photoStore.findPhoto(photoId);
    },
  };
}

export function useDocumentPhoto(photoStore: PhotoStore, photoId: string): UseQueryResult<string | null> {
  return useQuery(createPhotoQuery(useClient(), photoStore, photoId));
}

/** Uploads the picked photo at `uri`, keeps a copy on the device and resolves with its media id. */
export async function uploadDocumentPhoto(
  client: Client,
  photoStore: PhotoStore,
  uri: string,
): Promise<string> {
  const { id } = await uploadPhoto(client, await photoStore.createUploadFile(uri), 'document');
  await photoStore.storePhoto(id, await photoStore.readPhoto(uri));
  return id;
}
