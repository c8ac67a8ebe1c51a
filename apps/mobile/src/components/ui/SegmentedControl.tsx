import { applyOpacity, colors, MIN_TOUCH_SIZE, radii, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SelectionProps } from './Chip';
import { Icon } from './Icon';
import { SlidingThumb } from './SlidingThumb';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Two to four equal segments that fill the parent's width. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <SlidingThumb index={selectedIndex} segmentCount={options.length} style={styles.thumb} />
      {options.map((option, index) => {
        const color = index === selectedIndex ? colors.textOnAccent : colors.textSecondary;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={index === selectedIndex}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <Text variant="small" color={color} align="center" style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    backgroundColor: colors.raised,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  thumb: {
    margin: 3,
    borderRadius: radii.input - 3,
    backgroundColor: colors.accent,
    boxShadow: `0 0 6px ${applyOpacity(colors.accent, 0.5)}`,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { fontWeight: '700', flexShrink: 1 },
});
