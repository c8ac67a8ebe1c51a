import { formatImportAction, listFloatingZoneOptions, useHomeBase, useRosterImport } from '@downroute/client';
import { colors } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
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
import { useReminderPermissionRequest } from '../../hooks/useReminderPermissionRequest';
import { useServices } from '../../services/context';

const TITLE = 'Import roster';

export function RosterImportScreen(): ReactElement {
  const navigation = useNavigation();
  const { files } = useServices();
  const requestReminderPermission = useReminderPermissionRequest();
  const {
    preview,
    fileError,
    floatingTimeZone,
    openFile,
    setFloatingTimeZone,
    confirmImport,
    toggleRow,
    setType,
  } = useRosterImport();
  const [isBusy, setIsBusy] = useState(false);
  const zoneOptions = listFloatingZoneOptions(useHomeBase());

  async function runAction(action: () => Promise<void>): Promise<void> {
    setIsBusy(true);
    await action().catch(showErrorToast);
    setIsBusy(false);
  }

  const chooseFile = (): Promise<void> =>
    runAction(async () => {
      const file = await files.pickFile();
      if (file) await openFile(file);
    });

  const importDuties = (): Promise<void> =>
    runAction(async () => {
      await confirmImport();
      navigation.goBack();
      showToast('Roster imported');
      void requestReminderPermission();
    });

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
          <Button
            label={fileError ? 'Choose another file' : 'Choose file'}
            icon="folder-open-outline"
            isLoading={isBusy}
            onPress={chooseFile}
          />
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
      <Screen title={TITLE}>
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
  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      actions={<IconButton icon="folder-open-outline" label="Choose another file" onPress={chooseFile} />}
      footer={
        actionLabel ? (
          <Button label={actionLabel} isLoading={isBusy} onPress={importDuties} />
        ) : (
          <Button label="Nothing to import. Close" variant="secondary" onPress={() => navigation.goBack()} />
        )
      }
    >
      <ImportPreviewList
        preview={preview}
        toggleRow={toggleRow}
        setType={setType}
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
