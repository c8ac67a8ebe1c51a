import { showGlossaryTerm, type TermSelection } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet, Text as InlineText } from 'react-native';

/** Inline text, in the style of its parent, that opens the glossary sheet. */
export function GlossaryLink({ text, ...selection }: TermSelection & { text: string }): ReactElement {
  return (
    <InlineText role="link" onPress={() => showGlossaryTerm(selection)} style={styles.link}>
      {text}
    </InlineText>
  );
}

const styles = StyleSheet.create({
  link: {
    textDecorationLine: 'underline',
    // Android ignores these two, and draws a solid line in the color of the text.
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.inputBorder,
  },
});
