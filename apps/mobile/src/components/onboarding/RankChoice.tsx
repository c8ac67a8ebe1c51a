import { type Rank, RANK_LABELS } from '@downroute/client';
import { colors, radii } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Icon, Row, Text } from '../ui';

const STRIPE_COUNTS: Record<Rank, number> = { captain: 4, first_officer: 3, second_officer: 2, other: 1 };

export function RankChoice({
  value,
  onChange,
}: {
  value: Rank | undefined;
  onChange: (rank: Rank) => void;
}): ReactElement {
  return (
    <Column gap="md">
      {(Object.keys(RANK_LABELS) as Rank[]).map((rank) => (
        <Card
          key={rank}
          color={rank === value ? colors.accent : undefined}
          aria-label={RANK_LABELS[rank]}
          onPress={() => onChange(rank)}
        >
          <Row gap="lg">
            <Row gap="xs" justify="flex-end" style={styles.epaulette}>
              {Array.from({ length: STRIPE_COUNTS[rank] }, (_, index) => (
                <View key={index} style={styles.stripe} />
              ))}
            </Row>
            <Column fill>
              <Text variant="subheading">{RANK_LABELS[rank]}</Text>
            </Column>
            <Icon name={rank === value ? 'checkmark-circle' : 'chevron-forward'} color={colors.accent} />
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  epaulette: {
    width: 68,
    height: 40,
    paddingRight: 7,
    backgroundColor: colors.page,
    borderRadius: radii.badge,
    borderTopLeftRadius: 20,
    borderBottomLeftRadius: 20,
  },
  stripe: { width: 6, height: '100%', backgroundColor: colors.gold },
});
