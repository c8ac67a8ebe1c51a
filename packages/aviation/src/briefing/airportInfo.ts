import { type Airport, FREQUENCY_USES, type FrequencyUse, listFrequencies } from '../airports';
import { getSunTimes } from '../calculators/sun';
import { formatLocalClock, formatUtcOffset, formatUtcTime } from '../time';
import { formatThousands } from '../weather';

export interface AirportFact {
  label: string;
  value: string;
  note?: string;
}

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
): AirportFact[] {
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

/** Returns civil dawn, sunrise, sunset and civil dusk of the airport's day that contains `time`. */
export function listSunFacts(airport: Airport, time: Date): AirportFact[] {
  const { civilDawn, sunrise, sunset, civilDusk, isPolarDay } = getSunTimes(time, airport);
  const createFact = (label: string, eventTime: Date | undefined): AirportFact =>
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
