import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  calculateNightMinutes,
  type Conditions,
  decodeMetar,
  decodeTaf,
  findAirport,
  METERS_PER_STATUTE_MILE,
  resolvePeriods,
} from '@downroute/aviation';

import { NIGHT_CASES } from '../../packages/aviation/tests/nightCases';
import type { Measurement } from '../measurement';

interface ExpectedConditions {
  windDirDeg?: number | 'VRB';
  windSpeedKt?: number;
  windGustKt?: number;
  visibilitySm?: number;
  visibilityOrMore?: boolean;
}

type ExpectedMetar = ExpectedConditions & { observedAt: string; flightCategory?: string };
type ExpectedPeriod = ExpectedConditions & { change: string; from: string };
type ExpectedTaf = { issuedAt: string; validFrom: string; validTo: string; periods: ExpectedPeriod[] };

/** Undefined when the reference has no value to compare. */
type Agreement = boolean | undefined;

const MIN_AGREEMENT_PERCENT = 99.5;
const WIND_TOLERANCE_KT = 1;
const VISIBILITY_TOLERANCE_SM = 0.06;

function readLines(filePath: string): string[] {
  return readFileSync(filePath, 'utf8').trim().split('\n');
}

function readLabelledReports<Expected>(filePath: string): { text: string; expected: Expected }[] {
  return readLines(filePath).flatMap((line) => {
    const { text, expected } = JSON.parse(line) as { text: string; expected?: Expected };
    return expected ? { text, expected } : [];
  });
}

function compareWind(conditions: Conditions | null | undefined, expected: ExpectedConditions): Agreement {
  if (expected.windSpeedKt === undefined) return undefined;
  const wind = conditions?.wind;
  if (!wind) return false;
  // Older reference files encode VRB as direction 0.
  const isVariable = wind.directionDeg === 'VRB' && !expected.windDirDeg;
  return (
    (isVariable || wind.directionDeg === expected.windDirDeg) &&
    Math.abs(wind.speedKt - expected.windSpeedKt) <= WIND_TOLERANCE_KT &&
    Math.abs((wind.gustKt ?? 0) - (expected.windGustKt ?? 0)) <= WIND_TOLERANCE_KT
  );
}

function compareVisibility(
  conditions: Conditions | null | undefined,
  expected: ExpectedConditions,
): Agreement {
  if (expected.visibilitySm === undefined) return undefined;
  const differenceSm =
    (conditions?.visibility?.meters ?? NaN) / METERS_PER_STATUTE_MILE - expected.visibilitySm;
  return (expected.visibilityOrMore ? -differenceSm : Math.abs(differenceSm)) <= VISIBILITY_TOLERANCE_SM;
}

function measureAgreement(name: string, agreements: Agreement[], minimum?: number): Measurement {
  const caseCount = agreements.filter((agreement) => agreement !== undefined).length;
  const value = (100 * agreements.filter(Boolean).length) / caseCount;
  return { name: `${name} (${caseCount} cases)`, value, unit: '%', minimum };
}

function evaluateMetars(filePath: string): Measurement[] {
  const cases = readLabelledReports<ExpectedMetar>(filePath).map(({ text, expected }) => ({
    expected,
    metar: decodeMetar(text, new Date(expected.observedAt)),
  }));
  const compareCategories = (field: 'flightCategory' | 'confirmedCategory'): Agreement[] =>
    cases.map(({ metar, expected }) =>
      expected.flightCategory ? metar?.[field] === expected.flightCategory : undefined,
    );
  return [
    measureAgreement(
      'METAR wind',
      cases.map(({ metar, expected }) => compareWind(metar, expected)),
      MIN_AGREEMENT_PERCENT,
    ),
    measureAgreement('METAR flight category', compareCategories('flightCategory'), MIN_AGREEMENT_PERCENT),
    measureAgreement('METAR category as displayed', compareCategories('confirmedCategory')),
    measureAgreement(
      'METAR visibility',
      cases.map(({ metar, expected }) => compareVisibility(metar, expected)),
    ),
  ];
}

function evaluateTafs(filePath: string): Measurement[] {
  const validityAgreements: Agreement[] = [];
  const windAgreements: Agreement[] = [];
  const visibilityAgreements: Agreement[] = [];
  for (const { text, expected } of readLabelledReports<ExpectedTaf>(filePath)) {
    const taf = decodeTaf(text, new Date(expected.issuedAt));
    validityAgreements.push(
      taf?.validFrom.getTime() === Date.parse(expected.validFrom) &&
        taf.validTo.getTime() === Date.parse(expected.validTo),
    );
    const unmatchedPeriods = taf ? resolvePeriods(taf) : [];
    for (const expectedPeriod of expected.periods) {
      const index = unmatchedPeriods.findIndex(
        ({ period }) =>
          period.change.replace('INTER', 'TEMPO') === expectedPeriod.change.replace('INTER', 'TEMPO') &&
          period.from.getTime() === Date.parse(expectedPeriod.from),
      );
      const conditions = index < 0 ? undefined : unmatchedPeriods.splice(index, 1)[0]?.conditions;
      windAgreements.push(compareWind(conditions, expectedPeriod));
      visibilityAgreements.push(compareVisibility(conditions, expectedPeriod));
    }
  }
  return [
    measureAgreement('TAF validity', validityAgreements),
    measureAgreement('TAF period wind', windAgreements),
    measureAgreement('TAF period visibility', visibilityAgreements),
  ];
}

function evaluateMilitaryFlags(filePath: string): Measurement {
  const agreements = readLines(filePath)
    .slice(1)
    .map((line) => {
      const [icao = '', isMilitary] = line.split('\t');
      return String(findAirport(icao)?.isMilitary) === isMilitary;
    });
  return measureAgreement('Military flag, model-labelled', agreements);
}

export function evaluateWeather(dataDirectory: string): Measurement[] {
  const nightErrors = NIGHT_CASES.map(({ flight, expectedMinutes }) =>
    Math.abs(calculateNightMinutes(flight) - expectedMinutes),
  );
  return [
    ...evaluateMetars(path.join(dataDirectory, 'weather/metars.jsonl')),
    ...evaluateTafs(path.join(dataDirectory, 'weather/tafs.jsonl')),
    evaluateMilitaryFlags(path.join(dataDirectory, 'airports/military-cases.tsv')),
    {
      name: `Night time, largest error (${nightErrors.length} cases)`,
      value: Math.max(...nightErrors),
      unit: 'min',
      maximum: 1,
    },
  ];
}
