import { EXPORT_SCOPE_OPTIONS, useIsPro, useLogbookExport } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LogbookGate } from '../../components/logbook/LogbookGate';
import { IncompleteNotice } from '../../components/logbook/LogbookPrompts';
import {
  Button,
  DateField,
  HeroCard,
  Notice,
  Screen,
  SegmentedControl,
  showErrorToast,
  StatRow,
  Text,
} from '../../components/ui';
import { useServices } from '../../services/context';

const FILE_NAME = 'Pilot logbook.pdf';

function ExportForm(): ReactElement {
  const navigation = useNavigation();
  const { pdf } = useServices();
  const isPro = useIsPro();
  const logbookExport = useLogbookExport();
  const { result, hasRange, setHasRange, range, setRange, pilotName, stats, isExporting } = logbookExport;

  function exportPdf(): Promise<void> {
    return logbookExport
      .exportSelection((html) => pdf.sharePdf(html, FILE_NAME))
      .catch(() =>
        showErrorToast('The PDF could not be created. Free up some space or choose a shorter range.'),
      );
  }

  return (
    <Screen
      title="Export as PDF"
      footer={
        isPro ? (
          <Button
            label={isExporting ? 'Creating PDF…' : 'Create PDF'}
            icon="share-outline"
            isLoading={isExporting}
            disabled={!logbookExport.canExport}
            onPress={exportPdf}
          />
        ) : (
          <Button
            label="Get Pro to export"
            icon="star"
            variant="gold"
            onPress={() => navigation.navigate('Subscription')}
          />
        )
      }
    >
      <IncompleteNotice {...result} />
      <SegmentedControl
        label="Entries to export"
        options={EXPORT_SCOPE_OPTIONS}
        value={hasRange}
        onChange={setHasRange}
      />
      {hasRange && (
        <DateField label="From" value={range.from} onChange={(from) => setRange({ ...range, from })} />
      )}
      {hasRange && (
        <DateField
          label="To"
          value={range.to}
          onChange={(to) => setRange({ ...range, to })}
          error={logbookExport.rangeError}
        />
      )}
      <HeroCard label="Pilot logbook" detail="A4 landscape" footer={<StatRow stats={stats} />}>
        <Text variant="heading">{pilotName}</Text>
        <Text variant="small">{logbookExport.periodText}</Text>
      </HeroCard>
      {logbookExport.canExport && (
        <Notice
          title="Ready to sign"
          icon="create-outline"
          message="Each page carries your totals forward, earlier flights included, and has a signature line."
        />
      )}
    </Screen>
  );
}

export function LogbookExportScreen(): ReactElement {
  return (
    <LogbookGate>
      <ExportForm />
    </LogbookGate>
  );
}
