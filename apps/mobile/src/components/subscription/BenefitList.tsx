import { PRO_BENEFITS } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { Column, Icon, type IconName, IconTile, Row, Text } from '../ui';

const ICONS: Record<(typeof PRO_BENEFITS)[number]['id'], IconName> = {
  favorites: 'star',
  weather: 'watch-outline',
  export: 'document-text-outline',
};

export function BenefitList({ isActive }: { isActive: boolean }): ReactElement {
  return (
    <Column gap="md">
      {PRO_BENEFITS.map(({ id, title, description }) => (
        <Row key={id} gap="md">
          <IconTile name={ICONS[id]} size={40} color={colors.gold} />
          <Column fill>
            <Text variant="strong">{title}</Text>
            <Text variant="small">{description}</Text>
          </Column>
          {isActive && <Icon name="checkmark-circle" color={colors.success} />}
        </Row>
      ))}
    </Column>
  );
}
