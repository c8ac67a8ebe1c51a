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

/** Sets the unit in small type, so that four figures fit a small phone at a large font size. */
function renderFigure(text: string, color: string): ReactElement {
  const [figure = ''] = text.split(' ');
  return (
    <>
      {figure}
      <Text variant="caption" color={color}>
        {text.slice(figure.length)}
      </Text>
    </>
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
      <Text
        {...SINGLE_LINE}
        variant={variant}
        color={headwindColor}
        style={[styles.headwindCell, components.headwindKt === undefined && styles.variableText]}
      >
        {renderFigure(formatHeadwind(components), headwindColor)}
      </Text>
      <Text {...SINGLE_LINE} variant={variant} color={color} style={styles.crosswindCell}>
        {renderFigure(formatCrosswind(components), color)}
      </Text>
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
                <Text variant="caption" style={styles.headwindCell}>
                  Head
                </Text>
                <Text variant="caption" style={styles.crosswindCell}>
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
  headwindCell: { flex: 1.1, fontSize: 14 },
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
