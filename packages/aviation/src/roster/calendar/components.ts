import ICAL from 'ical.js';

/** A jCal property (RFC 7265): name, parameters, value type, values. */
export type CalendarProperty = [string, { tzid?: string }, string, ...unknown[]];

export interface EventComponent {
  /** Properties by lower-case name, in file order. */
  properties: Map<string, CalendarProperty[]>;
  /** False when the file ends before END:VEVENT. */
  isComplete: boolean;
}

export interface CalendarComponents {
  events: EventComponent[];
  /** The text of each VTIMEZONE, by TZID. */
  timeZoneDefinitions: Map<string, string>;
}

const USED_PROPERTY =
  /^(?:UID|SUMMARY|LOCATION|DESCRIPTION|CATEGORIES|STATUS|SEQUENCE|LAST-MODIFIED|DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID)[;:]/i;
const OTHER_PROPERTY =
  /^(?:DTSTAMP|CREATED|TRANSP|CLASS|PRIORITY|URL|GEO|ORGANIZER|ATTENDEE|ATTACH|CONTACT|COMMENT|RESOURCES|RELATED-TO|COLOR|X-[\w-]+)[;:]/i;
const COMPONENT_BOUNDARY = /^(BEGIN|END):(V[A-Z]+)\s*$/i;

function splitContentLines(icsText: string): string[] {
  return icsText
    .replace(/\r+\n?/g, '\n')
    .replace(/\n[ \t]/g, '')
    .split('\n');
}

/** Keeps the used properties. A line after an unescaped line break becomes a further DESCRIPTION. */
function selectEventLines(lines: readonly string[]): string[] {
  const selectedLines: string[] = [];
  let isInDescription = false;
  for (const line of lines) {
    if (USED_PROPERTY.test(line)) {
      selectedLines.push(line.trimEnd());
      isInDescription = /^DESCRIPTION/i.test(line);
    } else if (OTHER_PROPERTY.test(line)) {
      isInDescription = false;
    } else if (isInDescription) {
      selectedLines.push(`DESCRIPTION:${line}`);
    }
  }
  return selectedLines;
}

function parseProperty(line: string): CalendarProperty {
  try {
    return ICAL.parse.property(line) as CalendarProperty;
  } catch {
    // The name without a value lets the caller tell a malformed property from an absent one.
    return [line.split(/[;:]/, 1).join('').toLowerCase(), {}, 'unknown'];
  }
}

function parseEvent(lines: readonly string[], isComplete: boolean): EventComponent {
  const properties = new Map<string, CalendarProperty[]>();
  for (const line of selectEventLines(lines)) {
    const property = parseProperty(line);
    const sameNameProperties = properties.get(property[0]);
    if (sameNameProperties) sameNameProperties.push(property);
    else properties.set(property[0], [property]);
  }
  return { properties, isComplete };
}

/**
 * Splits iCalendar text into its VEVENT and VTIMEZONE components. Each property is parsed separately,
 * because `ICAL.parse` rejects the whole file for one malformed line.
 */
export function readComponents(icsText: string): CalendarComponents {
  const events: EventComponent[] = [];
  const timeZoneDefinitions = new Map<string, string>();
  let openName: string | null = null;
  let isInAlarm = false;
  let lines: string[] = [];

  for (const line of splitContentLines(icsText.trimStart())) {
    const boundary = COMPONENT_BOUNDARY.exec(line);
    if (!boundary) {
      if (openName && !isInAlarm) lines.push(line);
      continue;
    }
    const isBegin = boundary[1]?.toUpperCase() === 'BEGIN';
    const name = boundary[2]?.toUpperCase() ?? '';
    isInAlarm = isBegin && name === 'VALARM';
    if (name === 'VALARM') continue;
    if (openName === 'VEVENT') events.push(parseEvent(lines, true));
    if (openName === 'VTIMEZONE') {
      const tzid = lines.find((zoneLine) => /^TZID:/i.test(zoneLine))?.slice('TZID:'.length) ?? '';
      const definition = ['BEGIN:VTIMEZONE', ...lines, 'END:VTIMEZONE'].join('\r\n');
      timeZoneDefinitions.set(tzid.replace(/\\/g, '').trim(), definition);
    }
    openName = isBegin ? name : null;
    lines = [];
  }
  if (openName === 'VEVENT') events.push(parseEvent(lines, false));
  return { events, timeZoneDefinitions };
}
