import { createExcerpt, type TextSegment } from '@downroute/aviation';
import { showGlossaryTerm } from '@downroute/client';
import { colors } from '@downroute/theme';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, Text as InlineText } from 'react-native';

import { Button, Column, Text } from '../ui';

function renderSegment(segment: TextSegment, index: number): ReactElement | string {
  if (segment.kind === 'text') return segment.text;
  if (segment.kind === 'unknown') {
    return (
      <InlineText key={index} style={styles.unknown}>
        {segment.text}
      </InlineText>
    );
  }
  return (
    <InlineText
      key={index}
      role="link"
      onPress={() => showGlossaryTerm(segment.abbreviation)}
      style={styles.term}
    >
      {segment.text}
    </InlineText>
  );
}

/** The plain text of a notice. A tap on a term opens its glossary sheet. */
export function NotamText({ segments }: { segments: readonly TextSegment[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [segments]);
  const excerpt = createExcerpt(segments);
  return (
    <Column align="flex-start">
      <Text color={colors.textSoft} style={styles.text}>
        {(excerpt && !isExpanded ? excerpt : segments).map(renderSegment)}
      </Text>
      {excerpt && (
        <Button
          label={isExpanded ? 'Show less' : 'Show the full text'}
          variant="text"
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.button}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: 'stretch' },
  term: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.inputBorder,
  },
  unknown: { color: colors.gold, fontStyle: 'italic' },
  button: { paddingHorizontal: 0 },
});
