import { createZoneConverter, DAY_MS } from '../../time';
import { readComponents } from './components';
import { type EventDefinition, getText, readEventDefinition } from './eventDefinition';
import { expandRecurrence, getOccurrenceUid, MAX_OCCURRENCE_COUNT } from './recurrence';
import { createTzidResolver } from './timeZones';
import { type CalendarEvent, createSkippedEvent, type SkippedEvent } from './types';

export interface Calendar {
  events: CalendarEvent[];
  skippedEvents: SkippedEvent[];
}

const OPEN_RECURRENCE_SPAN_MS = 365 * DAY_MS;
/** Recurring events stop expanding at this total, which is above what a file of the maximum size can list. */
const MAX_EXPANDED_EVENT_COUNT = 50_000;

function compareRevisions(left: EventDefinition, right: EventDefinition): number {
  if (left.sequence !== right.sequence) return left.sequence - right.sequence;
  return Number(left.lastModified > right.lastModified) - Number(left.lastModified < right.lastModified);
}

/** Some producers give every event of a trip one UID, so a UID alone does not identify a revision. */
function isRevisionPair(left: EventDefinition, right: EventDefinition): boolean {
  const isOverlapping = left.event.startMs < right.event.endMs && right.event.startMs < left.event.endMs;
  const isNearby = Math.abs(left.event.startMs - right.event.startMs) < DAY_MS / 2;
  const hasSameSummary = left.event.summary === right.event.summary;
  return compareRevisions(left, right) !== 0 || isOverlapping || (isNearby && hasSameSummary);
}

function findSupersededDefinitions(definitions: readonly EventDefinition[]): Set<EventDefinition> {
  const superseded = new Set<EventDefinition>();
  const latestByUid = new Map<string, EventDefinition>();
  for (const definition of definitions) {
    if (definition.event.uid === null) continue;
    const key = `${definition.event.uid}#${definition.recurrenceIdMs}`;
    const latest = latestByUid.get(key);
    if (latest && compareRevisions(definition, latest) < 0) {
      superseded.add(definition);
      continue;
    }
    if (latest && isRevisionPair(latest, definition)) superseded.add(latest);
    latestByUid.set(key, definition);
  }
  return superseded;
}

function getOverrideUid({ event, recurrenceIdMs }: EventDefinition): string | null {
  return recurrenceIdMs === null ? null : getOccurrenceUid(event.uid, recurrenceIdMs);
}

function listOccurrences(definitions: readonly EventDefinition[]): Calendar {
  const events: CalendarEvent[] = [];
  const skippedEvents: SkippedEvent[] = [];
  let expandedCount = 0;
  const superseded = findSupersededDefinitions(definitions);
  const overrideUids = new Set(definitions.map(getOverrideUid));
  const latestStartMs = definitions.reduce((latestMs, { event }) => Math.max(latestMs, event.startMs), 0);

  for (const definition of definitions) {
    const { event } = definition;
    if (superseded.has(definition) || definition.isCancelled) {
      skippedEvents.push(createSkippedEvent(event, superseded.has(definition) ? 'superseded' : 'cancelled'));
    } else if (definition.recurrenceIdMs !== null) {
      events.push({ ...event, uid: getOverrideUid(definition) });
    } else if (!definition.recurrenceRule && definition.additionalStarts.length === 0) {
      events.push(event);
    } else {
      const horizonMs = Math.max(event.startMs + OPEN_RECURRENCE_SPAN_MS, latestStartMs);
      const occurrences = expandedCount < MAX_EXPANDED_EVENT_COUNT && expandRecurrence(definition, horizonMs);
      // A rejected rule may have been iterated up to its limit.
      expandedCount += occurrences ? occurrences.length : MAX_OCCURRENCE_COUNT;
      if (!occurrences) skippedEvents.push(createSkippedEvent(event, 'unsupported_recurrence'));
      for (const occurrence of occurrences || []) {
        if (occurrence.uid === null || !overrideUids.has(occurrence.uid)) events.push(occurrence);
      }
    }
  }
  return { events, skippedEvents };
}

/**
 * Reads iCalendar text into event occurrences. Floating times are read in `floatingTimeZone`, and dates
 * in `homeTimeZone`.
 */
export function readCalendar(icsText: string, floatingTimeZone: string, homeTimeZone: string): Calendar {
  const components = readComponents(icsText);
  const zones = {
    floating: createZoneConverter(floatingTimeZone),
    home: createZoneConverter(homeTimeZone),
    resolveTzid: createTzidResolver(components.timeZoneDefinitions),
  };
  const definitions: EventDefinition[] = [];
  const unreadableEvents: SkippedEvent[] = [];
  for (const component of components.events) {
    const definition = component.isComplete ? readEventDefinition(component, zones) : undefined;
    if (definition) {
      definitions.push(definition);
    } else {
      const reason = component.isComplete ? 'invalid_times' : 'truncated';
      unreadableEvents.push({ summary: getText(component, 'summary'), startAt: null, reason });
    }
  }
  const { events, skippedEvents } = listOccurrences(definitions);
  return { events, skippedEvents: [...skippedEvents, ...unreadableEvents] };
}
