import {
  describeWindComponents,
  type EndTable,
  formatCrosswind,
  formatHeadwind,
  isTailwind,
  type RunwayTable,
  type WindComponents,
} from '@downroute/aviation';
import type { RunwaysTabView, TimedNotam } from '@downroute/client';
import { applyOpacity, colors, diagramColors, MIN_TOUCH_SIZE, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Column, Icon, ListGroup, Row, Section, SINGLE_LINE, Text, Touchable } from '../ui';

interface RunwayCardProps {
  table: RunwayTable;
  view: RunwaysTabView;
  onOpenNotam: (timedNotam: TimedNotam) => void;
}

interface FigureProps {
  text: string;
  variant: 'value' | 'mono';
  color: string;
}

/** Sets the words after the number in narrow type, so that four figures fit a small phone at a large font size. */
function Figure({ text, variant, color }: FigureProps): ReactElement {
  const words = text.replace(/^−?\d+/, '');
  return (
    <Row fill align="baseline" style={styles.figure}>
      <Text variant={variant} color={color} style={styles.number}>
        {text.slice(0, -words.length)}
      </Text>
      <Text {...SINGLE_LINE} variant="caption" color={color} style={styles.words}>
        {words.replace(' ', '\u00a0')}
      </Text>
    </Row>
  );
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
  const headwindColor = isTailwind(components) ? colors.gold : color;
  return (
    <Row
      fill
      gap="xxs"
      align="baseline"
      accessible
      role="group"
      aria-label={`${label}: ${describeWindComponents(components)}`}
    >
      <Figure text={formatHeadwind(components)} variant={variant} color={headwindColor} />
      <Figure text={formatCrosswind(components)} variant={variant} color={color} />
    </Row>
  );
}

function EndRows({
  end,
  onOpenNotam,
}: Pick<RunwayCardProps, 'onOpenNotam'> & { end: EndTable }): ReactElement {
  const { isMostIntoWind, rows, closure } = end;
  const closureColor = closure?.isClosed ? colors.danger : colors.gold;
  return (
    <Column gap="xxs" style={[styles.end, isMostIntoWind && styles.intoWindEnd]}>
      <Row wrap>
        <Text variant="code" color={isMostIntoWind ? diagramColors.highlight : undefined}>
          {end.ident}
        </Text>
        <Text variant="caption" style={styles.heading}>
          {end.heading}
        </Text>
        {isMostIntoWind && <Badge label="Most into wind" color={diagramColors.highlight} />}
      </Row>
      {rows.map(({ label, isSteady, cells }) => (
        <Row key={label} align="baseline">
          <Text variant="caption" style={styles.rowLabel}>
            {label}
          </Text>
          {cells.map((cell, index) => (
            <ComponentCells key={index} {...cell} isSteady={isSteady} />
          ))}
        </Row>
      ))}
      {closure && (
        <Touchable onPress={() => onOpenNotam(closure)} style={styles.closure}>
          <Icon name="close-circle" size={18} color={closureColor} />
          <Column fill>
            <Text variant="small" color={closureColor} style={styles.closureText}>
              {closure.text}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={16} color={closureColor} />
        </Touchable>
      )}
    </Column>
  );
}

/** Both ends of a runway, each with its components for the current and the forecast wind. */
export function RunwayCard({ table, view, onOpenNotam }: RunwayCardProps): ReactElement {
  return (
    <Section title={table.title} detail={table.detail}>
      <ListGroup>
        <Row aria-hidden align="flex-end" style={styles.columnHeadings}>
          <Column style={styles.rowLabel} />
          {view.columns.map((column) => (
            <Column key={column.source.key} fill>
              <Text variant="label" color={column === view.selected ? colors.accent : colors.textSoft}>
                {column.source.label}
              </Text>
              <Row gap="xxs">
                <Text variant="caption" style={styles.columnLabel}>
                  Head
                </Text>
                <Text variant="caption" style={styles.columnLabel}>
                  Cross
                </Text>
              </Row>
            </Column>
          ))}
        </Row>
        {table.ends.map((end) => (
          <EndRows key={end.ident} end={end} onOpenNotam={onOpenNotam} />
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
  rowLabel: { minWidth: 44 },
  crosswindCell: { flex: 1, fontSize: 14 },
  columnLabel: { flex: 1 },
  figure: { gap: 0 },
  number: { fontSize: 14 },
  words: { flexShrink: 1 },
  closure: {
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  closureText: { fontWeight: '700', paddingVertical: spacing.sm },
});
