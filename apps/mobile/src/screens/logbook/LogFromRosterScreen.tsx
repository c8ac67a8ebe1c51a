import { listSectorMonths, useUnloggedSectors } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { FlightRow } from '../../components/logbook/FlightRow';
import { LogbookGate } from '../../components/logbook/LogbookGate';
import { MonthList } from '../../components/logbook/MonthList';
import { Button, EmptyState, Screen } from '../../components/ui';

function UnloggedSectors(): ReactElement {
  const navigation = useNavigation();
  const sectors = useUnloggedSectors();
  const sections = useMemo(() => listSectorMonths(sectors), [sectors]);

  return (
    <Screen title="Log from roster" subtitle="Flown sectors not logged yet" isScrollable={false}>
      <MonthList
        sections={sections}
        renderRow={(sector) => (
          <FlightRow {...sector} onPress={() => navigation.navigate('LogEntry', { sectorId: sector.id })} />
        )}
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
