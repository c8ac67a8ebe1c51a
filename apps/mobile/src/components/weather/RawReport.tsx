import { splitReportTerms } from '@downroute/aviation';
import { showGlossaryTerm } from '@downroute/client';
import { applyOpacity, colors, radii, spacing } from '@downroute/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text as InlineText } from 'react-native';

import { Card, Notice, Text } from '../ui';

/** Inline text in which a tap on a coded group opens its glossary entry. */
export function ReportGroups({ text }: { text: string }): ReactNode {
  return splitReportTerms(text).map(({ text: group, term }, index) =>
    term === undefined ? (
      group
    ) : (
      <InlineText
        key={index}
        role="link"
        onPress={() => showGlossaryTerm(term, 'weather')}
        style={styles.term}
      >
        {group}
      </InlineText>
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
  term: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.inputBorder,
  },
  report: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: applyOpacity(colors.page, 0.6),
  },
});
