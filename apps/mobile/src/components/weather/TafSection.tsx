import {
  createTafRows,
  type DecodedTaf,
  formatTafTitle,
  formatTimeSpan,
  formatUtcTime,
  formatWeekdayTime,
  joinPhrases,
  listTafFootnotes,
  type TafRow,
} from '@downroute/aviation';
import { useSettings } from '@downroute/client';
import { applyOpacity, colors, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, ListGroup, Notice, Row, Section, Text } from '../ui';
import { CategoryBadge, OutdatedBadge } from './CategoryBadge';
import { RawReport, ReportGroups } from './RawReport';
import { TafTimeline } from './TafTimeline';

interface TafSectionProps {
  taf: DecodedTaf;
  isOutdated: boolean;
  now: Date;
  arrivalTime?: Date;
}

function TafGroup({ row, arrivalTime }: { row: TafRow; arrivalTime?: Date }): ReactElement {
  const isHighlighted = row.isArrivalPeriod && arrivalTime !== undefined;
  const isDimmed = row.isPast && !isHighlighted;
  return (
    <Column
      gap="xs"
      testID={isHighlighted ? 'arrival-period' : undefined}
      style={[styles.group, isHighlighted && styles.highlightedGroup]}
    >
      {isHighlighted && (
        <Row gap="xs">
          <Icon name="airplane" size={13} color={colors.accent} />
          <Text variant="label" color={colors.accent}>
            Your arrival {formatUtcTime(arrivalTime)}
          </Text>
        </Row>
      )}
      <Row align="flex-start">
        <Row fill wrap align="baseline" style={styles.heading}>
          <Text variant="label" color={isDimmed ? undefined : colors.gold}>
            {row.label}
          </Text>
          <Text variant="small">{row.timeSpan}</Text>
        </Row>
        <CategoryBadge category={row.flightCategory} isTemporary={row.isTemporary} />
      </Row>
      <Text color={isDimmed ? colors.textSecondary : undefined}>{joinPhrases(row.phrases)}</Text>
      {row.undecodedText !== '' && (
        <Text variant="caption" color={colors.gold}>
          Not decoded: {row.undecodedText}
        </Text>
      )}
      <Text variant="mono" color={colors.textSecondary} style={styles.rawText}>
        <ReportGroups text={row.rawText} />
      </Text>
    </Column>
  );
}

export function TafSection({ taf, isOutdated, now, arrivalTime }: TafSectionProps): ReactElement {
  const { settings } = useSettings();
  const rows = createTafRows(taf, settings, now, arrivalTime);
  const footnotes = listTafFootnotes(taf, settings);
  const title = formatTafTitle(taf);
  if (taf.isCancelled) {
    return (
      <Section title={title}>
        <Notice tone="warning" title="The forecast is cancelled" />
        <RawReport text={taf.rawText} />
      </Section>
    );
  }
  return (
    <Section
      title={title}
      detail={isOutdated ? undefined : `Until ${formatWeekdayTime(taf.validTo)}`}
      action={isOutdated && <OutdatedBadge />}
    >
      {arrivalTime && !rows.some((row) => row.isArrivalPeriod) && (
        <Notice
          icon="airplane-outline"
          title={`Your arrival, ${formatWeekdayTime(arrivalTime)}, is outside this TAF`}
          message={`It covers ${formatTimeSpan(taf.validFrom, taf.validTo)}.`}
        />
      )}
      {taf.undecodedGroups.map((text, index) => (
        <Notice key={index} tone="warning" title="A group with an unreadable time" message={text} />
      ))}
      <ListGroup>
        <TafTimeline taf={taf} now={now} arrivalTime={arrivalTime} />
        {rows.map((row) => (
          <TafGroup key={row.key} row={row} arrivalTime={arrivalTime} />
        ))}
        {footnotes.length > 0 && (
          <Text variant="small" style={styles.group}>
            {footnotes.join('\n')}
          </Text>
        )}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  group: {
    paddingLeft: 11,
    paddingRight: 14,
    paddingVertical: spacing.md,
    borderLeftWidth: 3,
    borderColor: 'transparent',
  },
  highlightedGroup: { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, 0.1) },
  heading: { rowGap: 0 },
  rawText: { fontSize: 12, lineHeight: 18 },
});
