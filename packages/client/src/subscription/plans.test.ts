import { calculateYearlySavingPercent, type PlanOffer, type Subscription } from './plans';
import { describeProPeriod } from './summary';

function createOffers(monthlyPrice: number, yearlyPrice: number): PlanOffer[] {
  return [
    { plan: 'monthly', displayPrice: '', price: monthlyPrice },
    { plan: 'yearly', displayPrice: '', price: yearlyPrice },
  ];
}

describe('calculateYearlySavingPercent', () => {
  it('never overstates the saving', () => {
    expect(calculateYearlySavingPercent(createOffers(4.99, 49.99))).toBe(16);
  });

  it('is 0 when the yearly plan costs more', () => {
    expect(calculateYearlySavingPercent(createOffers(1, 20))).toBe(0);
  });

  it('is 0 when the store offers one plan', () => {
    expect(calculateYearlySavingPercent(createOffers(5, 40).slice(1))).toBe(0);
  });
});

describe('describeProPeriod', () => {
  const proUntil = '2027-03-02T10:00:00Z';

  it.each([
    [true, 'Yearly plan · renews 2 Mar 2027'],
    [false, 'Yearly plan · ends 2 Mar 2027'],
    [null, 'Yearly plan · paid until 2 Mar 2027'],
  ])('describes willRenew %s', (willRenew, expected) => {
    const subscription: Subscription = { proUntil, plan: 'yearly', store: 'app_store', willRenew };
    expect(describeProPeriod(proUntil, subscription)).toBe(expected);
  });

  it('needs only the cached profile', () => {
    expect(describeProPeriod(proUntil, undefined)).toBe('Active until 2 Mar 2027');
  });
});
