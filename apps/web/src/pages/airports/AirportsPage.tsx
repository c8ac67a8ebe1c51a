import { formatAirportLocation, NEARBY_RADIUS_KM, searchAirports } from '@downroute/aviation';
import {
  listCivilAirports,
  type NearbyAirportsResult,
  useFavorites,
  useFlownAirports,
  useNearbyAirports,
  useNextAirports,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import { type ReactElement, useState } from 'react';
import {
  IoAirplaneOutline,
  IoCalendarOutline,
  IoNavigateOutline,
  IoSearchOutline,
  IoStarOutline,
} from 'react-icons/io5';
import { useNavigate } from 'react-router';

import { AirportLink, AirportList } from '../../components/airports/AirportList';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Grid,
  ListRow,
  Page,
  Skeleton,
  TextField,
} from '../../components/ui';
import { browserLocation } from '../../services/location';

const MAX_RESULT_COUNT = 24;

const NEARBY_PROMPTS: Record<
  NearbyAirportsResult['status'],
  { title: string; subtitle?: string; action?: string }
> = {
  loading: { title: 'Finding your position…' },
  requestable: {
    title: 'Airports around you',
    subtitle: 'Your position stays in this browser.',
    action: 'Enable location',
  },
  blocked: {
    title: 'Enable location',
    subtitle: "Allow location for this site in your browser's settings.",
    action: 'Retry',
  },
  failed: { title: 'Position not found', subtitle: 'Check that location is on.', action: 'Retry' },
  granted: { title: 'No airport nearby', subtitle: `None is within ${NEARBY_RADIUS_KM} km of you.` },
};

function FavoriteList(): ReactElement {
  const { icaos, isLoaded, countLabel, error, refetch } = useFavorites();
  return (
    <AirportList title="Favorites" detail={countLabel} items={listCivilAirports(icaos)}>
      {isLoaded && (
        <ListRow
          icon={IoStarOutline}
          iconColor={colors.gold}
          title="No favorites yet"
          subtitle="Star an airport to keep it here and offline."
        />
      )}
      {!isLoaded &&
        (error ? (
          <ListRow
            title="Favorites not loaded"
            trailing={<Button label="Retry" variant="secondary" onClick={refetch} />}
          />
        ) : (
          <Skeleton cardCount={1} />
        ))}
    </AirportList>
  );
}

function AirportLists(): ReactElement {
  const nextAirports = useNextAirports();
  const flownAirports = useFlownAirports();
  const nearby = useNearbyAirports(browserLocation);
  const { action, ...prompt } = NEARBY_PROMPTS[nearby.status];
  return (
    <Grid minimumWidth={420}>
      <Column gap="lg">
        <AirportList title="Next" items={nextAirports}>
          <ListRow
            icon={IoCalendarOutline}
            title="No flights ahead"
            subtitle="Airports in your roster appear here, saved for offline use."
            to="/roster"
          />
        </AirportList>
        <AirportList title="Flown to" items={flownAirports}>
          <ListRow
            icon={IoAirplaneOutline}
            iconColor={colors.violet}
            title="No past sectors"
            subtitle="Airports appear here after you land."
          />
        </AirportList>
      </Column>
      <Column gap="lg">
        <FavoriteList />
        <AirportList title="Nearby" detail={`Within ${NEARBY_RADIUS_KM} km`} items={nearby.items}>
          <ListRow
            icon={IoNavigateOutline}
            {...prompt}
            trailing={action && <Button label={action} variant="secondary" onClick={nearby.locateDevice} />}
          />
        </AirportList>
      </Column>
    </Grid>
  );
}

export function AirportsPage(): ReactElement {
  const navigate = useNavigate();
  const [query, setQuery] = useState('');
  const results = searchAirports(query, MAX_RESULT_COUNT);
  return (
    <Page title="Airports" hasDisclaimer>
      <TextField
        type="search"
        label="Search airports"
        placeholder="ICAO, IATA, name or city. Enter opens the first result"
        autoComplete="off"
        autoFocus
        value={query}
        onChange={setQuery}
        onKeyDown={({ key }) => {
          if (key === 'Enter' && results[0]) void navigate(`/airports/${results[0].icao}`);
        }}
      />
      {query.trim() === '' && <AirportLists />}
      {query.trim() !== '' && results.length === 0 && (
        <EmptyState
          icon={IoSearchOutline}
          title="No airport found"
          message={`Nothing matches “${query}”. Try an ICAO or IATA code, a name or a city.`}
        />
      )}
      {results.length > 0 && (
        <Grid minimumWidth={320}>
          {results.map((airport) => (
            <Card key={airport.icao} isFlush>
              <AirportLink airport={airport} note={formatAirportLocation(airport)} />
            </Card>
          ))}
        </Grid>
      )}
    </Page>
  );
}
