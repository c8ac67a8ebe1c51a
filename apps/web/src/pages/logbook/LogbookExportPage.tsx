import { getLogbookPage } from '@downroute/aviation';
import { EXPORT_SCOPE_OPTIONS, useIsPro, useLogbookExport } from '@downroute/client';
import { type ReactElement, useState } from 'react';
import { IoPrintOutline } from 'react-icons/io5';

import { IncompleteNotice } from '../../components/logbook/LogbookPrompts';
import { PaperSpread } from '../../components/logbook/PaperSpread';
import {
  Button,
  Choice,
  Column,
  Grid,
  HeroCard,
  Notice,
  Page,
  Section,
  StatRow,
  Text,
  TextField,
} from '../../components/ui';
import styles from './Logbook.module.css';

/** Opens the print dialog for `html` once. The sandbox allows no script in the document. */
function PrintFrame({ html, onPrinted }: { html: string; onPrinted: () => void }): ReactElement {
  return (
    <iframe
      title="Logbook print layout"
      sandbox="allow-modals allow-same-origin"
      srcDoc={html}
      className={styles.printFrame}
      onLoad={({ currentTarget }) => {
        currentTarget.contentWindow?.print();
        onPrinted();
      }}
    />
  );
}

export function LogbookExportPage(): ReactElement {
  const isPro = useIsPro();
  const logbookExport = useLogbookExport();
  const { hasRange, range, setRange, selection } = logbookExport;
  const [printJob, setPrintJob] = useState<{ id: number; html: string; isLoading: boolean }>();

  return (
    <Page
      title="Print to PDF"
      subtitle="Each page carries your totals forward, earlier flights included, and has a signature line."
      backTo="/logbook"
    >
      <IncompleteNotice {...logbookExport.result} />
      <Grid>
        <HeroCard
          label="Pilot logbook"
          detail="A4 landscape"
          footer={<StatRow stats={logbookExport.stats} />}
        >
          <Text variant="title">{logbookExport.pilotName}</Text>
          <Text variant="small">{logbookExport.periodText}</Text>
        </HeroCard>
        <Column gap="md">
          <Choice
            label="Entries to print"
            appearance="segments"
            options={EXPORT_SCOPE_OPTIONS}
            value={hasRange}
            onChange={logbookExport.setHasRange}
          />
          {hasRange && (
            <Grid minimumWidth={160}>
              <TextField
                type="date"
                label="From"
                value={range.from}
                onChange={(from) => setRange({ ...range, from })}
              />
              <TextField
                type="date"
                label="To"
                value={range.to}
                onChange={(to) => setRange({ ...range, to })}
                error={logbookExport.rangeError}
              />
            </Grid>
          )}
          {isPro ? (
            <>
              <Button
                label="Print logbook"
                icon={IoPrintOutline}
                disabled={!logbookExport.canExport}
                isLoading={logbookExport.isExporting || printJob?.isLoading}
                onClick={() =>
                  logbookExport.exportSelection((html) =>
                    setPrintJob({ id: Date.now(), html, isLoading: true }),
                  )
                }
              />
              <Text variant="caption" align="center">
                For a file, choose “Save as PDF” in the print dialog.
              </Text>
            </>
          ) : (
            <Notice
              tone="warning"
              title="Printing needs Pro"
              message="You buy Pro in the Downroute phone app. It then works here too."
            />
          )}
        </Column>
      </Grid>
      {selection.entries.length > 0 && (
        <Section title="First page">
          <PaperSpread page={getLogbookPage(selection, 0)} />
        </Section>
      )}
      {printJob && (
        <PrintFrame
          key={printJob.id}
          html={printJob.html}
          onPrinted={() => setPrintJob({ ...printJob, isLoading: false })}
        />
      )}
    </Page>
  );
}
