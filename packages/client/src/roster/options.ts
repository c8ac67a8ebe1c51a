import { DUTY_TYPE_LABELS, DUTY_TYPES, type FdpTableId, formatDuration } from '@downroute/aviation';

export const DUTY_TYPE_OPTIONS = DUTY_TYPES.map((type) => ({ value: type, label: DUTY_TYPE_LABELS[type] }));

export const TIME_MODE_OPTIONS = [
  { value: 'utc', label: 'UTC' },
  { value: 'local', label: 'Local' },
] as const;

export const REPORT_LEAD_OPTIONS = [30, 45, 60, 90, 120, 150, 180, 240].map((minutes) => ({
  value: minutes,
  label: formatDuration(minutes),
}));

export const FDP_TABLE_OPTIONS = [
  { value: 'easa', label: 'EASA' },
  { value: 'faa', label: 'FAA' },
  { value: 'custom', label: 'Own' },
] as const;

export const FDP_TABLE_HINTS: Record<FdpTableId, string> = {
  easa: 'ORO.FTL.205 table 2',
  faa: '14 CFR 117 table B',
  custom: 'The limits that you entered in Settings',
};
