import { useClient, useLogbook } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { EntryList } from '../../components/logbook/EntryList';
import { LogbookGate } from '../../components/logbook/LogbookGate';
import {
  FailedEntryNotice,
  IncompleteNotice,
  LogFromRosterButton,
} from '../../components/logbook/LogbookPrompts';
import { PaperPages } from '../../components/logbook/PaperPages';
import { TotalsView } from '../../components/logbook/TotalsView';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  IconButton,
  Row,
  Screen,
  SegmentedControl,
  Skeleton,
} from '../../components/ui';
import { useIsTablet } from '../../hooks/useIsTablet';

const VIEWS = [
  { value: 'pages', label: 'Pages', icon: 'book-outline' },
  { value: 'flights', label: 'Flights', icon: 'list-outline' },
  { value: 'totals', label: 'Totals', icon: 'stats-chart-outline' },
] as const;

function EmptyLogbook(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="book-outline"
      title="No flights logged yet"
      message="Log a flight from your roster or by hand, and bring your earlier hours forward."
    >
      <Button label="Add a flight" icon="add" onPress={() => navigation.navigate('LogEntry', {})} />
      <LogFromRosterButton isAlwaysShown />
      <Button
        label="Enter previous experience"
        variant="text"
        onPress={() => navigation.navigate('PreviousExperience')}
      />
    </EmptyState>
  );
}

function UnlockedLogbook(): ReactElement {
  const navigation = useNavigation();
  const { refresh } = useClient();
  const isTablet = useIsTablet();
  const result = useLogbook();
  const { logbook, isComplete, loadError } = result;
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('pages');
  const hasEntries = logbook.entries.length > 0;
  const viewControl = <SegmentedControl label="View" options={VIEWS} value={view} onChange={setView} />;

  function renderWithoutEntries(): ReactElement {
    if (isComplete) return <EmptyLogbook />;
    return loadError ? (
      <ErrorState title="Can't load your logbook" error={loadError} onRetry={refresh} />
    ) : (
      <Skeleton />
    );
  }

  const prompts = (
    <>
      <IncompleteNotice {...result} />
      <FailedEntryNotice />
      {!isTablet && <LogFromRosterButton />}
    </>
  );

  function renderView(): ReactElement {
    if (!hasEntries && view !== 'totals') return renderWithoutEntries();
    if (view === 'flights') return <EntryList entries={logbook.entries} header={prompts} />;
    return (
      <Column gap="md">
        {prompts}
        {view === 'pages' ? (
          <PaperPages key={logbook.pageCount} logbook={logbook} />
        ) : (
          <TotalsView logbook={logbook} />
        )}
      </Column>
    );
  }

  return (
    <Screen
      title="Logbook"
      isScrollable={view !== 'flights' || !hasEntries}
      actions={
        <Row>
          {isTablet && <Column style={{ width: 320 }}>{viewControl}</Column>}
          {isTablet && <LogFromRosterButton />}
          <IconButton
            icon="add"
            label="Add flight"
            isTinted
            onPress={() => navigation.navigate('LogEntry', {})}
          />
        </Row>
      }
      toolbar={!isTablet && viewControl}
    >
      {renderView()}
    </Screen>
  );
}

export function LogbookScreen(): ReactElement {
  return (
    <LogbookGate>
      <UnlockedLogbook />
    </LogbookGate>
  );
}
