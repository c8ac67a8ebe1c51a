import {
  formatImportAction,
  type ImportPreview,
  listFloatingZoneOptions,
  listImportStats,
  summarizeImport,
  useHomeBase,
  useRosterImport,
} from '@downroute/client';
import { dutyToneColors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoGlobeOutline } from 'react-icons/io5';

import { ImportGroups } from '../../components/roster/ImportGroups';
import { getPeriodRosterPath } from '../../components/roster/paths';
import { RosterDropZone } from '../../components/roster/RosterDropZone';
import styles from '../../components/roster/RosterImport.module.css';
import {
  Button,
  Choice,
  Column,
  EmptyState,
  Field,
  HeroCard,
  Notice,
  Page,
  showErrorToast,
  showToast,
  StatRow,
  Text,
} from '../../components/ui';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';

const PAGE_PROPS = { title: 'Import roster', backTo: '/roster' };

function PreviewSummary({
  preview: { fileName, roster, rowsByGroup },
}: {
  preview: ImportPreview;
}): ReactElement {
  const { title, range, zoneWarning, estimateNote } = summarizeImport(roster, useHomeBase().homeTimeZone);
  const stats = listImportStats(rowsByGroup).map(({ tone, ...stat }) => ({
    ...stat,
    color: dutyToneColors[tone],
  }));
  return (
    <>
      <HeroCard label="Preview" detail={range} footer={<StatRow stats={stats} />}>
        <Column>
          <Text variant="heading">{title}</Text>
          <Text variant="small">{fileName}</Text>
        </Column>
      </HeroCard>
      {zoneWarning && <Notice tone="warning" {...zoneWarning} />}
      {estimateNote && <Text variant="caption">{estimateNote}</Text>}
    </>
  );
}

export function RosterImportPage(): ReactElement {
  const homeBase = useHomeBase();
  const rosterImport = useRosterImport();
  const { preview, fileError, floatingTimeZone, isReading } = rosterImport;
  const closePage = useDiscardConfirmation(rosterImport.hasChanges);
  const zoneOptions = listFloatingZoneOptions(homeBase);
  const dropZone = (
    <RosterDropZone
      isCompact={preview !== undefined}
      isReading={isReading}
      onFile={(file) => void rosterImport.openFile(file).catch(showErrorToast)}
    />
  );

  function setFloatingTimeZone(timeZone: string): void {
    rosterImport.setFloatingTimeZone(timeZone).catch(showErrorToast);
  }

  if (!preview) {
    return (
      <Page {...PAGE_PROPS} isNarrow>
        {fileError && <Notice tone="error" {...fileError} />}
        {dropZone}
      </Page>
    );
  }

  const { hasFloatingTimes, range } = preview.roster;
  if (hasFloatingTimes && floatingTimeZone === undefined) {
    return (
      <Page {...PAGE_PROPS} isNarrow>
        <EmptyState
          icon={IoGlobeOutline}
          title="Which time zone does this file use?"
          message="It lists times without a zone. You can change your answer in the preview."
        >
          {zoneOptions.map(({ value, label, description }) => (
            <Button
              key={label}
              label={label}
              title={description}
              variant="secondary"
              onClick={() => setFloatingTimeZone(value)}
            />
          ))}
        </EmptyState>
        {dropZone}
      </Page>
    );
  }

  function importDuties(): Promise<void> {
    return rosterImport.confirmImport().then(() => {
      showToast('Roster imported');
      closePage(range ? getPeriodRosterPath(range, homeBase.homeTimeZone) : '/roster');
    }, showErrorToast);
  }

  const actionLabel = formatImportAction(preview);
  return (
    <Page {...PAGE_PROPS}>
      <div className={styles.layout}>
        <Column gap="md">
          <PreviewSummary preview={preview} />
          {hasFloatingTimes && (
            <Field label="The file’s times are in">
              <Choice
                label="The file’s times are in"
                appearance="segments"
                options={zoneOptions}
                value={floatingTimeZone}
                onChange={setFloatingTimeZone}
              />
            </Field>
          )}
          <Button
            label={actionLabel ?? 'Nothing to import'}
            disabled={!actionLabel}
            isLoading={isReading || rosterImport.isSaving}
            onClick={importDuties}
          />
          {dropZone}
        </Column>
        <ImportGroups
          rowsByGroup={preview.rowsByGroup}
          toggleRow={rosterImport.toggleRow}
          setType={rosterImport.setType}
        />
      </div>
    </Page>
  );
}
