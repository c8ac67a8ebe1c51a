import { type LogbookResult, useClient, useLogbook, useUnloggedSectors } from '@downroute/client';
import type { ReactElement } from 'react';
import { IoAdd, IoBookOutline, IoCalendarOutline, IoPrintOutline } from 'react-icons/io5';
import { useSearchParams } from 'react-router';

import { EntryList } from '../../components/logbook/EntryList';
import { FailedEntryNotice, IncompleteNotice } from '../../components/logbook/LogbookPrompts';
import { PaperPages } from '../../components/logbook/PaperPages';
import { TotalsView } from '../../components/logbook/TotalsView';
import { Button, Choice, EmptyState, ErrorState, Page, Row, Skeleton } from '../../components/ui';
import styles from './Logbook.module.css';

const VIEWS = [
  { value: 'pages', label: 'Pages' },
  { value: 'flights', label: 'Flights' },
  { value: 'totals', label: 'Totals' },
] as const;

type View = (typeof VIEWS)[number]['value'];

function EmptyLogbook({ isComplete, loadError }: LogbookResult): ReactElement {
  const { refresh } = useClient();
  if (!isComplete)
    return loadError ? (
      <ErrorState title="Can't load your logbook" error={loadError} onRetry={refresh} />
    ) : (
      <Skeleton />
    );
  return (
    <EmptyState
      icon={IoBookOutline}
      title="No flights logged yet"
      message="Log a flight from your roster or by hand, and bring your earlier hours forward."
    >
      <Button label="Enter previous experience" variant="secondary" to="/logbook/previous-experience" />
    </EmptyState>
  );
}

function LogbookView({ view, result }: { view: View; result: LogbookResult }): ReactElement {
  const { logbook } = result;
  if (view === 'totals') return <TotalsView logbook={logbook} />;
  if (logbook.entries.length === 0) return <EmptyLogbook {...result} />;
  if (view === 'pages') return <PaperPages logbook={logbook} />;
  return (
    <div className={styles.flights}>
      <EntryList entries={logbook.entries} />
      <aside aria-label="Totals">
        <TotalsView logbook={logbook} />
      </aside>
    </div>
  );
}

export function LogbookPage(): ReactElement {
  const result = useLogbook();
  const sectorCount = useUnloggedSectors().length;
  const [searchParams, setSearchParams] = useSearchParams();
  const view = VIEWS.find(({ value }) => value === searchParams.get('view'))?.value ?? 'pages';

  return (
    <Page
      title="Logbook"
      actions={
        <>
          <Choice
            label="View"
            appearance="segments"
            options={VIEWS}
            value={view}
            onChange={(value) => setSearchParams({ view: value }, { replace: true })}
          />
          <Row wrap>
            <Button label="Print" icon={IoPrintOutline} variant="secondary" isIconOnly to="/logbook/export" />
            <Button
              label={sectorCount > 0 ? `Log from roster (${sectorCount})` : 'Log from roster'}
              icon={IoCalendarOutline}
              variant="secondary"
              to="/logbook/roster"
            />
            <Button label="Add flight" icon={IoAdd} to="/logbook/entry" />
          </Row>
        </>
      }
    >
      <IncompleteNotice {...result} />
      <FailedEntryNotice />
      <LogbookView view={view} result={result} />
    </Page>
  );
}
