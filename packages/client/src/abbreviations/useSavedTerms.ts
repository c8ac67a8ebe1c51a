import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccountData } from '../session/hooks';

const STORAGE_KEY = 'glossary/savedTerms';
const QUERY_KEY = [STORAGE_KEY];
const MAX_RECENT_COUNT = 10;

interface SavedTerms {
  /** In alphabetical order. */
  starred: string[];
  /** Newest first. */
  recent: string[];
}

interface SavedTermActions {
  setStarred: (abbreviation: string, isStarred: boolean) => Promise<unknown>;
  addRecent: (abbreviation: string) => void;
  clearRecent: () => Promise<unknown>;
}

const NO_SAVED_TERMS: SavedTerms = { starred: [], recent: [] };

function removeTerm(terms: string[], abbreviation: string): string[] {
  return terms.filter((term) => term !== abbreviation);
}

/** The account's starred and recent abbreviations, which stay on this device. */
export function useSavedTerms(): SavedTerms & SavedTermActions {
  const { storage, reportStorageError } = useAccountData();
  const queryClient = useQueryClient();
  const readTerms = async (): Promise<SavedTerms> =>
    (await storage.read<SavedTerms>(STORAGE_KEY)) ?? NO_SAVED_TERMS;
  const { data = NO_SAVED_TERMS } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: readTerms,
    staleTime: Infinity,
  });
  const { mutateAsync: updateTerms } = useMutation({
    // Updates run one at a time and start from the stored value, so none overwrites another.
    scope: { id: STORAGE_KEY },
    mutationFn: async (createChange: (terms: SavedTerms) => Partial<SavedTerms>) => {
      const terms = await readTerms();
      await storage.write(STORAGE_KEY, { ...terms, ...createChange(terms) });
      await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    },
  });

  return {
    ...data,
    setStarred: (abbreviation, isStarred) =>
      updateTerms(({ starred }) => {
        const otherTerms = removeTerm(starred, abbreviation);
        return { starred: isStarred ? [...otherTerms, abbreviation].sort() : otherTerms };
      }),
    addRecent: (abbreviation) => {
      updateTerms(({ recent }) => ({
        recent: [abbreviation, ...removeTerm(recent, abbreviation)].slice(0, MAX_RECENT_COUNT),
      })).catch(reportStorageError);
    },
    clearRecent: () => updateTerms(() => ({ recent: [] })),
  };
}
