import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { test } from '@playwright/test';

import { callApi, createPilot, type Pilot } from './api';
import { getTestDatabaseUrl } from './environment';

export async function createPilotWithFavorites(icaos: string[]): Promise<Pilot> {
  const pilot = await createPilot();
  for (const icao of icaos) await callApi('PUT', `/me/favorites/${icao}`, undefined, pilot);
  return pilot;
}

/** Gives `pilot` a duty with one 90-minute sector from EGLL to `icao`. */
export async function createArrivalDuty(pilot: Pilot, icao: string, sta: Date): Promise<void> {
  const formatTime = (offsetMinutes: number): string =>
    new Date(sta.getTime() + offsetMinutes * 60_000).toISOString();
  const sector = {
    id: randomUUID(),
    flightNo: 'DR204',
    dep: 'EGLL',
    arr: icao,
    std: formatTime(-90),
    sta: formatTime(0),
    isPositioning: false,
  };
  const duty = {
    type: 'flight',
    source: 'manual',
    reportAt: formatTime(-150),
    endAt: formatTime(30),
    sectors: [sector],
    baseVersion: null,
  };
  await callApi('PUT', `/duties/${randomUUID()}`, duty, pilot);
}

/**
 * Stores `report` with the operator's command. `referenceTime` is UTC without a zone, and supplies the
 * report's month. Use an airport that has no sample data and that no other test opens.
 */
export async function loadReport(
  kind: 'metar' | 'taf',
  report: string,
  referenceTime: string,
): Promise<void> {
  const filePath = test.info().outputPath(`${kind}.txt`);
  await writeFile(filePath, report);
  await promisify(execFile)(
    'poetry',
    ['-C', 'server', 'run', 'downroute', 'load-feed', kind, filePath, '--reference-time', referenceTime],
    { cwd: path.join(__dirname, '../..'), env: { ...process.env, DATABASE_URL: getTestDatabaseUrl() } },
  );
}
