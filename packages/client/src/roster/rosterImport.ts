import {
  type DutyType,
  MAX_ROSTER_FILE_BYTES,
  type ParsedRoster,
  parseRoster,
  planImport,
} from '@downroute/aviation';
import { useMemo, useState } from 'react';

import { createRequest } from '../api/api';
import { useClient } from '../ClientProvider';
import { useBlockingTask } from '../forms/useBlockingTask';
import { useRecordWrites } from '../records/hooks';
import { useSession } from '../session/hooks';
import { convertDutyToRecord } from './dutyRecords';
import { formatCount } from './dutyText';
import { useDuties, useHomeBase } from './hooks';
import { createImportPreview, type ImportPreview } from './importPreview';

export interface RosterFile {
  name: string;
  byteCount: number;
  readText: () => Promise<string>;
}

export interface RosterImport {
  /** Why the last file could not be used. */
  fileError: { title: string; message: string } | undefined;
  /** Undefined until the pilot has chosen the zone of a file with floating times. */
  floatingTimeZone: string | undefined;
  preview: ImportPreview | undefined;
  /** `openFile` or `setFloatingTimeZone` is parsing the file, which can take seconds. */
  isReading: boolean;
  isSaving: boolean;
  /** The pilot has ticked, unticked or retyped a row of the preview. */
  hasChanges: boolean;
  openFile: (file: RosterFile) => Promise<void>;
  setFloatingTimeZone: (timeZone: string) => Promise<void>;
  toggleRow: (key: string) => void;
  setType: (key: string, type: DutyType) => void;
  /** Queues the selected changes as one atomic write. */
  confirmImport: () => Promise<void>;
}

interface OpenFile {
  name: string;
  text: string;
  roster: ParsedRoster;
  floatingTimeZone?: string;
}

/** The server's limit for one import. */
const MAX_IMPORTED_DUTY_COUNT = 10_000;

const FILE_ERRORS = {
  tooLarge: { title: 'This file is larger than 5 MB', message: 'Export a shorter period and try again.' },
  tooManyDuties: {
    title: 'This file has more than 10,000 duties',
    message: 'Export a shorter period and try again.',
  },
  noDuties: {
    title: 'No duties found in this file',
    message: 'Choose the calendar file (.ics) that your crew system exports.',
  },
};

export function useRosterImport(): RosterImport {
  const { enqueueWrite } = useClient();
  const duties = useDuties();
  const pendingWrites = useRecordWrites('duty');
  const { homeTimeZone } = useHomeBase();
  const pilotId = useSession().user?.id ?? '';
  const [file, setFile] = useState<OpenFile>();
  const [fileError, setFileError] = useState<RosterImport['fileError']>();
  const [toggledKeys, setToggledKeys] = useState<Record<string, boolean>>({});
  const [typesByKey, setTypesByKey] = useState<Record<string, DutyType>>({});
  const reading = useBlockingTask();
  const saving = useBlockingTask();
  const plan = useMemo(() => file && planImport(file.roster, duties, pilotId), [file, duties, pilotId]);

  const preview = useMemo(
    () => file && plan && createImportPreview(file, plan, { toggledKeys, typesByKey }),
    [file, plan, toggledKeys, typesByKey],
  );

  function showFile(nextFile: OpenFile | undefined, error?: RosterImport['fileError']): void {
    setFile(nextFile);
    setFileError(error);
    setToggledKeys({});
    setTypesByKey({});
  }

  async function readFile({ name, byteCount, readText }: RosterFile): Promise<void> {
    if (byteCount > MAX_ROSTER_FILE_BYTES) return showFile(undefined, FILE_ERRORS.tooLarge);
    const text = await readText().catch(() => '');
    const roster = parseRoster(text, { floatingTimeZone: 'UTC', homeTimeZone });
    if (roster.duties.length > MAX_IMPORTED_DUTY_COUNT) return showFile(undefined, FILE_ERRORS.tooManyDuties);
    // A file of skipped events only still has a preview, which gives the reasons and any removals.
    const hasEvents = roster.duties.length + roster.skippedEvents.length > 0;
    showFile(hasEvents ? { name, text, roster } : undefined, hasEvents ? undefined : FILE_ERRORS.noDuties);
  }

  function applyFloatingTimeZone(floatingTimeZone: string): void {
    if (!file) return;
    const roster = parseRoster(file.text, { floatingTimeZone, homeTimeZone });
    showFile({ ...file, floatingTimeZone, roster });
  }

  async function enqueueImport(): Promise<void> {
    if (!preview) return;
    const versionsById = new Map(duties.map(({ id, version }) => [id, version]));
    const records = preview.savedDuties.map((duty) =>
      convertDutyToRecord(duty, versionsById.get(duty.id) ?? null),
    );
    const deletedIds = preview.removedDuties.map(({ id }) => id);
    // A duty with an unsent write gets another version before the import is sent.
    const importedDuties = records.map(({ version, ...fields }) => ({
      ...fields,
      baseVersion: pendingWrites.has(fields.id) ? null : version,
    }));
    await enqueueWrite({
      type: 'roster.import',
      label: `Roster import: ${formatCount(records.length + deletedIds.length, 'duty', 'duties')}`,
      request: createRequest('post', '/duties/import', { body: { duties: importedDuties, deletedIds } }),
      changes: [
        ...records.map((record) => ({ kind: 'duty' as const, id: record.id, record })),
        ...deletedIds.map((id) => ({ kind: 'duty' as const, id, record: null })),
      ],
    });
  }

  return {
    fileError,
    floatingTimeZone: file?.floatingTimeZone,
    preview,
    isReading: reading.isRunning,
    isSaving: saving.isRunning,
    hasChanges: Object.values(toggledKeys).includes(true) || Object.keys(typesByKey).length > 0,
    openFile: (rosterFile) => reading.runTask(() => readFile(rosterFile)),
    setFloatingTimeZone: (timeZone) => reading.runTask(() => applyFloatingTimeZone(timeZone)),
    toggleRow: (key) => setToggledKeys((keys) => ({ ...keys, [key]: !keys[key] })),
    setType: (key, type) => setTypesByKey((types) => ({ ...types, [key]: type })),
    confirmImport: () => saving.runTask(enqueueImport),
  };
}
