import { SubscriptionScreen } from '../../screens/subscription/SubscriptionScreen';

export const subscriptionRoutes = {
  Subscription: { screen: SubscriptionScreen, linking: 'subscription' },
};
