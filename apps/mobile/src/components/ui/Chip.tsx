import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type PressHandler, Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface SelectionProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Omit for a chip that performs an action. */
  isSelected?: boolean;
  onPress: PressHandler;
}

export function Chip({ label, icon, isSelected, onPress }: ChipProps): ReactElement {
  const color = isSelected ? colors.textOnAccent : colors.textSoft;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      haptic="selection"
      onPress={onPress}
      style={styles.touchArea}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="small" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A single choice among chips, in one scrolling line or, with `wrap`, in several lines. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  wrap,
}: SelectionProps<Value> & { wrap?: boolean }): ReactElement {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.group, wrap && styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { fontWeight: '600' },
  group: { flexDirection: 'row', columnGap: 6 },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
