import {
  findAirport,
  formatDuration,
  formatLocalClock,
  getUtcCalendarDate,
  PILOT_ROLE_LABELS,
  PILOT_ROLES,
  suggestAircraft,
  type Aircraft,
} from '@downroute/aviation';
import type { LogEntryEditor } from './useLogEntryEditor';

const EMPTY_DURATION = '-:--';

export const FULL_DAY_LABEL = 'The block time was exactly 24:00';

export const PILOT_ROLE_OPTIONS = PILOT_ROLES.map((role) => ({
  value: role,
  label: PILOT_ROLE_LABELS[role],
}));

export const FLIGHT_ENDS = [
  {
    airportField: 'dep',
    airportLabel: 'From',
    timeField: 'offTime',
    timeLabel: 'Off blocks',
    instant: 'offBlock',
  },
  {
    airportField: 'arr',
    airportLabel: 'To',
    timeField: 'onTime',
    timeLabel: 'On blocks',
    instant: 'onBlock',
  },
] as const;

/** "Scheduled · Next day · 02:15L" */
export function formatBlockTimeHint(
  { values, flight, isScheduled }: LogEntryEditor,
  end: (typeof FLIGHT_ENDS)[number],
): string {
  const time = flight?.[end.instant];
  const timeZone = findAirport(values[end.airportField])?.timeZone;
  const parts = [
    isScheduled[end.timeField] && 'Scheduled',
    time && getUtcCalendarDate(time) !== values.date && 'Next day',
    time && timeZone && `${formatLocalClock(time, timeZone)}L`,
  ];
  return parts.filter(Boolean).join(' · ');
}

export function formatEntryDurations({ values, flight }: LogEntryEditor): {
  blockTime: string;
  nightTime: string;
} {
  const calculatedNight = flight?.night && formatDuration(flight.night.nightMin);
  const nightTime = values.isNightOverridden ? values.nightTime.replace(/^0(?=\d:)/, '') : calculatedNight;
  return {
    blockTime: flight ? formatDuration(flight.blockMin) : EMPTY_DURATION,
    nightTime: nightTime || EMPTY_DURATION,
  };
}

export function describeLanding({ values, flight }: LogEntryEditor): string {
  if (values.isMyLanding && values.hasLandingCounts) return 'As counted below';
  if (!flight?.night) return 'Day or night follows the sun at arrival';
  const kind = flight.night.isNightLanding ? 'night' : 'day';
  return values.isMyLanding ? `1 ${kind} landing` : `Turn on to log a ${kind} landing`;
}

/** Returns recent values of `field`. The `changes` of a registration also set its type. */
export function listAircraftSuggestions(
  { entries, values }: LogEntryEditor,
  field: keyof Aircraft,
): { label: string; changes: Partial<Aircraft> }[] {
  const matches = suggestAircraft(entries, field, values[field]);
  // A field that holds a known value offers the alternatives to it.
  const isKnown = matches.some((aircraft) => aircraft[field] === values[field]);
  return (isKnown ? suggestAircraft(entries, field, '') : matches).map((aircraft) => ({
    label: aircraft[field],
    changes: field === 'registration' ? aircraft : { aircraftType: aircraft.aircraftType },
  }));
}
