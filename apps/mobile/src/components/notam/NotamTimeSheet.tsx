import {
  createUtcTime,
  formatUtcClock,
  getUtcCalendarDate,
  HOUR_MS,
  parseClockTime,
} from '@downroute/aviation';
import { type ReactElement, useState } from 'react';

import { Button, Chip, DateField, Row, Sheet, TimeField } from '../ui';

interface NotamTimeSheetProps {
  time: Date;
  /** Receives null for the present. */
  onChoose: (time: Date | null) => void;
  onClose: () => void;
}

const SHORTCUT_HOURS = [2, 4, 8, 12];

/** Opens when it is mounted. */
export function NotamTimeSheet({ time, onChoose, onClose }: NotamTimeSheetProps): ReactElement {
  const [date, setDate] = useState(getUtcCalendarDate(time));
  const [clockTime, setClockTime] = useState(formatUtcClock(time));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const minuteOfDay = parseClockTime(clockTime);

  function chooseTime(chosenTime: Date | null): void {
    onChoose(chosenTime);
    onClose();
  }

  function submit(): void {
    if (minuteOfDay === null) setIsSubmitted(true);
    else chooseTime(createUtcTime(date, minuteOfDay));
  }

  return (
    <Sheet isVisible title="In force at" onClose={onClose}>
      <Row wrap gap="xs">
        <Chip label="Now" onPress={() => chooseTime(null)} />
        {SHORTCUT_HOURS.map((hours) => (
          <Chip
            key={hours}
            label={`In ${hours} h`}
            onPress={() => chooseTime(new Date(Date.now() + hours * HOUR_MS))}
          />
        ))}
      </Row>
      <DateField label="Date (UTC)" value={date} onChange={setDate} />
      <TimeField
        label="Time (UTC)"
        value={clockTime}
        onChange={setClockTime}
        error={isSubmitted && minuteOfDay === null ? 'Enter four digits, such as 1430.' : undefined}
      />
      <Button label="Show NOTAMs in force" onPress={submit} />
    </Sheet>
  );
}
