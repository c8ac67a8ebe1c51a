import type { LogEntry } from '@downroute/aviation';
import {
  formatLandingBadge,
  listEntryMonths,
  type QueuedWrite,
  summarizeEntry,
  useRecordWrites,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { IoSearchOutline } from 'react-icons/io5';

import { Badge, Column, EmptyState, TextField } from '../ui';
import { FlightRow, MonthList } from './MonthList';
import { WriteBadge } from './WriteBadge';

function EntryRow({ entry, write }: { entry: LogEntry; write: QueuedWrite | undefined }): ReactElement {
  const landingLabel = formatLandingBadge(entry);
  return (
    <FlightRow
      flight={summarizeEntry(entry)}
      to={`/logbook/entry/${entry.id}`}
      remarks={entry.remarks}
      badges={
        <>
          {entry.nightMin > 0 && <Badge label="Night" color={colors.night} />}
          {landingLabel && <Badge label={landingLabel} color={colors.success} />}
          <WriteBadge write={write} />
        </>
      }
    />
  );
}

/** `entries` are oldest first. The query stays out of the URL, since the browser's history has no PIN. */
export function EntryList({ entries }: { entries: readonly LogEntry[] }): ReactElement {
  const writesById = useRecordWrites('logEntry');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const sections = useMemo(() => listEntryMonths(entries, deferredQuery), [entries, deferredQuery]);

  return (
    <Column gap="sm">
      <TextField
        type="search"
        label="Search flights"
        placeholder="Airport, aircraft, name or remark"
        autoComplete="off"
        value={query}
        onChange={setQuery}
      />
      {sections.length > 0 ? (
        <MonthList
          sections={sections}
          renderRow={(entry) => <EntryRow entry={entry} write={writesById.get(entry.id)} />}
        />
      ) : (
        <EmptyState
          icon={IoSearchOutline}
          title="No flights found"
          message={`Nothing matches “${deferredQuery.trim()}”.`}
        />
      )}
    </Column>
  );
}
