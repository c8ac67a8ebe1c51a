import { useUnreadCount } from '@downroute/client';
import { applyOpacity, colors, fontSizes, radii, spacing } from '@downroute/theme';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '../components/ui';
import { SlidingThumb } from '../components/ui/SlidingThumb';
import { TAB_BAR_HEIGHT } from '../constants/layout';

const TAB_ICONS: Record<string, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'home', unselected: 'home-outline' },
  Airports: { selected: 'airplane', unselected: 'airplane-outline' },
  Logbook: { selected: 'book', unselected: 'book-outline' },
  Community: { selected: 'chatbubbles', unselected: 'chatbubbles-outline' },
  More: { selected: 'grid', unselected: 'grid-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const unreadCount = useUnreadCount();
  // The bar may overlap the margin of the iOS home indicator, but not Android's navigation buttons.
  const bottom = Math.max(spacing.md, insets.bottom + (Platform.OS === 'ios' ? -spacing.md : spacing.xs));

  return (
    <View style={[styles.container, { bottom }]}>
      <View role="tablist" aria-label="Main" style={styles.capsule}>
        {Platform.OS === 'ios' && <BlurView tint="dark" intensity={60} style={StyleSheet.absoluteFill} />}
        <SlidingThumb index={state.index} segmentCount={state.routes.length} style={styles.thumb} />
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? colors.accent : colors.textSoft;
          const icon = TAB_ICONS[name]?.[isSelected ? 'selected' : 'unselected'];
          const hasBadge = name === 'Community' && unreadCount > 0;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={hasBadge ? `${name}, ${unreadCount} unread` : name}
              aria-selected={isSelected}
              haptic="selection"
              style={styles.tab}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                navigation.navigate(name);
              }}
            >
              {icon && <Icon name={icon} size={22} color={color} />}
              <Text color={color} numberOfLines={1} maxFontSizeMultiplier={1} style={styles.label}>
                {name}
              </Text>
              {hasBadge && <View style={styles.badge} />}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  capsule: {
    width: '100%',
    maxWidth: 520,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.round,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: applyOpacity(colors.text, 0.16),
    backgroundColor: applyOpacity(colors.card, Platform.OS === 'ios' ? 0.6 : 0.97),
  },
  thumb: {
    marginVertical: 4,
    marginHorizontal: 2,
    borderRadius: radii.round,
    backgroundColor: applyOpacity(colors.text, 0.11),
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  label: { fontSize: fontSizes.label, lineHeight: 14, fontWeight: '600' },
  badge: {
    position: 'absolute',
    top: 9,
    left: '62%',
    width: 9,
    height: 9,
    borderRadius: radii.round,
    backgroundColor: colors.gold,
  },
});
