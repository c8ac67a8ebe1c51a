import { describeProPeriod, useIsPro, useProSubscription, useSession } from '@downroute/client';
import { colors } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge, Card, Column, Icon, IconTile, Row, Text } from '../ui';

export function SubscriptionCard(): ReactElement {
  const navigation = useNavigation();
  const proUntil = useSession().user?.proUntil;
  const isPro = useIsPro();
  const subscription = useProSubscription();
  const summary =
    isPro && proUntil
      ? describeProPeriod(proUntil, subscription)
      : 'Go Pro for unlimited favorites, watch and widget weather and the logbook PDF';

  return (
    <Card
      color={colors.gold}
      aria-label={`Subscription: ${isPro ? 'Pro' : 'Free'}. ${summary}`}
      onPress={() => navigation.navigate('Subscription')}
    >
      <Row gap="md">
        <IconTile name={isPro ? 'ribbon' : 'ribbon-outline'} color={colors.gold} />
        <Column fill gap="xxs">
          <Row>
            <Text variant="strong">Subscription</Text>
            <Badge label={isPro ? 'PRO' : 'FREE'} color={isPro ? colors.gold : colors.textSoft} />
          </Row>
          <Text variant="caption" color={colors.textSoft}>
            {summary}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={16} color={colors.gold} />
      </Row>
    </Card>
  );
}
