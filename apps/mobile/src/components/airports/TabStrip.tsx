import { colors, MIN_TOUCH_SIZE, spacing } from '@downroute/theme';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton, Text, Touchable } from '../ui';

interface TabStripProps<Key> {
  tabs: readonly { key: Key; label: string }[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

/** Keeps part of the previous tab in view, as a hint that the strip scrolls. */
const SCROLL_MARGIN = 130;

export function TabStrip<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: TabStripProps<Key>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const tabOffsets = useRef(new Map<Key, number>());
  const scrollToTab = (key: Key): void =>
    scrollRef.current?.scrollTo({ x: Math.max(0, (tabOffsets.current.get(key) ?? 0) - SCROLL_MARGIN) });
  const [stripWidth, setStripWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        onScroll={({ nativeEvent }) =>
          setIsAtEnd(nativeEvent.contentOffset.x + stripWidth >= contentWidth - spacing.lg)
        }
      >
        <View role="tablist" style={styles.tabs}>
          {tabs.map(({ key, label }) => (
            <Touchable
              key={key}
              role="tab"
              aria-selected={key === selectedKey}
              haptic="selection"
              onLayout={({ nativeEvent }) => {
                tabOffsets.current.set(key, nativeEvent.layout.x);
                if (key === selectedKey) scrollToTab(key);
              }}
              onPress={() => {
                onSelect(key);
                scrollToTab(key);
              }}
              style={[styles.tab, key === selectedKey && styles.selectedTab]}
            >
              <Text variant="strong" color={key === selectedKey ? colors.accent : colors.textSecondary}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </ScrollView>
      {contentWidth > stripWidth && !isAtEnd && (
        <IconButton
          icon="chevron-forward"
          label="More tabs"
          color={colors.textSecondary}
          onPress={() => scrollRef.current?.scrollToEnd()}
          style={styles.moreButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg, borderBottomWidth: 1, borderColor: colors.border },
  moreButton: { position: 'absolute', right: 0, borderRadius: 0, backgroundColor: colors.page },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.accent },
});
