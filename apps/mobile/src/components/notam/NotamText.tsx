import { createExcerpt, type TextSegment } from '@downroute/aviation';
import { colors } from '@downroute/theme';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, Text as InlineText } from 'react-native';

import { GlossaryLink } from '../abbreviations/GlossaryLink';
import { Button, Column, Text } from '../ui';

export function renderSegment(segment: TextSegment, index: number): ReactElement | string {
  if (segment.kind === 'text') return segment.text;
  if (segment.kind === 'unknown') {
    return (
      <InlineText key={index} style={styles.unknown}>
        {segment.text}
      </InlineText>
    );
  }
  return (
    <GlossaryLink
      key={index}
      text={segment.text}
      abbreviation={segment.abbreviation}
      meaning={segment.text}
    />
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
  unknown: { color: colors.gold, fontStyle: 'italic' },
  button: { paddingHorizontal: 0 },
});
