import {
  type Airport,
  drawRunwayDiagram,
  formatWind,
  INTO_WIND_CAVEAT,
  RUNWAY_TABLE_LEGEND,
} from '@downroute/aviation';
import { type TimedNotam, useRunwaysTab } from '@downroute/client';
import { colors } from '@downroute/theme';
import { type ReactElement, useState } from 'react';
import { IoRemoveOutline } from 'react-icons/io5';

import { NotamCard } from '../notam/NotamCard';
import { Diagram, DIAGRAM_PALETTE } from '../runways/Diagram';
import { RunwayCard } from '../runways/RunwayCard';
import { Button, Card, Choice, Column, Dialog, EmptyState, Grid, Notice, Row, Skeleton, Text } from '../ui';
import styles from './Airports.module.css';
import { FactRow } from './FactRow';

export function RunwaysTab({ airport }: { airport: Airport }): ReactElement {
  const view = useRunwaysTab(airport);
  const [openedNotam, setOpenedNotam] = useState<TimedNotam>();
  if (view.emptyState) return <EmptyState icon={IoRemoveOutline} {...view.emptyState} />;
  if (view.isLoading) return <Skeleton />;

  const { source, assessment } = view.selected;
  return (
    <Grid minimumWidth={420}>
      <Column gap="sm" className={styles.diagramColumn}>
        {view.warnings.map(({ title, message, retry, timedNotam }, index) => (
          <Notice
            key={index}
            tone="warning"
            title={title}
            message={message}
            action={
              timedNotam ? (
                <Button label="Read" variant="secondary" onClick={() => setOpenedNotam(timedNotam)} />
              ) : (
                retry && <Button label="Retry" variant="secondary" onClick={retry} />
              )
            }
          />
        ))}
        <Card isFlush>
          <Column gap="sm" style={{ padding: 'var(--spacing-lg)' }}>
            <Row wrap justify="space-between" align="flex-start">
              <Column>
                <Text variant="largeValue">{source.wind ? formatWind(source.wind) : 'Wind unknown'}</Text>
                <Text variant="small">{source.description}</Text>
              </Column>
              <Choice label="Wind" {...view.windChoice} />
            </Row>
            <Diagram
              shapes={drawRunwayDiagram(view.diagram, source.wind, assessment.ends, DIAGRAM_PALETTE)}
              maxWidth={460}
              description={view.diagramDescription}
            />
            <Text variant="caption" align="center">
              {view.diagramCaption}
            </Text>
          </Column>
          {view.intoWindFacts && <FactRow facts={view.intoWindFacts} />}
        </Card>
        {view.intoWindFacts && (
          <Text variant="caption" color={colors.textSoft} align="center">
            {INTO_WIND_CAVEAT}
          </Text>
        )}
      </Column>
      <Column gap="lg">
        {view.tables.map((table, index) => (
          <RunwayCard key={index} table={table} view={view} onOpenNotam={setOpenedNotam} />
        ))}
        <Text variant="caption">{RUNWAY_TABLE_LEGEND}</Text>
        {openedNotam && (
          <Dialog title="Runway NOTAM" onClose={() => setOpenedNotam(undefined)}>
            <NotamCard notam={openedNotam.notam} at={openedNotam.at} />
          </Dialog>
        )}
      </Column>
    </Grid>
  );
}
