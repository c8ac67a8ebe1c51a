import {
  type Airport,
  type DecodedNotam,
  drawRunwayDiagram,
  findIntoWindRunway,
  formatWind,
  listIntoWindFacts,
  RUNWAY_TABLE_LEGEND,
} from '@downroute/aviation';
import { useAirportNotams, useAirportWeather, useRunwayWinds } from '@downroute/client';
import { type ReactElement, useState } from 'react';
import { IoRemoveOutline } from 'react-icons/io5';

import { NotamCard } from '../notam/NotamCard';
import { Diagram, DIAGRAM_PALETTE } from '../runways/Diagram';
import { RunwayCard } from '../runways/RunwayCard';
import { Button, Card, Choice, Column, Dialog, EmptyState, Grid, Notice, Row, Skeleton, Text } from '../ui';
import styles from './Airports.module.css';
import { FactRow } from './FactRow';

export function RunwaysTab({ airport }: { airport: Airport }): ReactElement {
  const weather = useAirportWeather(airport.icao);
  const notams = useAirportNotams(airport.icao);
  const winds = useRunwayWinds(airport);
  const [openedNotam, setOpenedNotam] = useState<{ notam: DecodedNotam; at: Date }>();
  if (winds.tables.length === 0) {
    return (
      <EmptyState
        icon={IoRemoveOutline}
        title="No runway data"
        message={`Downroute has no runways on record for ${airport.icao}. Check the airport's charts.`}
      />
    );
  }
  if (weather.isLoading || notams.isLoading) return <Skeleton />;

  const { source, assessment } = winds.selected;
  const intoWindRunway = findIntoWindRunway(assessment.ends);
  const outdatedLabels = winds.columns.flatMap((column) =>
    column.source.isOutdated ? column.source.label : [],
  );
  const windText = source.wind ? formatWind(source.wind) : 'Wind unknown';
  return (
    <Grid minimumWidth={420}>
      <Column gap="sm" className={styles.diagramColumn}>
        {!weather.data && (
          <Notice
            tone="warning"
            title="Weather not loaded"
            action={<Button label="Retry" variant="secondary" onClick={weather.refetch} />}
          />
        )}
        {outdatedLabels.length > 0 && (
          <Notice tone="warning" title={`Outdated wind: ${outdatedLabels.join(', ')}`} />
        )}
        {!notams.data?.notams && (
          <Notice tone="warning" title="No NOTAM data" message="Runway closures are not known." />
        )}
        {assessment.unmatchedNotams.map((notam, index) => (
          <Notice
            key={index}
            tone="warning"
            title={notam.summary}
            message="This runway is not in the list."
            action={
              <Button
                label="Read"
                variant="secondary"
                onClick={() => setOpenedNotam({ notam, at: source.time })}
              />
            }
          />
        ))}
        <Card isFlush>
          <Column gap="sm" style={{ padding: 'var(--spacing-lg)' }}>
            <Row wrap justify="space-between" align="flex-start">
              <Column>
                <Text variant="largeValue">{windText}</Text>
                <Text variant="small">{source.description}</Text>
              </Column>
              <Choice
                label="Wind"
                options={winds.sources.map(({ key, label }) => ({ value: key, label }))}
                value={source.key}
                onChange={winds.selectSource}
              />
            </Row>
            <Diagram
              shapes={drawRunwayDiagram(winds.diagram, source.wind, assessment.ends, DIAGRAM_PALETTE)}
              maxWidth={460}
              description={`Runways of ${airport.icao}. ${windText}`}
            />
            <Text variant="caption" align="center">
              {winds.diagramCaption}
            </Text>
          </Column>
          {intoWindRunway && <FactRow facts={listIntoWindFacts(intoWindRunway)} />}
        </Card>
      </Column>
      <Column gap="lg">
        {winds.tables.map((table, index) => (
          <RunwayCard key={index} table={table} winds={winds} onOpenClosure={setOpenedNotam} />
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
