import { describePilot, useOwnPilot } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card, Column, Icon, Row, Text } from '../ui';
import { Avatar } from './Avatar';

export function ProfileCard(): ReactElement | null {
  const navigation = useNavigation();
  const pilot = useOwnPilot();
  if (!pilot) return null;
  return (
    <Card
      aria-label={`Edit profile of ${pilot.displayName}`}
      onPress={() => navigation.navigate('ProfileEdit')}
    >
      <Row gap="md">
        <Avatar pilot={pilot} size={56} />
        <Column fill>
          <Text variant="heading" numberOfLines={2}>
            {pilot.displayName}
          </Text>
          <Text variant="small" numberOfLines={2}>
            {describePilot(pilot)}
          </Text>
        </Column>
        <Icon name="create-outline" />
      </Row>
    </Card>
  );
}
