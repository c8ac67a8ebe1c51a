import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccountData } from '../session/hooks';

export interface RecentPaste {
  text: string;
  /** The locations of its notices, or the summary of the first one. */
  title: string;
  notamCount: number;
  /** An ISO 8601 time. */
  pastedAt: string;
}

interface RecentPastes {
  recentPastes: RecentPaste[];
  addRecentPaste: (paste: RecentPaste) => Promise<void>;
  clearRecentPastes: () => Promise<void>;
}

const STORAGE_KEY = 'notam/recent-pastes';
const QUERY_KEY = [STORAGE_KEY];
const MAX_PASTE_COUNT = 5;
/** A longer paste is not kept, so that the list stays quick to read and write. */
const MAX_PASTE_LENGTH = 300_000;

/** The account's latest pastes on this device, newest first. */
export function useRecentPastes(): RecentPastes {
  const { storage, reportStorageError } = useAccountData();
  const queryClient = useQueryClient();
  const query = {
    queryKey: QUERY_KEY,
    queryFn: async () => (await storage.read<RecentPaste[]>(STORAGE_KEY)) ?? [],
    networkMode: 'always' as const,
    staleTime: Infinity,
  };
  const { data: recentPastes = [] } = useQuery(query);

  async function updatePastes(update: (pastes: RecentPaste[]) => RecentPaste[]): Promise<void> {
    try {
      const pastes = update(await queryClient.ensureQueryData(query));
      queryClient.setQueryData(QUERY_KEY, pastes);
      await storage.write(STORAGE_KEY, pastes);
    } catch (error) {
      reportStorageError(error);
    }
  }

  return {
    recentPastes,
    async addRecentPaste(paste) {
      if (paste.text.length > MAX_PASTE_LENGTH) return;
      await updatePastes((pastes) =>
        [paste, ...pastes.filter(({ text }) => text !== paste.text)].slice(0, MAX_PASTE_COUNT),
      );
    },
    clearRecentPastes: () => updatePastes(() => []),
  };
}
