import type { LogEntry } from '@downroute/aviation';
import {
  formatLandingBadge,
  listEntryMonths,
  type QueuedWrite,
  summarizeEntry,
  useRecordWrites,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { Badge, Column, EmptyState, SearchField } from '../ui';
import { FlightRow } from './FlightRow';
import { MonthList } from './MonthList';
import { WriteBadge } from './WriteBadge';

function EntryRow({ entry, write }: { entry: LogEntry; write: QueuedWrite | undefined }): ReactElement {
  const navigation = useNavigation();
  const landingLabel = formatLandingBadge(entry);
  return (
    <FlightRow
      {...summarizeEntry(entry)}
      badges={
        <>
          {entry.nightMin > 0 && <Badge label="Night" color={colors.night} />}
          {landingLabel && <Badge label={landingLabel} color={colors.success} />}
          <WriteBadge write={write} />
        </>
      }
      onPress={() => navigation.navigate('LogEntry', { id: entry.id })}
    />
  );
}

/** `entries` are oldest first. `header` scrolls with the list. */
export function EntryList({
  entries,
  header,
}: {
  entries: readonly LogEntry[];
  header: ReactNode;
}): ReactElement {
  const writesById = useRecordWrites('logEntry');
  const [query, setQuery] = useState('');
  const sections = useMemo(() => listEntryMonths(entries, query), [entries, query]);

  return (
    <MonthList
      sections={sections}
      renderRow={(entry) => <EntryRow entry={entry} write={writesById.get(entry.id)} />}
      header={
        <Column gap="md">
          {header}
          <SearchField
            label="Search flights"
            placeholder="Airport, aircraft, remark"
            value={query}
            onChangeText={setQuery}
          />
        </Column>
      }
      emptyState={
        <EmptyState
          icon="search-outline"
          title="No flights found"
          message={`Nothing matches “${query.trim()}”.`}
        />
      }
    />
  );
}
