import { useState } from 'react';
import { useClient } from '../ClientProvider';
import { combineEntries, type ConflictOption, type EntryConflict } from './entryConflict';

export interface ConflictReview {
  title: string;
  message: string;
  /** One device deleted the entry, so the pilot either keeps or deletes it. */
  isDeletion: boolean;
  keepEntry: () => Promise<void>;
  deleteEntry: () => Promise<void>;
  /** The chosen option of each difference, by its label. */
  choices: Record<string, ConflictOption>;
  chooseOption: (label: string, option: ConflictOption) => void;
  hasAllChoices: boolean;
  saveChoices: () => Promise<void>;
}

function describeConflict({ mine, theirs, differences }: EntryConflict): { title: string; message: string } {
  if (!mine || !theirs) {
    return {
      title: mine ? 'Edited here, deleted on another device' : 'Deleted here, edited on another device',
      message: 'Choose whether this flight stays in your logbook.',
    };
  }
  return {
    title:
      mine.id === theirs.id
        ? 'You changed this entry on two devices'
        : 'You logged this flight on two devices',
    message:
      differences.length > 0 ? 'Choose what to keep wherever the two differ.' : 'Both versions are the same.',
  };
}

export function useConflictReview(conflict: EntryConflict): ConflictReview {
  const client = useClient();
  const [choices, setChoices] = useState<ConflictReview['choices']>({});
  const { writeId, mine, theirs, differences } = conflict;
  return {
    ...describeConflict(conflict),
    isDeletion: !mine || !theirs,
    keepEntry: () => (mine ? client.keepMine(writeId) : client.keepTheirs(writeId)),
    deleteEntry: () => (mine ? client.keepTheirs(writeId) : client.keepMine(writeId)),
    choices,
    chooseOption: (label, option) => setChoices({ ...choices, [label]: option }),
    hasAllChoices: differences.every(({ label }) => label in choices),
    saveChoices: () => combineEntries(client, conflict, Object.values(choices)),
  };
}
