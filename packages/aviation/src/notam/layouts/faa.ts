import { parseValidity } from '../validity';
import type { LayoutFields } from './types';

const HEADER = /^!([A-Z0-9]{3,4})\s+(\d\d?\/\d{3,5})(?:\s+\([A-Z]\d{4}\/\d\d\))?\s+([A-Z0-9]{3,4})\b/;
const VALIDITY = /(?:^|[^\d])(\d{10}|WIE)\s{0,3}-\s{0,3}(\d{10}(?: ?EST)?|PERM|UFN)\.?$/;
const MAX_VALIDITY_LENGTH = 40;
const REPORT_TIME = String.raw`\d\d [A-Z]{3} \d\d:\d\d \d{4}`;
const REPORT_NUMBER = /^([A-Z]{1,2}\d{1,5}\/\d\d|\d\d?\/\d{3,4})\s+-\s/;

/** Matches "02 MAR 06:00 2026 UNTIL 31 MAR 22:00 2026", which ends a notice in the FAA report layout. */
const REPORT_VALIDITY = new RegExp(
  String.raw`(${REPORT_TIME}|WIE) UNTIL (${REPORT_TIME}(?: ESTIMATED)?|UFN|PERM)\.?(?= CREATED:|$)`,
);

export function hasReportValidity(line: string): boolean {
  return line.includes('UNTIL') && REPORT_VALIDITY.test(line);
}

/** Parses a domestic or FDC notice: "!JFK 01/123 JFK <body> 2603020600-2603312200". */
export function parseFaaLayout(notice: string): LayoutFields {
  const header = HEADER.exec(notice);
  const body = notice.slice(header?.[0].length).trim();
  const id = header?.[1] === 'FDC' ? `FDC ${header[2]}` : header?.[2];
  const locations = header?.[3] ? [header[3]] : [];
  const validityMatch = VALIDITY.exec(body.slice(-MAX_VALIDITY_LENGTH));
  if (!validityMatch)
    return { id, locations, text: body, warnings: ['The validity is missing: the notice may be cut off.'] };
  const [matchedText, startText = '', endText = ''] = validityMatch;
  const text = body.slice(0, matchedText.indexOf(startText) - matchedText.length).trim();
  const { validity, warnings } = parseValidity(startText, endText);
  return { id, locations, validity, warnings, text };
}

/** Parses a body followed by "<time> UNTIL <time>". Returns undefined for other text. */
export function parseFaaReportLayout(notice: string): LayoutFields | undefined {
  if (!notice.includes('UNTIL')) return undefined;
  const singleLine = notice.replace(/\s+/g, ' ');
  const validity = REPORT_VALIDITY.exec(singleLine);
  if (!validity) return undefined;
  const number = REPORT_NUMBER.exec(singleLine);
  return {
    ...parseValidity(validity[1] ?? '', validity[2] ?? ''),
    layout: 'faaReport',
    id: number?.[1],
    text: singleLine.slice(number?.[0].length, validity.index).trim().replace(/,$/, ''),
  };
}
