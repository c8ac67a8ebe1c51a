import {
  type DecodedNotam,
  describeWind,
  drawRunwayDiagram,
  findIntoWindRunway,
  formatWind,
  listIntoWindFacts,
  RUNWAY_TABLE_LEGEND,
} from '@downroute/aviation';
import { useAirportNotams, useAirportWeather, useRunwayWinds } from '@downroute/client';
import { type ReactElement, useState } from 'react';

import { NotamCard } from '../notam';
import { RunwayCard } from '../runways/RunwayCard';
import { Diagram, DIAGRAM_PALETTE } from '../runways/RunwayDiagram';
import { Card, ChipGroup, Column, EmptyState, Notice, Row, Sheet, Skeleton, SplitColumns, Text } from '../ui';
import { OutdatedBadge } from '../weather/CategoryBadge';
import { FactCard } from './FactCard';
import { type AirportTabProps, TabPage } from './TabPage';

export function RunwaysTab({ airport }: AirportTabProps): ReactElement {
  const winds = useRunwayWinds(airport);
  const weather = useAirportWeather(airport.icao);
  const notams = useAirportNotams(airport.icao);
  const [openedNotam, setOpenedNotam] = useState<{ notam: DecodedNotam; at: Date }>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { diagram, diagramCaption, tables, sources, columns, selected, selectSource } = winds;
  const { source, assessment } = selected;

  if (tables.length === 0) {
    return (
      <EmptyState
        icon="remove-outline"
        title="No runway data"
        message={`Downroute has no runways on record for ${airport.icao}. Check the airport's charts.`}
      />
    );
  }
  if (weather.isLoading || notams.isLoading) return <Skeleton />;

  const openNotam = (notam: DecodedNotam, at: Date): void => {
    setOpenedNotam({ notam, at });
    setIsSheetVisible(true);
  };
  const outdatedLabels = columns.flatMap((column) => (column.source.isOutdated ? column.source.label : []));
  const intoWindRunway = findIntoWindRunway(assessment.ends);
  const overview = (
    <Column gap="sm">
      <ChipGroup
        label="Wind"
        options={sources.map(({ key, label }) => ({ value: key, label }))}
        value={source.key}
        onChange={selectSource}
      />
      {intoWindRunway && <FactCard facts={listIntoWindFacts(intoWindRunway)} />}
      <Card>
        <Row align="flex-start">
          <Column fill>
            <Text variant="largeValue">{source.wind ? formatWind(source.wind) : '–'}</Text>
            <Text variant="small">{source.description}</Text>
          </Column>
          {source.isOutdated && <OutdatedBadge />}
        </Row>
        <Diagram
          shapes={drawRunwayDiagram(diagram, source.wind, assessment.ends, DIAGRAM_PALETTE)}
          width="100%"
          description={`Runways of ${airport.icao}, wind ${source.wind ? describeWind(source.wind) : 'unknown'}`}
        />
        <Text variant="caption" align="center">
          {diagramCaption}
        </Text>
      </Card>
      {!weather.data && (
        <Notice tone="warning" title="Weather not loaded" message="Tap to retry." onPress={weather.refetch} />
      )}
      {outdatedLabels.length > 0 && !source.isOutdated && (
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
          message="This runway is not in the list below."
          onPress={() => openNotam(notam, source.time)}
        />
      ))}
    </Column>
  );

  return (
    <TabPage airport={airport}>
      <SplitColumns
        first={overview}
        second={
          <>
            {tables.map((table, index) => (
              <RunwayCard key={index} table={table} winds={winds} onOpenNotam={openNotam} />
            ))}
            <Text variant="caption">{RUNWAY_TABLE_LEGEND}</Text>
          </>
        }
      />
      <Sheet isVisible={isSheetVisible} title="Runway NOTAM" onClose={() => setIsSheetVisible(false)}>
        {openedNotam && <NotamCard {...openedNotam} />}
      </Sheet>
    </TabPage>
  );
}
