import {
  type EndTable,
  formatCrosswind,
  formatHeadwind,
  isTailwind,
  type RunwayTable,
} from '@downroute/aviation';
import type { RunwaysTabView, TimedNotam } from '@downroute/client';
import { colors, diagramColors } from '@downroute/theme';
import { Fragment, type ReactElement } from 'react';
import { IoCloseCircle } from 'react-icons/io5';

import { Badge, Button, Card, Row, Section, Text } from '../ui';
import styles from './RunwayCard.module.css';

interface RunwayCardProps {
  table: RunwayTable;
  view: RunwaysTabView;
  onOpenNotam: (timedNotam: TimedNotam) => void;
}

function WindRow({ label, isSteady, cells }: EndTable['rows'][number]): ReactElement {
  const color = isSteady ? colors.text : colors.textSoft;
  return (
    <tr>
      <th scope="row">
        <Text variant="caption">{label}</Text>
      </th>
      {cells.map(({ components }, index) => (
        <Fragment key={index}>
          <td>
            <Text variant="mono" color={components && isTailwind(components) ? colors.gold : color}>
              {components ? formatHeadwind(components) : '–'}
            </Text>
          </td>
          <td>
            <Text variant="mono" color={color}>
              {components ? formatCrosswind(components) : '–'}
            </Text>
          </td>
        </Fragment>
      ))}
    </tr>
  );
}

export function RunwayCard({ table, view, onOpenNotam }: RunwayCardProps): ReactElement {
  return (
    <Section title={table.title} detail={table.detail}>
      <Card isFlush>
        <table aria-label={`Runway ${table.title}`} className={styles.table}>
          <thead>
            <tr>
              <td rowSpan={2} className={styles.rowHeadings} />
              {view.columns.map((column) => (
                <th key={column.source.key} scope="colgroup" colSpan={2}>
                  <Text variant="label" color={column === view.selected ? colors.accent : colors.textSoft}>
                    {column.source.label}
                  </Text>
                </th>
              ))}
            </tr>
            <tr>
              {['Head', 'Cross', 'Head', 'Cross'].map((heading, index) => (
                <th key={index} scope="col">
                  <Text variant="caption">{heading}</Text>
                </th>
              ))}
            </tr>
          </thead>
          {table.ends.map(({ ident, heading, isMostIntoWind, rows, closure }) => (
            <tbody
              key={ident}
              data-testid={`runway-${ident}`}
              className={isMostIntoWind ? styles.intoWind : undefined}
            >
              <tr>
                <th scope="rowgroup" colSpan={5}>
                  <Row wrap className={styles.endHeading}>
                    <Text variant="code">{ident}</Text>
                    <Text variant="caption" style={{ flexGrow: 1 }}>
                      {heading}
                    </Text>
                    {isMostIntoWind && <Badge label="Most into wind" color={diagramColors.highlight} />}
                    {closure && (
                      <Button
                        label={closure.text}
                        icon={IoCloseCircle}
                        variant={closure.isClosed ? 'danger' : 'secondary'}
                        onClick={() => onOpenNotam(closure)}
                      />
                    )}
                  </Row>
                </th>
              </tr>
              {rows.map((row) => (
                <WindRow key={row.label} {...row} />
              ))}
            </tbody>
          ))}
        </table>
      </Card>
    </Section>
  );
}
