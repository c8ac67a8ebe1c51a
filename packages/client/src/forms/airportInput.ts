import { findAirport } from '@downroute/aviation';

/** Keeps the first four letters of `text`, in upper case. */
export function maskAirportCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^A-Z]/g, '')
    .slice(0, 4);
}

/** Returns the feedback for a partly typed code; `message` is undefined while more letters could match. */
export function checkAirportInput(code: string): { isKnown: boolean; message: string | undefined } {
  const airport = code.length >= 3 ? findAirport(code) : undefined;
  if (airport) return { isKnown: true, message: airport.name };
  return { isKnown: false, message: code.length === 4 ? 'No airport has this code' : undefined };
}
