import {
  describeProPeriod,
  PRO_BENEFITS,
  STORES,
  useIsPro,
  useProSubscription,
  useSession,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoDocumentTextOutline, IoOpenOutline, IoStar, IoWatchOutline } from 'react-icons/io5';

import { Badge, Button, Card, Column, IconTile, Row, Section, Text } from '../ui';

const ICONS = { favorites: IoStar, weather: IoWatchOutline, export: IoDocumentTextOutline };

export function SubscriptionStatus(): ReactElement {
  const proUntil = useSession().user?.proUntil;
  const isPro = useIsPro();
  const subscription = useProSubscription();
  const store = isPro && subscription?.store ? STORES[subscription.store] : null;

  return (
    <Section title="Subscription">
      <Card color={colors.gold}>
        <Column gap="xs">
          <Row justify="space-between">
            <Text variant="heading">Downroute Pro</Text>
            <Badge
              label={isPro ? 'Active' : 'You are on Free'}
              color={isPro ? colors.success : colors.textSoft}
            />
          </Row>
          <Text as="p" variant="small">
            {isPro && proUntil
              ? describeProPeriod(proUntil, subscription)
              : 'Subscribe in the phone or tablet app, under More. Pro then applies here too.'}
          </Text>
        </Column>
        {PRO_BENEFITS.map(({ id, title, description }) => (
          <Row key={id} gap="md">
            <IconTile icon={ICONS[id]} color={colors.gold} />
            <Column fill>
              <Text variant="strong">{title}</Text>
              <Text variant="caption">{description}</Text>
            </Column>
          </Row>
        ))}
        {store && (
          <Button
            label={`Manage in ${store.name}`}
            icon={IoOpenOutline}
            variant="secondary"
            to={store.managementUrl}
          />
        )}
      </Card>
    </Section>
  );
}
