import { describeProPeriod, STORES, useProSubscription } from '@downroute/client';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Button, Screen, showErrorToast, Text } from '../ui';
import { ProCard } from './ProCard';

export function ProStatus({ proUntil }: { proUntil: string }): ReactElement {
  const subscription = useProSubscription();
  const store = subscription?.store ? STORES[subscription.store] : null;
  return (
    <Screen title="Subscription">
      <ProCard title="You are on Pro" subtitle={describeProPeriod(proUntil, subscription)} isActive />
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
