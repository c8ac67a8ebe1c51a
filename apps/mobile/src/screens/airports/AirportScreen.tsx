import { findAirport, formatAirportCodes } from '@downroute/aviation';
import { AIRPORT_TABS, parseAirportTabKey } from '@downroute/client';
import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FavoriteButton, SavedBadge } from '../../components/airports/AirportHeader';
import { AIRPORT_TAB_CONTENTS } from '../../components/airports/airportTabContents';
import { TabStrip } from '../../components/airports/TabStrip';
import { Column, EmptyState, Screen } from '../../components/ui';

/** `tab` is a key of `AIRPORT_TABS`. */
type AirportScreenProps = StaticScreenProps<{ icao: string; tab?: string }>;

export function AirportScreen({ route: { params } }: AirportScreenProps): ReactElement {
  const navigation = useNavigation();
  const airport = findAirport(params.icao);
  if (!airport) {
    return (
      <Screen title="Airport">
        <EmptyState
          icon="search-outline"
          title="Airport not found"
          message="No airport has this code. Search for it by name on the Airports tab."
        />
      </Screen>
    );
  }

  const selectedKey = parseAirportTabKey(params.tab);
  const Content = AIRPORT_TAB_CONTENTS[selectedKey];
  return (
    <Screen
      title={formatAirportCodes(airport)}
      subtitle={airport.name}
      actions={!airport.isMilitary && <FavoriteButton airport={airport} />}
      toolbar={
        <Column>
          <SavedBadge airport={airport} />
          <TabStrip
            tabs={AIRPORT_TABS}
            selectedKey={selectedKey}
            onSelect={(tab) => navigation.dispatch(CommonActions.setParams({ tab }))}
          />
        </Column>
      }
      isScrollable={false}
      isWide
      hasDisclaimer
    >
      <Content key={airport.icao} airport={airport} />
    </Screen>
  );
}
