import { searchAirports } from '@downroute/aviation';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { SearchResultRow } from '../../components/airports/AirportRow';
import {
  FavoritesSection,
  FlownSection,
  NearbySection,
  NextSection,
} from '../../components/airports/AirportSections';
import { TabPage } from '../../components/airports/TabPage';
import {
  EmptyState,
  ListGroup,
  NavigationDisclaimer,
  Screen,
  SearchField,
  SplitColumns,
  Text,
} from '../../components/ui';
import { useIsTablet } from '../../hooks/useIsTablet';

const MAX_RESULT_COUNT = 20;

function SearchResults({ query }: { query: string }): ReactElement {
  const airports = useMemo(() => searchAirports(query, MAX_RESULT_COUNT), [query]);
  const isTablet = useIsTablet();
  if (airports.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="No airport found"
        message={`Nothing matches “${query}”. Try an ICAO or IATA code, a name or a city.`}
      />
    );
  }
  const rows = airports.map((airport) => <SearchResultRow key={airport.icao} airport={airport} />);
  const secondColumnRows = isTablet ? rows.splice(Math.ceil(rows.length / 2)) : [];
  return (
    <>
      <SplitColumns
        first={<ListGroup>{rows}</ListGroup>}
        second={secondColumnRows.length > 0 && <ListGroup>{secondColumnRows}</ListGroup>}
      />
      {airports.length === MAX_RESULT_COUNT && (
        <Text variant="caption" align="center">
          Type more to narrow the list.
        </Text>
      )}
    </>
  );
}

export function AirportsScreen(): ReactElement {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const openFirstResult = (): void => {
    const [airport] = searchAirports(query, 1);
    if (airport) navigation.navigate('Airport', { icao: airport.icao });
  };
  return (
    <Screen
      title="Airports"
      toolbar={
        <SearchField
          label="Search airports"
          placeholder="ICAO, IATA, name or city"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={openFirstResult}
        />
      }
      isScrollable={false}
    >
      {/* The key returns the page to its top when a search starts or ends. */}
      <TabPage key={deferredQuery ? 'results' : 'lists'}>
        {deferredQuery ? (
          <SearchResults query={deferredQuery} />
        ) : (
          <SplitColumns
            first={
              <>
                <NextSection />
                <FavoritesSection />
              </>
            }
            second={
              <>
                <FlownSection />
                <NearbySection />
              </>
            }
          />
        )}
        <NavigationDisclaimer />
      </TabPage>
    </Screen>
  );
}
