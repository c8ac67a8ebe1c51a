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
import type { ReactElement } from 'react';
import { IoBookOutline, IoTrashOutline } from 'react-icons/io5';
import { useParams, useSearchParams } from 'react-router';

import { AircraftCard, LandingCard, RouteCard } from '../../components/logbook/EntryCards';
import {
  Button,
  Column,
  EmptyState,
  Form,
  Grid,
  Notice,
  Page,
  showErrorToast,
  showToast,
  Skeleton,
} from '../../components/ui';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useReturnPath } from '../../hooks/useReturnPath';

function EntryForm({ entry, sector }: { entry?: LogEntryRecord; sector?: RosterSector }): ReactElement {
  const client = useClient();
  const returnPath = useReturnPath('/logbook');
  const editor = useLogEntryEditor({
    entry,
    sector,
    onSaved: () => {
      showToast(entry ? 'Entry updated' : 'Flight logged');
      closeEditor(returnPath);
    },
  });
  const { form, diversionNotice } = editor;
  const closeEditor = useDiscardConfirmation(form.formState.isDirty);
  const write = useRecordWrites('logEntry').get(entry?.id ?? '');

  async function deleteEntry(record: LogEntryRecord): Promise<void> {
    const undoDeletion = await deleteLogEntry(client, record);
    showToast('Entry deleted', { label: 'Undo', onClick: () => undoDeletion().catch(showErrorToast) });
    closeEditor(returnPath);
  }

  return (
    <Page
      title={entry ? 'Edit entry' : `Log ${sector?.flightNo || 'a flight'}`}
      subtitle={sector && 'Times are as scheduled. Correct any that differ.'}
      backTo={returnPath}
      actions={
        entry && (
          <Button
            label="Delete entry"
            icon={IoTrashOutline}
            variant="danger"
            onClick={() => deleteEntry(entry).catch(showErrorToast)}
          />
        )
      }
    >
      {write?.status === 'rejected' && (
        <Notice tone="error" title="This entry was not accepted" message={write.error?.message} />
      )}
      {write?.status === 'conflict' && (
        <Notice
          tone="error"
          title="Also changed on another device"
          action={<Button label="Compare" variant="text" to={`/logbook/review/${write.id}`} />}
        />
      )}
      <Form form={form} submitLabel="Save entry">
        <Grid>
          <Column gap="lg">
            <RouteCard editor={editor} />
            {diversionNotice && <Notice title={diversionNotice} />}
            <LandingCard editor={editor} />
          </Column>
          <AircraftCard editor={editor} />
        </Grid>
      </Form>
    </Page>
  );
}

function EntryLoader({ id, sectorId }: { id?: string; sectorId?: string }): ReactElement {
  const { entry, sector, missingMessage } = useOpenedFlight(id, sectorId);
  const { isSyncing } = useSyncStatus();
  if (!missingMessage) return <EntryForm entry={entry} sector={sector} />;
  return (
    <Page title="Logbook" backTo="/logbook">
      {isSyncing ? (
        <Skeleton />
      ) : (
        <EmptyState icon={IoBookOutline} title="Flight not found" message={missingMessage} />
      )}
    </Page>
  );
}

/** With `id` it edits that entry, with `sectorId` it logs that roster sector, and otherwise it starts blank. */
export function LogEntryPage(): ReactElement {
  const { id } = useParams();
  const [searchParams] = useSearchParams();
  const sectorId = searchParams.get('sectorId') ?? undefined;
  return <EntryLoader key={id ?? sectorId} id={id} sectorId={sectorId} />;
}
