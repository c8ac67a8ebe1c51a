import {
  addCalendarDays,
  type CalendarDate,
  createZonedTime,
  formatCalendarDate,
  formatLocalClock,
  formatUtcTime,
  MINUTE_MS,
} from '../time';
import { type Duty, findLeaveAt, isLeaveType, isStandbyType, isWorkingType } from './duty';
import { formatDutyName } from './labels';
import { getAirportTimeZone } from './localDays';

const EXPIRY_REMINDER_DAYS = [90, 30, 7];
const EXPIRY_REMINDER_MINUTE_OF_DAY = 9 * 60;

export interface Reminder {
  /** The same for the same reminder in every run. */
  id: string;
  kind: 'report' | 'expiry';
  /** The id of the duty or document. */
  targetId: string;
  fireAt: Date;
  /** Leave covers `fireAt`, so the notification makes no sound. */
  isMuted: boolean;
  title: string;
  body: string;
}

export interface ExpiringDocument {
  id: string;
  /** As the pilot sees it, for example "Class 1 medical". */
  name: string;
  expiryDate: CalendarDate | null;
}

export interface ReminderInputs {
  duties: readonly Duty[];
  documents: readonly ExpiringDocument[];
  reportLeadMin: number;
  homeTimeZone: string;
  now: Date;
}

type ReminderContent = Omit<Reminder, 'isMuted'>;

/** Returns null for a day off, leave or an all-day duty, which have no report time. */
export function getReportReminderTime(duty: Duty, reportLeadMin: number): Date | null {
  if (!isWorkingType(duty.type) || duty.isAllDay) return null;
  return new Date(duty.reportAt.getTime() - reportLeadMin * MINUTE_MS);
}

function createReportReminder(duty: Duty, fireAt: Date, homeTimeZone: string): ReminderContent {
  const [firstSector] = duty.sectors;
  const localClock = formatLocalClock(
    duty.reportAt,
    firstSector ? getAirportTimeZone(firstSector.dep) : homeTimeZone,
  );
  const action = isStandbyType(duty.type) ? 'Starts' : 'Report';
  return {
    id: `report/${duty.id}`,
    kind: 'report',
    targetId: duty.id,
    fireAt,
    title: [firstSector?.flightNo, formatDutyName(duty)].filter(Boolean).join(' '),
    body: `${action} at ${formatUtcTime(duty.reportAt)} (${localClock} local${duty.isReportEstimated ? ', estimated' : ''})`,
  };
}

function createExpiryReminders(
  { id, name, expiryDate }: ExpiringDocument,
  homeTimeZone: string,
): ReminderContent[] {
  if (expiryDate === null) return [];
  return EXPIRY_REMINDER_DAYS.map((dayCount) => ({
    id: `expiry/${id}/${dayCount}`,
    kind: 'expiry',
    targetId: id,
    fireAt: createZonedTime(
      addCalendarDays(expiryDate, -dayCount),
      EXPIRY_REMINDER_MINUTE_OF_DAY,
      homeTimeZone,
    ),
    title: `${name} expires in ${dayCount} days`,
    body: `Valid until ${formatCalendarDate(expiryDate)}`,
  }));
}

/**
 * Returns every reminder after `now`, nearest first: `reportLeadMin` before each report, and at 09:00
 * home base time 90, 30 and 7 days before each expiry.
 */
export function calculateReminders({
  duties,
  documents,
  reportLeadMin,
  homeTimeZone,
  now,
}: ReminderInputs): Reminder[] {
  const leaveDuties = duties.filter(({ type, endAt }) => isLeaveType(type) && endAt > now);
  const reportReminders = duties.flatMap((duty) => {
    const fireAt = getReportReminderTime(duty, reportLeadMin);
    return fireAt && fireAt > now ? [createReportReminder(duty, fireAt, homeTimeZone)] : [];
  });
  const expiryReminders = documents
    .flatMap((document) => createExpiryReminders(document, homeTimeZone))
    .filter(({ fireAt }) => fireAt > now);
  return [...reportReminders, ...expiryReminders]
    .sort((left, right) => left.fireAt.getTime() - right.fireAt.getTime())
    .map((reminder) => ({ ...reminder, isMuted: findLeaveAt(leaveDuties, reminder.fireAt) !== undefined }));
}
