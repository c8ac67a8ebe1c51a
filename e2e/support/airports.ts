import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { callApi, createPilot, type Pilot } from './api';
import { API_URL } from './environment';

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

/** Replaces the server's sample reports for one airport, in single and in batch responses. */
export async function replaceReports(
  page: Page,
  icao: string,
  reports: Record<string, string | null>,
): Promise<void> {
  await page.route(new RegExp(`^${API_URL}/airports/(${icao}/)?weather`), async (route) => {
    const response = await route.fetch();
    const json = (await response.json()) as { icao?: string; items?: { icao: string }[] };
    for (const item of json.items ?? [json]) if (item.icao === icao) Object.assign(item, reports);
    await route.fulfill({ response, json });
  });
}
