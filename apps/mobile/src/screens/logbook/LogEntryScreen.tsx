import {
  deleteLogEntry,
  type LogEntryRecord,
  type RosterSector,
  useClient,
  useLogEntryEditor,
  useOpenedFlight,
  useRecordWrites,
  useSyncStatus,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AircraftCard } from '../../components/logbook/AircraftCard';
import { LandingCard } from '../../components/logbook/LandingCard';
import { LogbookGate } from '../../components/logbook/LogbookGate';
import { RouteCard } from '../../components/logbook/RouteCard';
import {
  DateField,
  EmptyState,
  FormTextField,
  IconButton,
  Notice,
  Screen,
  showErrorToast,
  showToast,
  Skeleton,
  SplitColumns,
  SubmitButton,
} from '../../components/ui';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';

/** With `id` it edits that entry, with `sectorId` it logs that roster sector, and otherwise it starts blank. */
type Params = { id?: string; sectorId?: string } | undefined;

function EntryForm({ entry, sector }: { entry?: LogEntryRecord; sector?: RosterSector }): ReactElement {
  const client = useClient();
  const navigation = useNavigation();
  const editor = useLogEntryEditor({
    entry,
    sector,
    onSaved: () => {
      showToast(entry ? 'Entry updated' : 'Flight logged');
      closeEditor();
    },
  });
  const { form, values, changeValues, diversionNotice } = editor;
  const closeEditor = useDiscardConfirmation(form.formState.isDirty);
  const write = useRecordWrites('logEntry').get(entry?.id ?? '');

  async function deleteEntry(record: LogEntryRecord): Promise<void> {
    const undoDeletion = await deleteLogEntry(client, record);
    showToast('Entry deleted', { label: 'Undo', onPress: () => undoDeletion().catch(showErrorToast) });
    closeEditor();
  }

  return (
    <Screen
      title={entry ? 'Edit entry' : `Log ${sector?.flightNo || 'a flight'}`}
      subtitle={sector && 'Scheduled times. Tap to correct.'}
      isWide
      actions={
        entry && (
          <IconButton
            icon="trash-outline"
            label="Delete entry"
            color={colors.danger}
            onPress={() => deleteEntry(entry).catch(showErrorToast)}
          />
        )
      }
      footer={<SubmitButton label="Save entry" form={form} />}
    >
      {write?.status === 'rejected' && (
        <Notice tone="error" title="This entry was not accepted" message={write.error?.message} />
      )}
      {write?.status === 'conflict' && (
        <Notice
          tone="error"
          title="Also changed on another device"
          message="Compare the two versions."
          onPress={() => navigation.navigate('EntryConflict', { writeId: write.id })}
        />
      )}
      <SplitColumns
        first={
          <>
            <DateField
              label="Date (UTC)"
              value={values.date}
              onChange={(date) => changeValues({ date })}
              error={form.formState.errors.date?.message}
            />
            <RouteCard editor={editor} />
            {diversionNotice && <Notice icon="git-branch-outline" title={diversionNotice} />}
            <LandingCard editor={editor} />
          </>
        }
        second={
          <>
            <AircraftCard editor={editor} />
            <FormTextField control={form.control} name="remarks" label="Remarks" multiline />
          </>
        }
      />
    </Screen>
  );
}

function EntryLoader({ id, sectorId }: NonNullable<Params>): ReactElement {
  const { entry, sector, missingMessage } = useOpenedFlight(id, sectorId);
  const { isSyncing } = useSyncStatus();
  if (!missingMessage) return <EntryForm entry={entry} sector={sector} />;
  return (
    <Screen title="Logbook">
      {isSyncing ? (
        <Skeleton />
      ) : (
        <EmptyState icon="book-outline" title="Flight not found" message={missingMessage} />
      )}
    </Screen>
  );
}

export function LogEntryScreen({ route }: StaticScreenProps<Params>): ReactElement {
  const { id, sectorId } = route.params ?? {};
  return (
    <LogbookGate>
      <EntryLoader key={id ?? sectorId} id={id} sectorId={sectorId} />
    </LogbookGate>
  );
}
