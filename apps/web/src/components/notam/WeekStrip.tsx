import type { WeekStripDay } from '@downroute/aviation';
import { describeScheduleDay } from '@downroute/client';
import { colors } from '@downroute/theme';
import { type ReactElement, useId, useState } from 'react';

import { Column, Text } from '../ui';
import styles from './Diagrams.module.css';

const MIN_PERIOD_FRACTION = 0.04;

/** Runs from 00:00Z at the top to 24:00Z at the bottom. An SVG prints without background graphics. */
function DayTrack({ day: { periods, markerFraction } }: { day: WeekStripDay }): ReactElement {
  return (
    <svg aria-hidden viewBox="0 0 1 1" preserveAspectRatio="none" className={styles.track}>
      {periods.map(({ startFraction, endFraction }) => (
        <rect
          key={startFraction}
          y={startFraction}
          width={1}
          height={Math.max(MIN_PERIOD_FRACTION, endFraction - startFraction)}
        />
      ))}
      {markerFraction !== undefined && <line x2={1} y1={markerFraction} y2={markerFraction} />}
    </svg>
  );
}

/** Seven days of a schedule, with the times of the selected day below. */
export function WeekStrip({ days }: { days: WeekStripDay[] }): ReactElement {
  const inputName = useId();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedDay = days[selectedIndex];
  return (
    <Column gap="xs">
      <div role="radiogroup" aria-label="Schedule" className={styles.week}>
        {days.map((day, index) => (
          <label key={day.weekday} title={describeScheduleDay(day)} className={styles.day}>
            <input
              type="radio"
              name={inputName}
              aria-label={describeScheduleDay(day)}
              checked={index === selectedIndex}
              onChange={() => setSelectedIndex(index)}
            />
            {day.weekday}
            <DayTrack day={day} />
          </label>
        ))}
        <Column aria-hidden justify="space-between" className={styles.axis}>
          <span>00Z</span>
          <span>24Z</span>
        </Column>
      </div>
      {selectedDay && (
        <Text variant="small" color={colors.text}>
          {describeScheduleDay(selectedDay)}
        </Text>
      )}
    </Column>
  );
}
