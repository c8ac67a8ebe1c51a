import { createUtcTime, formatDuration, formatUtcWeekday } from '@downroute/aviation';
import type { FlightSummary, MonthSection } from '@downroute/client';
import { colors } from '@downroute/theme';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { IoChevronForward } from 'react-icons/io5';
import { Link } from 'react-router';

import { useReturnState } from '../../hooks/useReturnPath';
import { VirtualList } from '../ui/VirtualList';
import { Column, Row, Text } from '../ui';
import styles from './MonthList.module.css';

const ESTIMATED_ROW_HEIGHT = 68;

interface FlightRowProps {
  flight: FlightSummary;
  to: string;
  remarks?: string;
  badges?: ReactNode;
}

export function FlightRow({ flight, to, remarks, badges }: FlightRowProps): ReactElement {
  const state = useReturnState();
  return (
    <Link to={to} state={state} className={styles.row}>
      <Column align="center" className={styles.day}>
        <Text variant="heading">{Number(flight.date.slice(8))}</Text>
        <Text variant="label">{formatUtcWeekday(createUtcTime(flight.date))}</Text>
      </Column>
      <Column fill>
        <Row wrap gap="xs">
          <Text variant="value">
            {flight.dep} <span style={{ color: colors.accent }}>→</span> {flight.arr}
          </Text>
          {badges}
        </Row>
        <Text variant="caption" className={styles.remarks}>
          {[flight.detail, remarks].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Column align="flex-end">
        <Text variant="value">{formatDuration(flight.blockMin)}</Text>
        <Text variant="caption">{flight.times}</Text>
      </Column>
      <IoChevronForward aria-hidden color={colors.textSecondary} />
    </Link>
  );
}

interface MonthListProps<Item> {
  sections: readonly MonthSection<Item>[];
  renderRow: (item: Item) => ReactElement;
}

export function MonthList<Item extends { id: string }>({
  sections,
  renderRow,
}: MonthListProps<Item>): ReactElement {
  const rows = useMemo(
    () =>
      sections.flatMap((section): { key: string; section: MonthSection<Item>; item?: Item }[] => [
        { key: section.title, section },
        ...section.items.map((item) => ({ key: item.id, section, item })),
      ]),
    [sections],
  );
  return (
    <VirtualList
      rows={rows}
      estimatedRowHeight={ESTIMATED_ROW_HEIGHT}
      renderRow={({ section, item }) =>
        item ? (
          renderRow(item)
        ) : (
          <Row wrap justify="space-between" className={styles.heading}>
            <Text as="h2" variant="heading">
              {section.title}
            </Text>
            <Text variant="label" color={colors.accent}>
              {section.detail}
            </Text>
          </Row>
        )
      }
    />
  );
}
