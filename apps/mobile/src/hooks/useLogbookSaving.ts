import {
  type DocumentRecord,
  useAccountData,
  useClient,
  usePreviousExperience,
  useRecords,
} from '@downroute/client';
import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../services/context';
import { createPhotoQuery } from './useDocumentPhoto';

const listPhotoIds = (documents: readonly DocumentRecord[]): string[] =>
  documents.flatMap(({ photoId }) => photoId ?? []);

/** Keeps document photos and previous experience on the device, and removes the files at sign-out. */
export function useLogbookSaving(): void {
  const client = useClient();
  const { reportStorageError } = useAccountData();
  const { photos, pdf } = useServices();
  usePreviousExperience();
  useQueries({
    queries: listPhotoIds(useRecords('document')).map((photoId) => createPhotoQuery(client, photos, photoId)),
  });

  useEffect(() => {
    // Unused files go only when the account opens, since an open editor or an undo may still need them.
    photos.removePhotosExcept(listPhotoIds(client.listRecords('document'))).catch(reportStorageError);
    return client.addSignOutListener(() => {
      pdf.removeFiles();
      return photos.removePhotosExcept([]);
    });
  }, [client, pdf, photos, reportStorageError]);
}
