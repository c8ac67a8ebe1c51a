import {
  calculateRests,
  type Duty,
  type FdpTable,
  formatCalendarDate,
  formatDutyName,
  getAirportTimeZone,
  getDefaultFdpTableId,
  getFdpTable,
  getLocalTime,
  type Rest,
  sortDuties,
} from '@downroute/aviation';
import { useMemo, useState } from 'react';

import { useClient } from '../ClientProvider';
import { useRecords } from '../records/hooks';
import { useSession } from '../session/hooks';
import { useSettings } from '../session/settings';
import { convertDutyToRecord, convertRecordToDuty, type DutyRecord, type StoredDuty } from './dutyRecords';

export interface HomeBase {
  /** ICAO code; empty before onboarding. */
  homeBase: string;
  homeTimeZone: string;
}

export interface DutyActions {
  /** `version` is null for a new duty, and otherwise the version that the editor opened. */
  saveDuty: (duty: Duty, version: number | null) => Promise<void>;
  /** Resolves with the function that undoes the deletion. */
  deleteDuty: (duty: StoredDuty) => Promise<() => Promise<void>>;
}

const sortedDutiesByRecords = new WeakMap<readonly DutyRecord[], StoredDuty[]>();

/** Returns the pilot's duties in chronological order, with pending writes applied. */
export function useDuties(): readonly StoredDuty[] {
  const records = useRecords('duty');
  const duties = sortedDutiesByRecords.get(records) ?? sortDuties(records.map(convertRecordToDuty));
  sortedDutiesByRecords.set(records, duties);
  return duties;
}

export function useHomeBase(): HomeBase {
  const homeBase = useSession().user?.homeBase ?? '';
  return { homeBase, homeTimeZone: getAirportTimeZone(homeBase) };
}

/** Returns the rest before each working duty, by duty id. */
export function useRests(): ReadonlyMap<string, Rest> {
  const duties = useDuties();
  const { homeBase } = useHomeBase();
  return useMemo(() => calculateRests(duties, homeBase), [duties, homeBase]);
}

/** Returns the table that the pilot chose, or else the default for the home base. */
export function useFdpTable(): FdpTable {
  const { fdpTable, customFdpTable } = useSettings().settings;
  const { homeBase } = useHomeBase();
  return useMemo(
    () => getFdpTable(fdpTable ?? getDefaultFdpTableId(homeBase), customFdpTable?.bands),
    [fdpTable, customFdpTable, homeBase],
  );
}

export function useDutyActions(): DutyActions {
  const { saveRecord, deleteRecord } = useClient();
  const { homeTimeZone } = useHomeBase();
  const formatLabel = (duty: Duty): string =>
    `${formatDutyName(duty)} on ${formatCalendarDate(getLocalTime(duty.reportAt, homeTimeZone).date)}`;
  return {
    saveDuty: (duty, version) => saveRecord('duty', convertDutyToRecord(duty, version), formatLabel(duty)),
    deleteDuty: (duty) => deleteRecord('duty', convertDutyToRecord(duty, duty.version), formatLabel(duty)),
  };
}

/** Returns a duty as it was when first found, so that its editor stays open if another device deletes it. */
export function useOpenedDuty(id: string | undefined): StoredDuty | undefined {
  const storedDuty = useDuties().find((duty) => duty.id === id);
  const [openedDuty, setOpenedDuty] = useState(storedDuty);
  if (storedDuty && storedDuty.id !== openedDuty?.id) setOpenedDuty(storedDuty);
  return openedDuty?.id === id ? openedDuty : undefined;
}
