import {
  type ChainDay,
  createUtcTime,
  formatDutyName,
  formatUtcWeekday,
  isWorkingType,
  padTwoDigits,
} from '@downroute/aviation';
import { applyOpacity, colors, dutyTypeColors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { DUTY_TYPE_ICONS } from '../roster/dutyIcons';
import { Card, Column, Text } from '../ui';
import styles from './WeekTimeline.module.css';

const HOUR_MARKS = [6, 12, 18];
/** A shorter segment has no room for its icon. */
const MIN_ICON_FRACTION = 0.12;

function DayColumn({ day: { date, segments, nowFraction } }: { day: ChainDay }): ReactElement {
  const time = createUtcTime(date);
  const textColor = nowFraction === undefined ? undefined : colors.accent;
  return (
    <Column>
      <Text variant="label" color={textColor}>
        {formatUtcWeekday(time)}
      </Text>
      <Text variant="strong" color={textColor}>
        {time.getUTCDate()}
      </Text>
      <div className={styles.track}>
        {segments.map(({ duty, startFraction, endFraction }) => {
          const color = dutyTypeColors[duty.type];
          const isSolid = isWorkingType(duty.type) && !duty.isAllDay;
          const Icon = DUTY_TYPE_ICONS[duty.type];
          const position = { top: `${startFraction * 100}%`, bottom: `${(1 - endFraction) * 100}%` };
          return (
            <div
              key={duty.id}
              title={formatDutyName(duty)}
              className={styles.segment}
              style={{ ...position, background: isSolid ? color : applyOpacity(color, 0.16) }}
            >
              {endFraction - startFraction > MIN_ICON_FRACTION && (
                <Icon size={14} color={isSolid ? colors.textOnAccent : color} />
              )}
            </div>
          );
        })}
        {nowFraction !== undefined && <div className={styles.now} style={{ top: `${nowFraction * 100}%` }} />}
      </div>
    </Column>
  );
}

/** Seven days side by side. It is hidden from screen readers, which get the same duties from the list below. */
export function WeekTimeline({ days }: { days: readonly ChainDay[] }): ReactElement {
  return (
    <Card>
      <div aria-hidden className={styles.week}>
        <div className={styles.axis}>
          {HOUR_MARKS.map((hour) => (
            <Text key={hour} variant="label" style={{ top: `${(hour / 24) * 100}%` }}>
              {padTwoDigits(hour)}
            </Text>
          ))}
        </div>
        {days.map((day) => (
          <DayColumn key={day.date} day={day} />
        ))}
      </div>
    </Card>
  );
}
