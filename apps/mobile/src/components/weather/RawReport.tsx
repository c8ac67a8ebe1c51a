import { splitReportTerms } from '@downroute/aviation';
import { applyOpacity, colors, radii, spacing } from '@downroute/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GlossaryLink } from '../abbreviations/GlossaryLink';
import { Card, Notice, Text } from '../ui';

/** Adds a word joiner, since a line break after the sign of "-RA" would make light rain read as moderate. */
function preventLineBreak(group: string): string {
  return group.replace(/^-/, '-\u2060');
}

/** Inline text in which a tap on a coded group opens its glossary entry. */
export function ReportGroups({ text }: { text: string }): ReactNode {
  return splitReportTerms(text).map(({ text: group, term }, index) =>
    term === undefined ? (
      preventLineBreak(group)
    ) : (
      <GlossaryLink key={index} text={preventLineBreak(group)} abbreviation={term} category="weather" />
    ),
  );
}

export function RawReport({ text }: { text: string }): ReactElement {
  return (
    <Text variant="mono" style={styles.report}>
      <ReportGroups text={text} />
    </Text>
  );
}

export function UndecodedReport({ text }: { text: string }): ReactElement {
  return (
    <Card>
      <Notice tone="warning" title="Could not be decoded" message="This is the report as issued." />
      <RawReport text={text} />
    </Card>
  );
}

const styles = StyleSheet.create({
  report: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: applyOpacity(colors.page, 0.6),
  },
});
