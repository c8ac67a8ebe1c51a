import { z } from 'zod';

/** The server's limit. A browser's date input turns the year 26 into 0026. */
const MIN_STORED_YEAR = 1920;
const MAX_STORED_YEAR = 2200;

function isDateInYears(text: string, minYear: number, maxYear: number): boolean {
  const year = Number(text.slice(0, 4));
  return year >= minYear && year <= maxYear && z.iso.date().safeParse(text).success;
}

/** False for an empty or half-typed date, and for a year that the server rejects. */
export function isStorableDate(text: string): boolean {
  return isDateInYears(text, MIN_STORED_YEAR, MAX_STORED_YEAR);
}

/** False for an empty or half-typed date, and for a year outside 1970 to 2099. */
export function isDutyDate(text: string): boolean {
  return isDateInYears(text, 1970, 2099);
}
