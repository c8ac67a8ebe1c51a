import type { HighlightSegment } from '@downroute/aviation';
import { type GlossaryTerm, summarizeTerm } from '@downroute/client';
import { applyOpacity, colors, radii, spacing } from '@downroute/theme';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Text, Touchable } from '../ui';

interface TermRowProps {
  term: GlossaryTerm;
  isStarred?: boolean;
  /** True for the term in a tablet's detail pane. */
  isSelected?: boolean;
  onPress: (term: GlossaryTerm) => void;
}

function renderSegments(segments: HighlightSegment[], variant: 'value' | 'body' | 'caption'): ReactNode {
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} variant={variant} color={colors.accent} style={variant !== 'value' && styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

export const TermRow = memo(function TermRow({
  term,
  isStarred,
  isSelected,
  onPress,
}: TermRowProps): ReactElement {
  const { abbreviation, meaning, detail } = summarizeTerm(term);
  return (
    <Touchable
      aria-label={`${term.entry.abbreviation}, ${term.sense.meaning}${isStarred ? ', starred' : ''}`}
      onPress={() => onPress(term)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Text variant="value" style={styles.abbreviation}>
        {renderSegments(abbreviation, 'value')}
      </Text>
      <Column fill>
        <Text>{renderSegments(meaning, 'body')}</Text>
        <Text variant="caption" numberOfLines={1}>
          {renderSegments(detail, 'caption')}
        </Text>
      </Column>
      {isStarred && <Icon name="star" size={16} color={colors.gold} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  selectedRow: { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, 0.11) },
  abbreviation: { minWidth: 64, maxWidth: '40%' },
  match: { fontWeight: '700' },
});
