import { splitReportTerms } from '@downroute/aviation';
import { showGlossaryTerm } from '@downroute/client';
import type { ReactElement, ReactNode } from 'react';

import { Notice, Text } from '../ui';
import styles from './Weather.module.css';

/** Inline text in which a coded group opens its glossary entry. */
export function ReportGroups({ text }: { text: string }): ReactNode {
  return splitReportTerms(text).map(({ text: group, term }, index) =>
    term ? (
      <button
        key={index}
        type="button"
        className={styles.term}
        onClick={() => showGlossaryTerm({ abbreviation: term, category: 'weather' })}
      >
        {group}
      </button>
    ) : (
      group
    ),
  );
}

export function RawReport({ text }: { text: string }): ReactElement {
  return (
    <Text as="p" variant="mono" className={styles.report}>
      <ReportGroups text={text} />
    </Text>
  );
}

/** Stands in for a METAR or TAF that is missing, or whose `text` could not be decoded. */
export function UnavailableReport({ name, text }: { name: string; text?: string }): ReactElement {
  if (!text) return <Notice title={`No ${name} for this airport`} />;
  return (
    <>
      <Notice tone="warning" title="Could not be decoded" message="This is the report as issued." />
      <RawReport text={text} />
    </>
  );
}
