import type { GlossaryList } from '@downroute/client';
import { colors, spacing } from '@downroute/theme';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { playHaptic, Text } from '../ui';

const MIN_LETTER_HEIGHT = 15;
const MAX_LETTER_HEIGHT = 24;

interface AlphabetIndexProps {
  headings: GlossaryList['headings'];
  onSelect: (rowIndex: number) => void;
}

/** The strip beside the A-Z list. A tap or a drag along it jumps to a letter. */
export function AlphabetIndex({ headings, onSelect }: AlphabetIndexProps): ReactElement {
  const [height, setHeight] = useState(headings.length * MAX_LETTER_HEIGHT);
  const [selectedIndex, setSelectedIndex] = useState(0);
  // With the keyboard open there is room only for some of the letters; a drag still reaches all of them.
  const letterStep = Math.ceil((headings.length * MIN_LETTER_HEIGHT) / height);

  const selectHeading = (index: number): void => {
    const heading = headings[index];
    if (!heading) return;
    setSelectedIndex(index);
    playHaptic('selection');
    onSelect(heading.rowIndex);
  };
  const getIndexAt = (locationY: number): number => Math.floor((locationY / height) * headings.length);

  return (
    <View
      accessible
      role="slider"
      aria-label="Jump to letter"
      aria-valuenow={selectedIndex}
      aria-valuetext={headings[selectedIndex]?.title}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        selectHeading(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setHeight(Math.max(MIN_LETTER_HEIGHT, nativeEvent.layout.height))}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => selectHeading(getIndexAt(nativeEvent.locationY))}
      onResponderMove={({ nativeEvent }) => {
        const index = getIndexAt(nativeEvent.locationY);
        if (index !== selectedIndex) selectHeading(index);
      }}
      style={[styles.strip, { maxHeight: headings.length * MAX_LETTER_HEIGHT }]}
    >
      {headings
        .filter((_, index) => index % letterStep === 0)
        .map(({ title }) => (
          <Text
            key={title}
            variant="label"
            color={colors.accent}
            maxFontSizeMultiplier={1}
            style={styles.letter}
          >
            {title}
          </Text>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    width: 44,
    // The strip extends into the screen's margin.
    marginRight: -spacing.lg,
    alignItems: 'center',
    justifyContent: 'space-around',
    pointerEvents: 'box-only',
  },
  letter: { letterSpacing: 0 },
});
