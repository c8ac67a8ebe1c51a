import {
  CLOSURE_LABELS,
  type DecodedNotam,
  describeWindComponents,
  type EndAssessment,
  formatCrosswind,
  formatDirection,
  formatHeadwind,
  formatRunwayLength,
  formatUtcTime,
  isTailwind,
  type Runway,
  type RunwayEnd,
  type RunwayWind,
  type WindComponents,
} from '@downroute/aviation';
import { type RunwayWinds, useSettings, type WindColumn } from '@downroute/client';
import { applyOpacity, colors, diagramColors, MIN_TOUCH_SIZE, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Column, Icon, ListGroup, Row, Section, Text, Touchable } from '../ui';

interface RunwayCardProps {
  runway: Runway;
  winds: RunwayWinds;
  onOpenNotam: (notam: DecodedNotam, at: Date) => void;
}

const WIND_ROWS: { field: keyof RunwayWind; label: string }[] = [
  { field: 'steady', label: 'Wind' },
  { field: 'gust', label: 'Gust' },
  { field: 'worstCase', label: 'Worst' },
];

function findAssessment({ assessment }: WindColumn, end: RunwayEnd): EndAssessment | undefined {
  return assessment.ends.find((candidate) => candidate.end === end);
}

function ComponentCells({
  components,
  label,
  isSteady,
}: {
  components?: WindComponents;
  label: string;
  isSteady: boolean;
}): ReactElement {
  const variant = isSteady ? 'value' : 'mono';
  const color = isSteady ? colors.text : colors.textSoft;
  if (!components) {
    return (
      <Row fill>
        <Text variant="mono" color={colors.textSecondary}>
          {isSteady ? '–' : ''}
        </Text>
      </Row>
    );
  }
  return (
    <Row
      fill
      gap="xxs"
      align="baseline"
      accessible
      role="group"
      aria-label={`${label}: ${describeWindComponents(components)}`}
    >
      <Text
        variant={variant}
        color={isTailwind(components) ? colors.gold : color}
        style={[styles.cell, components.headwindKt === undefined && styles.variableText]}
      >
        {formatHeadwind(components)}
      </Text>
      <Text variant={variant} color={color} style={[styles.cell, styles.crosswindCell]}>
        {formatCrosswind(components)}
      </Text>
    </Row>
  );
}

function EndRows({ end, runway, winds, onOpenNotam }: RunwayCardProps & { end: RunwayEnd }): ReactElement {
  const { columns, selected } = winds;
  const { isMostIntoWind } = findAssessment(selected, end) ?? {};
  const closedColumns = columns.filter((column) => findAssessment(column, end)?.closure);
  const closedColumn = closedColumns.includes(selected) ? selected : closedColumns[0];
  const closure = closedColumn && findAssessment(closedColumn, end)?.closure;
  const closureTimes = closedColumns
    .filter((column) => findAssessment(column, end)?.closure?.state === closure?.state)
    .map((column) => (column === columns[0] ? 'now' : `at ${formatUtcTime(column.source.time)}`));
  const closureColor = closure?.state === 'closed' ? colors.danger : colors.gold;
  const rows = WIND_ROWS.filter(
    ({ field }) => field === 'steady' || columns.some((column) => findAssessment(column, end)?.wind?.[field]),
  );
  return (
    <Column gap="xxs" style={[styles.end, isMostIntoWind && styles.intoWindEnd]}>
      <Row wrap>
        <Text variant="code" color={isMostIntoWind ? diagramColors.highlight : undefined}>
          {end.ident}
        </Text>
        <Text variant="caption" style={styles.heading}>
          {formatDirection(end.headingTrue)} true{runway.isHeadingEstimated ? ', estimated' : ''}
        </Text>
        {isMostIntoWind && <Badge label="Most into wind" color={diagramColors.highlight} />}
      </Row>
      {rows.map(({ field, label }) => (
        <Row key={field} align="baseline">
          <Text variant="caption" style={styles.rowLabel}>
            {label}
          </Text>
          {columns.map((column) => (
            <ComponentCells
              key={column.source.key}
              components={findAssessment(column, end)?.wind?.[field]}
              label={`Runway ${end.ident}, ${column.source.label}${field === 'steady' ? '' : `, ${label}`}`}
              isSteady={field === 'steady'}
            />
          ))}
        </Row>
      ))}
      {closure && (
        <Touchable
          onPress={() => onOpenNotam(closure.notam, closedColumn.source.time)}
          style={styles.closure}
        >
          <Icon name="close-circle" size={18} color={closureColor} />
          <Column fill>
            <Text variant="small" color={closureColor} style={styles.closureText}>
              {CLOSURE_LABELS[closure.state]} {closureTimes.join(' and ')} · {closure.notam.id}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={16} color={closureColor} />
        </Touchable>
      )}
    </Column>
  );
}

/** Both ends of a runway, each with its components for the current and the forecast wind. */
export function RunwayCard(props: RunwayCardProps): ReactElement {
  const { runway, winds } = props;
  const { settings } = useSettings();
  const dimensions = [runway.lengthM, runway.widthM].flatMap((meters) =>
    meters ? formatRunwayLength(meters, settings) : [],
  );
  return (
    <Section
      title={runway.ends.map(({ ident }) => ident).join('/')}
      detail={[dimensions.join(' × '), runway.surface].filter(Boolean).join(' · ')}
    >
      <ListGroup>
        <Row aria-hidden align="flex-end" style={styles.columnHeadings}>
          <Column style={styles.rowLabel} />
          {winds.columns.map((column) => (
            <Column key={column.source.key} fill>
              <Text variant="label" color={column === winds.selected ? colors.accent : colors.textSoft}>
                {column.source.label}
              </Text>
              <Row gap="xxs">
                <Text variant="caption" style={styles.cell}>
                  Head
                </Text>
                <Text variant="caption" style={[styles.cell, styles.crosswindCell]}>
                  Cross
                </Text>
              </Row>
            </Column>
          ))}
        </Row>
        {runway.ends.map((end) => (
          <EndRows key={end.ident} end={end} {...props} />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  columnHeadings: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  end: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm + spacing.xxs },
  intoWindEnd: { backgroundColor: applyOpacity(diagramColors.highlight, 0.07) },
  heading: { flexGrow: 1 },
  rowLabel: { minWidth: 38 },
  cell: { flex: 1, fontSize: 13 },
  crosswindCell: { flex: 1.15 },
  variableText: { fontSize: 11, letterSpacing: -0.6 },
  closure: {
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  closureText: { fontWeight: '700' },
});
