import {
  formatUtcClock,
  formatUtcTime,
  getMinutesBetween,
  getUtcCalendarDate,
  groupByMonth,
} from '@downroute/aviation';
import { type RosterSector, useUnloggedSectors } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { FlightRow } from '../../components/logbook/FlightRow';
import { LogbookGate } from '../../components/logbook/LogbookGate';
import { MonthList } from '../../components/logbook/MonthList';
import { Button, EmptyState, Screen } from '../../components/ui';

function SectorRow({ sector }: { sector: RosterSector & { date: string } }): ReactElement {
  const navigation = useNavigation();
  const std = new Date(sector.std);
  const sta = new Date(sector.sta);
  return (
    <FlightRow
      {...sector}
      detail={[sector.flightNo, 'Scheduled'].filter(Boolean).join(' · ')}
      blockMin={getMinutesBetween(std, sta)}
      times={`${formatUtcClock(std)}–${formatUtcTime(sta)}`}
      onPress={() => navigation.navigate('LogEntry', { sectorId: sector.id })}
    />
  );
}

function UnloggedSectors(): ReactElement {
  const navigation = useNavigation();
  const sectors = useUnloggedSectors();
  const sections = useMemo(() => {
    const datedSectors = sectors.map((sector) => ({
      ...sector,
      date: getUtcCalendarDate(new Date(sector.std)),
    }));
    return groupByMonth(datedSectors).map((month) => ({ ...month, detail: `${month.items.length} to log` }));
  }, [sectors]);

  return (
    <Screen
      title="Log from roster"
      subtitle="Flown sectors that are not in your logbook"
      isScrollable={false}
    >
      <MonthList
        sections={sections}
        renderRow={(sector) => <SectorRow sector={sector} />}
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            title="Nothing left to log"
            message="A sector from your roster appears here after its scheduled arrival."
          >
            <Button
              label="Open logbook"
              variant="secondary"
              onPress={() => navigation.navigate('Tabs', { screen: 'Logbook' }, { pop: true })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

export function LogFromRosterScreen(): ReactElement {
  return (
    <LogbookGate>
      <UnloggedSectors />
    </LogbookGate>
  );
}
