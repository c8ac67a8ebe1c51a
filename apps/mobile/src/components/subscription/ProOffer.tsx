import { type Plan, PLANS } from '@downroute/client';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';

import { useIsTablet } from '../../hooks/useIsTablet';
import { usePurchaseFlow } from '../../hooks/usePurchaseFlow';
import { useServices } from '../../services/context';
import { Button, Column, Notice, Row, Screen, showErrorToast, Skeleton, Text } from '../ui';
import { PlanTiles } from './PlanTiles';
import { ProCard } from './ProCard';

export function ProOffer(): ReactElement {
  const { billing } = useServices();
  const isTablet = useIsTablet();
  const offerQuery = useQuery({ queryKey: ['plan-offers'], queryFn: () => billing.listOffers() });
  const { runningAction, notice, purchasePlan, restorePurchases } = usePurchaseFlow();
  const [selectedPlan, setSelectedPlan] = useState<Plan>('yearly');
  const offers = offerQuery.data ?? [];
  const offer = offers.find(({ plan }) => plan === selectedPlan) ?? offers[0];

  const action =
    offer || offerQuery.isPending ? (
      <Button
        label={offer ? `Subscribe for ${offer.displayPrice} a ${PLANS[offer.plan].period}` : 'Subscribe'}
        variant="gold"
        isLoading={runningAction === 'purchase'}
        disabled={!offer || runningAction !== null}
        onPress={() => offer && purchasePlan(offer.plan)}
      />
    ) : (
      <>
        {!notice && (
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            title="Prices are not available"
            message="The store could not be reached. Check your connection and retry."
          />
        )}
        <Button
          label="Retry"
          icon="refresh"
          variant="secondary"
          isLoading={offerQuery.isFetching}
          onPress={offerQuery.refetch}
        />
      </>
    );
  const checkout = (
    <Column gap="sm">
      {notice && <Notice {...notice} />}
      {action}
    </Column>
  );

  return (
    <Screen title="Subscription" footer={isTablet ? undefined : checkout}>
      <ProCard title={'All your airports, ready\u00a0offline'} isActive={false} />
      {offerQuery.isPending && <Skeleton cardCount={1} />}
      {offer && <PlanTiles offers={offers} selectedPlan={offer.plan} onSelect={setSelectedPlan} />}
      {isTablet && checkout}
      <Column>
        <Text variant="caption" align="center">
          Billed to your store account. Renews automatically unless you cancel there at least 24 hours before
          the period ends.
        </Text>
        <Button
          label="Restore purchases"
          variant="text"
          isLoading={runningAction === 'restore'}
          disabled={runningAction !== null}
          onPress={restorePurchases}
        />
        <Row justify="center" wrap>
          {billing.legalLinks.map(({ label, url }) => (
            <Button
              key={label}
              role="link"
              label={label}
              variant="text"
              onPress={() => Linking.openURL(url).catch(showErrorToast)}
            />
          ))}
        </Row>
      </Column>
    </Screen>
  );
}
