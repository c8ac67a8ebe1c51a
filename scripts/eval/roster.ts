import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type ParsedDuty, type ParsedRoster, parseRoster } from '@downroute/aviation';

import type { Measurement } from '../measurement';

interface ExpectedDuty {
  type: string;
  reportAt?: string;
  endAt?: string;
  startDate?: string;
  endDateExclusive?: string;
  sectors: { flightNo: string; dep: string; arr: string; std: string; sta: string; positioning?: boolean }[];
}

interface ExpectedRoster {
  floatingTimeZone?: string;
  duties: ExpectedDuty[];
  ignored: { summary: string }[];
}

/** A time that the file does not state must be marked as estimated. */
function matchesTime(actual: Date, isEstimated: boolean, expected: string | undefined): boolean {
  return expected === undefined ? isEstimated : !isEstimated && actual.getTime() === Date.parse(expected);
}

function matchesDuty(actual: ParsedDuty, expected: ExpectedDuty): boolean {
  const actualSectors = actual.sectors.map((sector) => [
    sector.flightNo,
    sector.dep,
    sector.arr,
    +sector.std,
    +sector.sta,
    sector.isPositioning,
  ]);
  const expectedSectors = expected.sectors.map((sector) => [
    sector.flightNo,
    sector.dep,
    sector.arr,
    Date.parse(sector.std),
    Date.parse(sector.sta),
    sector.positioning ?? false,
  ]);
  return (
    actual.type === expected.type &&
    actual.isAllDay === (expected.startDate !== undefined) &&
    matchesTime(actual.reportAt, actual.isReportEstimated, expected.reportAt ?? expected.startDate) &&
    matchesTime(actual.endAt, actual.isEndEstimated, expected.endAt ?? expected.endDateExclusive) &&
    actualSectors.join() === expectedSectors.join()
  );
}

function scoreRoster(
  { duties, skippedEvents }: ParsedRoster,
  expected: ExpectedRoster,
): Record<'missing' | 'extra' | 'unlisted', number> {
  return {
    missing: expected.duties.filter((duty) => !duties.some((actual) => matchesDuty(actual, duty))).length,
    extra: duties.filter((actual) => !expected.duties.some((duty) => matchesDuty(actual, duty))).length,
    unlisted: expected.ignored.filter(
      ({ summary }) => !skippedEvents.some((event) => event.summary === summary),
    ).length,
  };
}

/** Compares each .ics file in `dataDirectory`/rosters with the .expected.json file beside it. */
export function evaluateRoster(dataDirectory: string): Measurement[] {
  const directory = path.join(dataDirectory, 'rosters');
  const results = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.ics'))
    .map((fileName) => {
      const icsPath = path.join(directory, fileName);
      const expected = JSON.parse(
        readFileSync(icsPath.replace(/\.ics$/, '.expected.json'), 'utf8'),
      ) as ExpectedRoster;
      const options = { floatingTimeZone: expected.floatingTimeZone ?? 'UTC', homeTimeZone: 'UTC' };
      return {
        duties: expected.duties.length,
        ...scoreRoster(parseRoster(readFileSync(icsPath, 'utf8'), options), expected),
      };
    });
  const sumField = (field: keyof (typeof results)[number]): number =>
    results.reduce((sum, result) => sum + result[field], 0);
  return [
    { name: 'Files', value: results.length, unit: 'files', minimum: 1 },
    { name: 'Expected duties', value: sumField('duties'), unit: 'duties' },
    { name: 'Expected duties missing or different', value: sumField('missing'), unit: 'duties', maximum: 0 },
    { name: 'Duties not expected', value: sumField('extra'), unit: 'duties', maximum: 0 },
    { name: 'Ignored events not listed as skipped', value: sumField('unlisted'), unit: 'events', maximum: 0 },
  ];
}
