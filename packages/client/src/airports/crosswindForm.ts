import {
  type Airport,
  applyReportedWind,
  changeNorthReference,
  type CrosswindField,
  type CrosswindInput,
  type CrosswindSolution,
  EMPTY_CROSSWIND_INPUT,
  findAirport,
  formatDirection,
  formatDirectionInput,
  formatUtcTime,
  formatVariation,
  formatWind,
  isMetarOutdated,
  listCrosswindFields,
  listRunways,
  MINUTE_MS,
  type NorthReference,
  solveCrosswind,
} from '@downroute/aviation';
import { useState } from 'react';

import { useNow } from '../session/hooks';
import { useAirportWeather } from './weather';

export interface CrosswindForm {
  input: CrosswindInput;
  solution: CrosswindSolution;
  /** "Runway 270°" */
  runwayLabel: string;
  fieldRows: (CrosswindField & { error?: string; onChange: (text: string) => void })[][];
  airportField: { label: string; hint: string; value: string; onChange: (code: string) => void };
  /** The airport of `airportField`, once its code is complete. */
  airport?: Airport;
  setInput: (input: CrosswindInput) => void;
  setReference: (reference: NorthReference) => void;
}

export interface CrosswindShortcuts {
  /** Each is the calculator's input with one runway, or the latest wind, filled in. */
  shortcuts: { label: string; input: CrosswindInput }[];
  caption: string;
}

export function useCrosswindForm(): CrosswindForm {
  const [input, setInput] = useState(EMPTY_CROSSWIND_INPUT);
  const [airportCode, setAirportCode] = useState('');
  const airport = findAirport(airportCode);
  const solution = solveCrosswind(input);
  const { headingDeg, errors } = solution;
  return {
    input,
    solution,
    runwayLabel: headingDeg === undefined ? 'Runway' : `Runway ${formatDirection(headingDeg)}`,
    fieldRows: listCrosswindFields(input).map((fields) =>
      fields.map((field) => ({
        ...field,
        error: errors[field.name],
        onChange: (text) => setInput({ ...input, [field.name]: text.replace(/\D/g, '') }),
      })),
    ),
    airportField: {
      label: 'Fill from an airport',
      hint: 'Offers its runways and its latest wind',
      value: airportCode,
      onChange: setAirportCode,
    },
    airport,
    setInput,
    setReference: (reference) =>
      setInput(changeNorthReference(input, reference, airport?.magneticVariationDeg)),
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
