import type { LayoutFields } from './types';

const HEADING =
  /^(?:SW[A-Z]{2}(\d{4}) ([A-Z]{4}) \d{8}(?: COR)?\s*)?(?:\(?SNOWTAM (\d{1,4})\s*)?(?:(?:A\) ?)?([A-Z]{4})\b)?/;

/** Separates the heading of a SNOWTAM from its runway reports. */
export function parseSnowtamLayout(notice: string): LayoutFields {
  const [heading = '', bulletinNumber, bulletinLocation, number, reportLocation] = HEADING.exec(notice) ?? [];
  const serialNumber = number ?? bulletinNumber;
  const location = reportLocation ?? bulletinLocation;
  return {
    id: serialNumber && `SNOWTAM ${serialNumber}`,
    locations: location ? [location] : [],
    text: notice.slice(heading.length).trim(),
  };
}
