import { drawRunwayDiagram, formatWind, INTO_WIND_CAVEAT, RUNWAY_TABLE_LEGEND } from '@downroute/aviation';
import { type RunwaysTabView, type TimedNotam, useRunwaysTab } from '@downroute/client';
import { colors } from '@downroute/theme';
import { type ReactElement, useState } from 'react';

import { GlossarySheet } from '../abbreviations/GlossarySheet';
import { NotamCard } from '../notam/NotamCard';
import { RunwayCard } from '../runways/RunwayCard';
import { Diagram, DIAGRAM_PALETTE } from '../runways/RunwayDiagram';
import { Card, ChipGroup, Column, EmptyState, Notice, Sheet, Skeleton, SplitColumns, Text } from '../ui';
import { FactCard } from './FactCard';
import { type AirportTabProps, TabPage } from './TabPage';

interface WindOverviewProps {
  view: RunwaysTabView;
  onOpenNotam: (timedNotam: TimedNotam) => void;
}

function WindOverview({ view, onOpenNotam }: WindOverviewProps): ReactElement {
  const { source, assessment } = view.selected;
  return (
    <Column gap="sm">
      <ChipGroup label="Wind" {...view.windChoice} />
      {view.warnings.map(({ title, message, retry, timedNotam }, index) => (
        <Notice
          key={index}
          tone="warning"
          title={title}
          message={retry ? [message, 'Tap to retry.'].filter(Boolean).join(' ') : message}
          onPress={timedNotam ? () => onOpenNotam(timedNotam) : retry}
        />
      ))}
      {view.intoWindFacts && <FactCard facts={view.intoWindFacts} />}
      {view.intoWindFacts && (
        <Text variant="caption" color={colors.textSoft} align="center">
          {INTO_WIND_CAVEAT}
        </Text>
      )}
      <Card>
        <Column>
          <Text variant="largeValue">{source.wind ? formatWind(source.wind) : '–'}</Text>
          <Text variant="small">{source.description}</Text>
        </Column>
        <Diagram
          shapes={drawRunwayDiagram(view.diagram, source.wind, assessment.ends, DIAGRAM_PALETTE)}
          width="100%"
          description={view.diagramDescription}
        />
        <Text variant="caption" align="center">
          {view.diagramCaption}
        </Text>
      </Card>
    </Column>
  );
}

export function RunwaysTab({ airport }: AirportTabProps): ReactElement {
  const view = useRunwaysTab(airport);
  const [openedNotam, setOpenedNotam] = useState<TimedNotam>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (view.emptyState) return <EmptyState icon="remove-outline" {...view.emptyState} />;
  if (view.isLoading) return <Skeleton />;

  const openNotam = (timedNotam: TimedNotam): void => {
    setOpenedNotam(timedNotam);
    setIsSheetVisible(true);
  };
  return (
    <TabPage airport={airport}>
      <SplitColumns
        first={<WindOverview view={view} onOpenNotam={openNotam} />}
        second={
          <>
            {view.tables.map((table, index) => (
              <RunwayCard key={index} table={table} view={view} onOpenNotam={openNotam} />
            ))}
            <Text variant="caption">{RUNWAY_TABLE_LEGEND}</Text>
          </>
        }
      />
      <Sheet isVisible={isSheetVisible} title="Runway NOTAM" onClose={() => setIsSheetVisible(false)}>
        {openedNotam && <NotamCard notam={openedNotam.notam} at={openedNotam.at} />}
        <GlossarySheet isNested />
      </Sheet>
    </TabPage>
  );
}
