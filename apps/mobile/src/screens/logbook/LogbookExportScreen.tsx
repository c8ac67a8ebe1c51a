import {
  formatDuration,
  formatEntryPeriod,
  getUtcCalendarDate,
  type LogbookPeriod,
  renderLogbookHtml,
  selectDateRange,
} from '@downroute/aviation';
import { useIsPro, useLogbook, useSession } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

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
const SCOPES = [
  { value: false, label: 'All entries' },
  { value: true, label: 'Date range' },
];

function createYearToDate(): LogbookPeriod {
  const today = getUtcCalendarDate(new Date());
  return { from: `${today.slice(0, 4)}-01-01`, to: today };
}

function ExportForm(): ReactElement {
  const navigation = useNavigation();
  const { pdf } = useServices();
  const pilotName = useSession().user?.displayName ?? '';
  const isPro = useIsPro();
  const result = useLogbook();
  const [hasRange, setHasRange] = useState(false);
  const [range, setRange] = useState(createYearToDate);
  const [isExporting, setIsExporting] = useState(false);
  const selection = useMemo(
    () => (hasRange ? selectDateRange(result.logbook, range) : result.logbook),
    [hasRange, range, result.logbook],
  );
  const { entries, pageCount, totals } = selection;

  async function exportPdf(): Promise<void> {
    setIsExporting(true);
    await pdf
      .sharePdf(renderLogbookHtml(selection, pilotName), FILE_NAME)
      .catch(() =>
        showErrorToast('The PDF could not be created. Free up some space or choose a shorter range.'),
      );
    setIsExporting(false);
  }

  const stats = [
    { label: 'Flights', value: String(entries.length) },
    { label: 'Pages', value: String(entries.length > 0 ? pageCount : 0) },
    { label: 'Total time', value: formatDuration(totals.blockMin) },
  ];
  return (
    <Screen
      title="Export as PDF"
      footer={
        isPro ? (
          <Button
            label="Create PDF"
            icon="share-outline"
            isLoading={isExporting}
            disabled={entries.length === 0 || !result.isComplete}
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
      <SegmentedControl label="Entries to export" options={SCOPES} value={hasRange} onChange={setHasRange} />
      {hasRange && (
        <DateField label="From" value={range.from} onChange={(from) => setRange({ ...range, from })} />
      )}
      {hasRange && (
        <DateField
          label="To"
          value={range.to}
          onChange={(to) => setRange({ ...range, to })}
          error={range.to < range.from ? 'The range ends before it starts.' : undefined}
        />
      )}
      <HeroCard label="Pilot logbook" detail="A4 landscape" footer={<StatRow stats={stats} />}>
        <Text variant="title">{pilotName}</Text>
        <Text variant="small">{formatEntryPeriod(entries) || 'No flights to export'}</Text>
      </HeroCard>
      <Notice
        title="Ready to sign"
        icon="create-outline"
        message="Each page carries your totals forward, earlier flights included, and has a signature line."
      />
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
