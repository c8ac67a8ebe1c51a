import {
  type CalendarDate,
  createUtcTime,
  type Duty,
  formatCalendarDate,
  formatUtcWeekday,
  type Rest,
  WEEKDAY_NAMES,
} from '@downroute/aviation';
import {
  describeDutyRow,
  describeRest,
  listCalendarDays,
  type RosterMonth,
  useHomeBase,
  useRests,
} from '@downroute/client';
import { colors, dutyToneColors, dutyTypeColors } from '@downroute/theme';
import type { CSSProperties, ReactElement } from 'react';
import { IoAdd } from 'react-icons/io5';
import { Link } from 'react-router';

import { Text } from '../ui';
import { DutyWriteBadge } from './DutyRow';
import styles from './MonthCalendar.module.css';

const WEEKDAYS_FROM_MONDAY = [...WEEKDAY_NAMES.slice(1), WEEKDAY_NAMES[0]];

function CalendarDuty({ duty, rest }: { duty: Duty; rest: Rest | undefined }): ReactElement {
  const { name, primaryTimes } = describeDutyRow(duty, useHomeBase().homeTimeZone);
  const restText = rest && describeRest(rest);
  return (
    <Link to={`/duties/${duty.id}`} className={styles.duty} style={{ color: dutyTypeColors[duty.type] }}>
      <span className={styles.name}>{name}</span>
      {!duty.isAllDay && (
        <Text variant="caption" color={colors.textSoft}>
          {primaryTimes}
        </Text>
      )}
      {restText && restText.tone !== 'neutral' && (
        <Text variant="caption" color={dutyToneColors[restText.tone]}>
          {[`${restText.title} before`, restText.note].filter(Boolean).join(', ')}
        </Text>
      )}
      <DutyWriteBadge dutyId={duty.id} />
    </Link>
  );
}

/** A grid of weeks from Monday; in a narrow window, a list of days. A day's number adds a duty on it. */
export function MonthCalendar({
  month,
  duties,
  today,
}: {
  month: RosterMonth;
  duties: readonly Duty[];
  today: CalendarDate;
}): ReactElement {
  const rests = useRests();
  const days = listCalendarDays(duties, month, useHomeBase().homeTimeZone);
  return (
    <div className={styles.calendar}>
      <div aria-hidden className={styles.weekdays}>
        {WEEKDAYS_FROM_MONDAY.map((name) => (
          <Text key={name} variant="label">
            {name.slice(0, 3)}
          </Text>
        ))}
      </div>
      <ol
        className={styles.days}
        style={{ '--first-column': createUtcTime(month).getUTCDay() || 7 } as CSSProperties}
      >
        {days.map(({ date, duties: dayDuties }, index) => (
          <li key={date} aria-current={date === today ? 'date' : undefined} className={styles.day}>
            <Link
              to={`/roster/edit?date=${date}`}
              aria-label={`Add duty on ${formatCalendarDate(date)}`}
              className={styles.date}
            >
              <Text variant="strong" color={date === today ? colors.accent : undefined}>
                {index + 1}
              </Text>
              <Text variant="label" className={styles.weekday}>
                {formatUtcWeekday(createUtcTime(date))}
              </Text>
              <IoAdd aria-hidden />
            </Link>
            {dayDuties.map((duty) => (
              <CalendarDuty key={duty.id} duty={duty} rest={rests.get(duty.id)} />
            ))}
          </li>
        ))}
      </ol>
    </div>
  );
}
