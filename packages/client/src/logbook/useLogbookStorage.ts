import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useClient } from '../ClientProvider';
import type { DocumentRecord } from '../documents/hooks';
import { createPhotoQuery, type PhotoStore } from '../documents/photoStore';
import { useRecords } from '../records/hooks';
import { useAccountData } from '../session/hooks';
import { usePreviousExperience } from './previousExperience';

const listPhotoIds = (documents: readonly DocumentRecord[]): string[] =>
  documents.flatMap(({ photoId }) => photoId ?? []);

/** Keeps document photos and previous experience on the device, and removes the photos at sign-out. */
export function useLogbookStorage(photoStore: PhotoStore): void {
  const client = useClient();
  const { reportStorageError } = useAccountData();
  usePreviousExperience();
  useQueries({
    queries: listPhotoIds(useRecords('document')).map((photoId) =>
      createPhotoQuery(client, photoStore, photoId),
    ),
  });

  useEffect(() => {
    // Unused files go only when the account opens, since an open editor or an undo may still need them.
    photoStore.removePhotosExcept(listPhotoIds(client.listRecords('document'))).catch(reportStorageError);
    return client.addSignOutListener(() => photoStore.removePhotosExcept([]));
  }, [client, photoStore, reportStorageError]);
}
