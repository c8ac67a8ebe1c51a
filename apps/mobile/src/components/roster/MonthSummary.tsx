import {
  addRosterMonths,
  formatRosterMonth,
  listMonthStats,
  type MonthTotals,
  type RosterMonth,
} from '@downroute/client';
import { spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, IconButton, Row, StatRow, Text } from '../ui';

interface MonthSummaryProps {
  month: RosterMonth;
  totals: MonthTotals;
  onChange: (month: RosterMonth) => void;
}

export function MonthSummary({ month, totals, onChange }: MonthSummaryProps): ReactElement {
  return (
    <Card isFlush>
      <Row style={styles.header}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => onChange(addRosterMonths(month, -1))}
        />
        <Text variant="heading" role="heading" align="center" aria-live="polite" style={styles.title}>
          {formatRosterMonth(month)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => onChange(addRosterMonths(month, 1))}
        />
      </Row>
      <StatRow stats={listMonthStats(totals)} />
    </Card>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: spacing.xs }, title: { flex: 1 } });
