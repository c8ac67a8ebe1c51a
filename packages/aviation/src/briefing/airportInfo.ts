import { type Airport, FREQUENCY_USES, type FrequencyUse, listFrequencies } from '../airports';
import { getSunTimes } from '../calculators/sun';
import {
  formatLocalClock,
  formatUtcDayMonth,
  formatUtcOffset,
  formatUtcTime,
  shiftToWallClock,
} from '../time';
import { formatThousands } from '../weather';
import type { Fact } from './facts';
import type { AirportVisit } from './visits';

export interface FrequencyGroup {
  label: string;
  frequencies: { mhz: string; description: string }[];
}

const USE_LABELS: Record<FrequencyUse, string> = {
  atis: 'ATIS and weather',
  delivery: 'Delivery',
  apron: 'Apron',
  ground: 'Ground',
  tower: 'Tower',
  departure: 'Departure',
  approach: 'Approach',
  centre: 'Centre',
  advisory: 'Advisory',
  other: 'Other',
};

export function groupFrequencies(icao: string): FrequencyGroup[] {
  const frequencies = listFrequencies(icao).sort((first, second) => first.mhz - second.mhz);
  return FREQUENCY_USES.map((use) => ({
    label: USE_LABELS[use],
    frequencies: frequencies
      .filter((frequency) => frequency.use === use)
      .map(({ mhz, description }) => ({ mhz: mhz.toFixed(3), description })),
  })).filter((group) => group.frequencies.length > 0);
}

/** "4° E", "13° W" or "0°" */
export function formatVariation(variationDeg: number): string {
  return variationDeg === 0 ? '0°' : `${Math.abs(variationDeg)}° ${variationDeg > 0 ? 'E' : 'W'}`;
}

export function listAirportFacts(
  { elevationFt, timeZone, magneticVariationDeg }: Airport,
  now: Date,
): Fact[] {
  return [
    {
      label: 'Local time',
      value: `${formatLocalClock(now, timeZone)}L`,
      note: formatUtcOffset(now, timeZone),
    },
    { label: 'Elevation', value: elevationFt === undefined ? '–' : `${formatThousands(elevationFt)} ft` },
    { label: 'Variation', value: formatVariation(magneticVariationDeg) },
  ];
}

/** Returns the sun times of the day of arrival, or of today, with a caption that says which. */
export function describeSun(
  airport: Airport,
  { arrival }: AirportVisit,
  now: Date,
): { caption: string; facts: Fact[] } {
  const time = arrival?.sta ?? now;
  const localDay = formatUtcDayMonth(shiftToWallClock(time, airport.timeZone));
  return {
    caption: `${arrival ? 'Day of arrival' : 'Today'}, ${localDay}`,
    facts: listSunFacts(airport, time),
  };
}

/** Returns civil dawn, sunrise, sunset and civil dusk of the airport's day that contains `time`. */
function listSunFacts(airport: Airport, time: Date): Fact[] {
  const { civilDawn, sunrise, sunset, civilDusk, isPolarDay } = getSunTimes(time, airport);
  const createFact = (label: string, eventTime: Date | undefined): Fact =>
    eventTime
      ? { label, value: formatUtcTime(eventTime), note: `${formatLocalClock(eventTime, airport.timeZone)}L` }
      : { label, value: '–', note: sunrise ? 'Twilight' : isPolarDay ? 'Polar day' : 'Polar night' };
  return [
    createFact('Dawn', civilDawn),
    createFact('Sunrise', sunrise),
    createFact('Sunset', sunset),
    createFact('Dusk', civilDusk),
  ];
}

/** "Frankfurt am Main, DE" */
export function formatAirportLocation({ city, country }: Airport): string {
  return city ? `${city}, ${country}` : country;
}

/** "EDDF · FRA" */
export function formatAirportCodes({ icao, iata }: Airport): string {
  return iata ? `${icao} · ${iata}` : icao;
}
