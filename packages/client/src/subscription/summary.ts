import { formatUtcDate } from '@downroute/aviation';
import { PLANS, type Subscription } from './plans';

/** Returns a line such as "Yearly plan · renews 2 Mar 2027". `subscription` adds the plan and its renewal. */
export function describeProPeriod(proUntil: string, subscription: Subscription | undefined): string {
  const date = formatUtcDate(new Date(proUntil));
  if (!subscription?.plan) return `Active until ${date}`;
  const verb = subscription.willRenew === null ? 'paid until' : subscription.willRenew ? 'renews' : 'ends';
  return `${PLANS[subscription.plan].name} plan · ${verb} ${date}`;
}
