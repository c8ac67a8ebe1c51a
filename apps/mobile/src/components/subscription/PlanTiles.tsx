import { calculateYearlySavingPercent, type Plan, type PlanOffer, PLANS } from '@downroute/client';
import { applyOpacity, colors, radii, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text, Touchable } from '../ui';

interface PlanTilesProps {
  offers: PlanOffer[];
  selectedPlan: Plan;
  onSelect: (plan: Plan) => void;
}

export function PlanTiles({ offers, selectedPlan, onSelect }: PlanTilesProps): ReactElement {
  const savingPercent = calculateYearlySavingPercent(offers);
  return (
    <Row gap="md" align="stretch" role="radiogroup" style={styles.row}>
      {offers.map(({ plan, displayPrice }) => {
        const { name, period } = PLANS[plan];
        const isSelected = plan === selectedPlan;
        const saving = plan === 'yearly' && savingPercent > 0 ? `Save ${savingPercent}%` : null;
        return (
          <Touchable
            key={plan}
            role="radio"
            aria-checked={isSelected}
            aria-label={[name, `${displayPrice} a ${period}`, saving].filter(Boolean).join(', ')}
            haptic="selection"
            onPress={() => onSelect(plan)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <Row justify="space-between">
              <Text variant="label" color={isSelected ? colors.accent : colors.textSecondary}>
                {name}
              </Text>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? colors.accent : colors.inputBorder}
              />
            </Row>
            <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
              {displayPrice}
            </Text>
            <Text variant="small">a {period}</Text>
            {saving && (
              <View style={styles.tag}>
                <Text variant="label" color={colors.textOnAccent}>
                  {saving}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm },
  tile: {
    flex: 1,
    padding: 14,
    paddingTop: spacing.lg,
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, 0.1) },
  tag: {
    position: 'absolute',
    top: -11,
    left: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    backgroundColor: colors.gold,
    borderRadius: radii.round,
  },
});
