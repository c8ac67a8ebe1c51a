import { type Client, downloadPhoto, useClient } from '@downroute/client';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../services/context';
import type { Photos } from '../services/photos';

/** The query gives the URI of the device's copy, which it downloads if necessary. */
export function createPhotoQuery(
  client: Client,
  photos: Photos,
  photoId: string,
): UseQueryOptions<string | null> {
  return {
    queryKey: ['documentPhoto', photoId],
    staleTime: Infinity,
    queryFn: async () => {
      const storedUri = await photos.findPhoto(photoId);
      if (storedUri) return storedUri;
      await photos.storePhoto(photoId, await downloadPhoto(client, photoId));
      return photos.findPhoto(photoId);
    },
  };
}

export function useDocumentPhoto(photoId: string): UseQueryResult<string | null> {
  return useQuery(createPhotoQuery(useClient(), useServices().photos, photoId));
}
