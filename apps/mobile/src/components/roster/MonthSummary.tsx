import type { CalendarDate } from '@downroute/aviation';
import {
  addRosterMonths,
  formatRosterMonth,
  listMonthStats,
  type MonthTotals,
  parseRosterMonth,
  type RosterMonth,
} from '@downroute/client';
import { colors, MIN_TOUCH_SIZE, spacing } from '@downroute/theme';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../services/context';
import { Card, Icon, IconButton, Row, StatRow, Text, Touchable } from '../ui';

interface MonthSummaryProps {
  month: RosterMonth;
  totals: MonthTotals;
  onChange: (month: RosterMonth) => void;
}

export function MonthSummary({ month, totals, onChange }: MonthSummaryProps): ReactElement {
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function closePicker(date: CalendarDate | null): void {
    setIsPickerOpen(false);
    onChange((date && parseRosterMonth(date.slice(0, 7))) || month);
  }

  return (
    <Card isFlush>
      <Row style={styles.header}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => onChange(addRosterMonths(month, -1))}
        />
        <Touchable
          aria-label={`${formatRosterMonth(month)}. Go to a date`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.title}
        >
          <Text variant="heading" align="center" aria-live="polite" style={styles.monthName}>
            {formatRosterMonth(month)}
          </Text>
          <Icon name="calendar-outline" size={16} color={colors.accent} />
        </Touchable>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => onChange(addRosterMonths(month, 1))}
        />
      </Row>
      <StatRow stats={listMonthStats(totals)} />
      {isPickerOpen && <DatePicker title="Go to a date" value={month} onClose={closePicker} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs },
  title: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  monthName: { flexShrink: 1 },
});
