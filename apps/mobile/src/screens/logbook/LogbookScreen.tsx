import { useClient, useLogbook } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { EntryList } from '../../components/logbook/EntryList';
import { LogbookGate } from '../../components/logbook/LogbookGate';
import {
  FailedEntryNotice,
  IncompleteNotice,
  LogFromRosterButton,
} from '../../components/logbook/LogbookPrompts';
import { PaperPages } from '../../components/logbook/PaperPages';
import { TimeTotals, TotalsView } from '../../components/logbook/TotalsView';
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
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsTablet } from '../../hooks/useIsTablet';

const VIEWS = [
  { value: 'pages', label: 'Pages', icon: 'book-outline' },
  { value: 'flights', label: 'Flights', icon: 'list-outline' },
  { value: 'totals', label: 'Totals', icon: 'stats-chart-outline' },
] as const;

/** From this window width, the header has room for Log from roster, and totals fit beside the flights. */
const MIN_WIDE_WIDTH = 1000;
/** Below this window height, as on a phone in landscape, the pages take the room of Log from roster. */
const MIN_PROMPT_HEIGHT = 500;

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
  const { width, height } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WIDTH;
  // The spread fills less than half of this window, so the totals follow it.
  const isTabletPortrait = isTablet && height > width;
  const paddingBottom = useBottomInset();
  const result = useLogbook();
  const { logbook, isComplete, loadError } = result;
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('pages');
  const hasEntries = logbook.entries.length > 0;
  const isPromptShown = !isWide && (view !== 'pages' || height >= MIN_PROMPT_HEIGHT);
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
      {isPromptShown && <LogFromRosterButton />}
    </>
  );

  function renderView(): ReactElement {
    if (!hasEntries && view !== 'totals') return renderWithoutEntries();
    if (view === 'flights') {
      return (
        <Row fill gap="xl" align="stretch">
          <Column fill>
            <EntryList entries={logbook.entries} header={prompts} />
          </Column>
          {isWide && (
            <ScrollView style={styles.totals} contentContainerStyle={{ paddingBottom }}>
              <TimeTotals logbook={logbook} />
            </ScrollView>
          )}
        </Row>
      );
    }
    return (
      <Column gap="md">
        {prompts}
        {view === 'pages' && <PaperPages key={logbook.pageCount} logbook={logbook} />}
        {(view === 'totals' || isTabletPortrait) && <TotalsView logbook={logbook} />}
      </Column>
    );
  }

  return (
    <Screen
      title="Logbook"
      isScrollable={view !== 'flights' || !hasEntries}
      actions={
        <Row>
          {isTablet && <Column style={styles.viewControl}>{viewControl}</Column>}
          {isWide && <LogFromRosterButton />}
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

const styles = StyleSheet.create({ viewControl: { width: 320 }, totals: { width: 420, flexGrow: 0 } });
