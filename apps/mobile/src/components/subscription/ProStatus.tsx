import { describeProPeriod, STORES, useProSubscription } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Button, Column, Divider, HeroCard, Screen, showErrorToast, Text } from '../ui';
import { BenefitList } from './BenefitList';

export function ProStatus({ proUntil }: { proUntil: string }): ReactElement {
  const subscription = useProSubscription();
  const store = subscription?.store ? STORES[subscription.store] : null;
  return (
    <Screen title="Subscription">
      <HeroCard label="Downroute Pro" detail="Active" color={colors.gold}>
        <Column gap="xs">
          <Text variant="display" role="heading">
            You are on Pro
          </Text>
          <Text color={colors.textSoft}>{describeProPeriod(proUntil, subscription)}</Text>
        </Column>
        <Divider />
        <BenefitList isActive />
      </HeroCard>
      {store && (
        <Button
          label="Manage subscription"
          icon="open-outline"
          variant="secondary"
          onPress={() => Linking.openURL(store.managementUrl).catch(showErrorToast)}
        />
      )}
      <Text variant="caption" align="center">
        Change or cancel your plan in {store?.name ?? 'the store where you subscribed'}. If Pro ends, your
        favorites and your logbook stay.
      </Text>
    </Screen>
  );
}
