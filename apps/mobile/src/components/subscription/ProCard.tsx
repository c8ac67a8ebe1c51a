import { PRO_BENEFITS } from '@downroute/client';
import { colors, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, Divider, Icon, type IconName, IconTile, Row, Text } from '../ui';

const ICONS: Record<(typeof PRO_BENEFITS)[number]['id'], IconName> = {
  favorites: 'star',
  weather: 'watch-outline',
  export: 'document-text-outline',
};

interface ProCardProps {
  title: string;
  subtitle?: string;
  isActive: boolean;
}

export function ProCard({ title, subtitle, isActive }: ProCardProps): ReactElement {
  return (
    <Card color={colors.gold} style={styles.card}>
      <Column gap="sm">
        <Row justify="space-between" wrap>
          <Text variant="label" color={colors.gold}>
            Downroute Pro
          </Text>
          <Badge
            label={isActive ? 'Active' : 'You are on Free'}
            color={isActive ? colors.success : colors.textSoft}
          />
        </Row>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {subtitle !== undefined && <Text color={colors.textSoft}>{subtitle}</Text>}
      </Column>
      <Divider />
      {PRO_BENEFITS.map((benefit) => (
        <Row key={benefit.id} gap="md">
          <IconTile name={ICONS[benefit.id]} size={40} color={colors.gold} />
          <Column fill>
            <Text variant="strong">{benefit.title}</Text>
            <Text variant="small">{benefit.description}</Text>
          </Column>
          {isActive && <Icon name="checkmark-circle" color={colors.success} />}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.lg, gap: spacing.lg } });
