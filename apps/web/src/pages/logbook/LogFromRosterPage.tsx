import { listSectorMonths, useUnloggedSectors } from '@downroute/client';
import { type ReactElement, useMemo } from 'react';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';

import { FlightRow, MonthList } from '../../components/logbook/MonthList';
import { Button, EmptyState, Page } from '../../components/ui';

export function LogFromRosterPage(): ReactElement {
  const sectors = useUnloggedSectors();
  const sections = useMemo(() => listSectorMonths(sectors), [sectors]);
  return (
    <Page
      title="Log from roster"
      subtitle="Flown sectors that are not in your logbook"
      backTo="/logbook"
      isNarrow
    >
      {sections.length > 0 ? (
        <MonthList
          sections={sections}
          renderRow={(sector) => <FlightRow flight={sector} to={`/logbook/entry?sectorId=${sector.id}`} />}
        />
      ) : (
        <EmptyState
          icon={IoCheckmarkDoneOutline}
          title="Nothing left to log"
          message="A sector from your roster appears here after its scheduled arrival."
        >
          <Button label="Open logbook" variant="secondary" to="/logbook" />
        </EmptyState>
      )}
    </Page>
  );
}
