import { execFileSync } from 'node:child_process';

export const API_PORT = process.env.API_PORT ?? '8010';
export const EXPO_PORT = process.env.EXPO_PORT ?? '8091';
export const WEB_PORT = process.env.WEB_PORT ?? String(Number(EXPO_PORT) + 100);
export const WEB_URL = `http://localhost:${WEB_PORT}`;
export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${EXPO_PORT}`;

/** Returns the address of the tests' own database on the PostgreSQL server of `DATABASE_URL`. */
export function getTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://postgres@localhost');
  url.pathname = `downroute_e2e_${API_PORT}`;
  return url.toString();
}

export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
}
