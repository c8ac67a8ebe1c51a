import {
  type Airport,
  applyReportedWind,
  type CrosswindInput,
  formatDirectionInput,
  formatUtcTime,
  formatVariation,
  formatWind,
  getUtcCalendarDate,
  isMetarOutdated,
  listRunways,
  MINUTE_MS,
  type NightTimeInput,
  type NightTimeSolution,
  solveNightTime,
} from '@downroute/aviation';
import { useMemo, useState } from 'react';

import { useNow } from '../session/hooks';
import { useAirportWeather } from './weather';

export interface CrosswindShortcuts {
  /** Each is the calculator's input with one runway, or the latest wind, filled in. */
  shortcuts: { label: string; input: CrosswindInput }[];
  caption: string;
}

export interface NightTimeForm {
  solution?: NightTimeSolution;
  bindField: (name: keyof NightTimeInput) => {
    value: string;
    onChange: (value: string) => void;
    hint?: string;
    error?: string;
  };
}

/** Offers an airport's runways and its METAR wind unless outdated, converted to the input's reference. */
export function useCrosswindShortcuts(airport: Airport, input: CrosswindInput): CrosswindShortcuts {
  const weather = useAirportWeather(airport.icao).data;
  const now = useNow(MINUTE_MS);
  const metar = weather && !isMetarOutdated(weather, now) ? weather.metar : undefined;
  const variationDeg = airport.magneticVariationDeg;
  const shortcuts = listRunways(airport.icao)
    .flatMap(({ ends }) => ends)
    .map(({ ident, headingTrue }) => ({
      label: ident,
      input: { ...input, runway: formatDirectionInput(headingTrue, input.reference, variationDeg) },
    }));
  if (metar?.wind) {
    shortcuts.push({
      label: `METAR ${formatUtcTime(metar.observedAt)}: ${formatWind(metar.wind)}`,
      input: applyReportedWind(input, metar.wind, variationDeg),
    });
  }
  const caption =
    input.reference === 'magnetic'
      ? `Converted to magnetic with variation ${formatVariation(variationDeg)}.`
      : 'Runway headings and the METAR wind are true.';
  return { shortcuts, caption };
}

function getOnBlockNote({ offBlock, onBlock }: NightTimeInput): { hint?: string; error?: string } {
  if (offBlock.length < 5 || onBlock.length < 5) return {};
  if (onBlock === offBlock) return { error: 'Must differ from off blocks.' };
  return onBlock < offBlock ? { hint: 'Next day' } : {};
}

export function useNightTimeForm(): NightTimeForm {
  const [input, setInput] = useState<NightTimeInput>(() => ({
    departure: '',
    arrival: '',
    date: getUtcCalendarDate(new Date()),
    offBlock: '',
    onBlock: '',
  }));
  return {
    solution: useMemo(() => solveNightTime(input), [input]),
    bindField: (name) => ({
      value: input[name],
      onChange: (value) => setInput((previous) => ({ ...previous, [name]: value })),
      ...(name === 'onBlock' && getOnBlockNote(input)),
    }),
  };
}
