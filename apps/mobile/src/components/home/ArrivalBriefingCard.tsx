import { useNextArrival } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Column, NavigationDisclaimer } from '../ui';
import { BriefingCard } from '../weather/BriefingCard';

export function ArrivalBriefingCard(): ReactElement | null {
  const navigation = useNavigation();
  const sector = useNextArrival();
  if (!sector) return null;
  return (
    <Column>
      <BriefingCard sector={sector} onPress={() => navigation.navigate('Airport', { icao: sector.arr })} />
      <NavigationDisclaimer />
    </Column>
  );
}
