import { type DecodedNotam, decodeNotams, type DecodeNotamOptions } from '../src/notam';

interface IcaoItems {
  header?: string;
  q?: string;
  a?: string;
  b?: string;
  c?: string;
  d?: string;
  e?: string;
}

/** Returns a notice in the ICAO layout. By default it is valid at Frankfurt throughout May 2027. */
export function createIcaoNotam({
  header = 'B2001/27 NOTAMN',
  q = 'EDGG/QMXLC/IV/M/A/000/999/5002N00834E005',
  a = 'EDDF',
  b = '2705010000',
  c = '2705312359',
  d,
  e = 'TWY L CLSD',
}: IcaoItems = {}): string {
  return [header, `Q) ${q}`, `A) ${a} B) ${b}${c && ` C) ${c}`}`, d && `D) ${d}`, `E) ${e}`]
    .filter(Boolean)
    .join('\n');
}

/** Decodes `text`, which must contain exactly one notice. */
export function decodeSingleNotam(text: string, options?: DecodeNotamOptions): DecodedNotam {
  const [notam, ...others] = decodeNotams(text, options);
  if (!notam || others.length > 0)
    throw new Error(`Expected 1 notice, found ${others.length + Number(!!notam)}`);
  return notam;
}

export function decodeIcaoNotam(items?: IcaoItems): DecodedNotam {
  return decodeSingleNotam(createIcaoNotam(items));
}

/** Parses "2027-05-01T06:00" as UTC. */
export function parseUtc(time: string): Date {
  return new Date(`${time}Z`);
}
