import { useClient, useLogbookStorage } from '@downroute/client';
import { useEffect } from 'react';

import { useServices } from '../services/context';

/** Keeps document photos on the device, and removes them and exported PDFs at sign-out. */
export function useLogbookSaving(): void {
  const client = useClient();
  const { photos, pdf } = useServices();
  useLogbookStorage(photos);
  useEffect(() => client.addSignOutListener(() => pdf.removeFiles()), [client, pdf]);
}
