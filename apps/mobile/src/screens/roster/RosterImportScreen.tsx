import {
  formatImportAction,
  listFloatingZoneOptions,
  READING_FILE_TEXT,
  useHomeBase,
  useRosterImport,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import { type ReactElement, useState } from 'react';

import { ImportPreviewList } from '../../components/roster/import/ImportPreviewList';
import {
  Button,
  EmptyState,
  Field,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  SegmentedControl,
  showErrorToast,
  showToast,
} from '../../components/ui';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useReminderPermissionRequest } from '../../hooks/useReminderPermissionRequest';
import { useServices } from '../../services/context';

const TITLE = 'Import roster';

export function RosterImportScreen(): ReactElement {
  const { files } = useServices();
  const requestReminderPermission = useReminderPermissionRequest();
  const rosterImport = useRosterImport();
  const { preview, fileError, floatingTimeZone, isReading } = rosterImport;
  const closeScreen = useDiscardConfirmation(rosterImport.hasChanges);
  const [isPicking, setIsPicking] = useState(false);
  const zoneOptions = listFloatingZoneOptions(useHomeBase());
  const readingButton = isReading && <Button label={READING_FILE_TEXT} isLoading onPress={() => undefined} />;

  function chooseFile(): Promise<void> {
    setIsPicking(true);
    return files
      .pickFile()
      .finally(() => setIsPicking(false))
      .then((file) => (file ? rosterImport.openFile(file) : undefined))
      .catch(showErrorToast);
  }

  function setFloatingTimeZone(timeZone: string): void {
    rosterImport.setFloatingTimeZone(timeZone).catch(showErrorToast);
  }

  function importDuties(): Promise<void> {
    return rosterImport.confirmImport().then(() => {
      closeScreen();
      showToast('Roster imported');
      void requestReminderPermission();
    }, showErrorToast);
  }

  if (!preview) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={fileError ? 'alert-circle-outline' : 'calendar-outline'}
          color={fileError && colors.gold}
          title={fileError?.title ?? 'Choose your roster file'}
          message={
            fileError?.message ??
            'Export your roster from your crew system or roster app as a calendar file (.ics).'
          }
        >
          {readingButton || (
            <Button
              label={fileError ? 'Choose another file' : 'Choose file'}
              icon="folder-open-outline"
              isLoading={isPicking}
              onPress={chooseFile}
            />
          )}
        </EmptyState>
        <ListGroup>
          <ListRow
            icon="eye-outline"
            title="You check it first"
            subtitle="Nothing is saved until you confirm the preview"
          />
          <ListRow
            icon="sync-outline"
            iconColor={colors.success}
            title="Import again at any time"
            subtitle="Changed duties are updated, never doubled"
          />
          <ListRow
            icon="lock-closed-outline"
            iconColor={colors.gold}
            title="The file stays on your device"
            subtitle="Crew names and hotel details are not saved"
          />
        </ListGroup>
      </Screen>
    );
  }

  const { hasFloatingTimes } = preview.roster;
  if (hasFloatingTimes && floatingTimeZone === undefined) {
    return (
      <Screen title={TITLE} footer={readingButton}>
        <EmptyState
          icon="globe-outline"
          title="Which time zone does this file use?"
          message="It lists times without a zone. You can change your answer in the preview."
        />
        <ListGroup>
          {zoneOptions.map(({ value, label, description }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              onPress={() => setFloatingTimeZone(value)}
            />
          ))}
        </ListGroup>
      </Screen>
    );
  }

  const actionLabel = formatImportAction(preview);
  const actionButton = actionLabel ? (
    <Button label={actionLabel} isLoading={rosterImport.isSaving} onPress={importDuties} />
  ) : (
    <Button label="Nothing to import. Close" variant="secondary" onPress={closeScreen} />
  );
  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      actions={
        <IconButton
          icon="folder-open-outline"
          label="Choose another file"
          disabled={isPicking}
          onPress={chooseFile}
        />
      }
      footer={readingButton || actionButton}
    >
      <ImportPreviewList
        preview={preview}
        toggleRow={rosterImport.toggleRow}
        setType={rosterImport.setType}
        zoneControl={
          hasFloatingTimes ? (
            <Field label="The file’s times are in">
              <SegmentedControl
                label="The file’s times are in"
                options={zoneOptions}
                value={floatingTimeZone}
                onChange={setFloatingTimeZone}
              />
            </Field>
          ) : null
        }
      />
    </Screen>
  );
}
