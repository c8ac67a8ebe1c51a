import { NEARBY_RADIUS_KM } from '@downroute/aviation';
import {
  type AirportListItem,
  listCivilAirports,
  useFavorites,
  useFlownAirports,
  useNearbyAirports,
  useNextAirports,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';

import { useServices } from '../../services/context';
import { Button, ListGroup, ListRow, Section, showErrorToast, Skeleton } from '../ui';
import { AirportRow } from './AirportRow';

interface AirportSectionProps {
  title: string;
  detail?: string;
  items: AirportListItem[];
  /** Shown while there are no items. */
  placeholder: ReactElement;
}

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 15;

function AirportSection({ title, detail, items, placeholder }: AirportSectionProps): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - rowCount;
  return (
    <Section title={title} detail={detail}>
      {items.length === 0 ? (
        placeholder
      ) : (
        <ListGroup>
          {items.slice(0, rowCount).map((item) => (
            <AirportRow key={item.airport.icao} {...item} />
          ))}
          {hiddenCount > 0 && (
            <Button
              label={`Show ${Math.min(hiddenCount, ROW_COUNT_STEP)} more`}
              variant="text"
              onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
            />
          )}
        </ListGroup>
      )}
    </Section>
  );
}

function Prompt(props: Parameters<typeof ListRow>[0]): ReactElement {
  return (
    <ListGroup>
      <ListRow {...props} />
    </ListGroup>
  );
}

export function NextSection(): ReactElement {
  const navigation = useNavigation();
  return (
    <AirportSection
      title="Next"
      items={useNextAirports()}
      placeholder={
        <Prompt
          icon="calendar-outline"
          title="No flights ahead"
          subtitle="Airports in your roster appear here, saved for offline use."
          onPress={() => navigation.navigate('Roster')}
        />
      }
    />
  );
}

export function FavoritesSection(): ReactElement {
  const { icaos, isLoaded, countLabel, error, refetch } = useFavorites();
  const selectPlaceholder = (): ReactElement => {
    if (isLoaded)
      return (
        <Prompt
          icon="star-outline"
          iconColor={colors.gold}
          title="No favorites yet"
          subtitle="Star an airport to keep it here and offline."
        />
      );
    if (!error) return <Skeleton cardCount={1} />;
    return (
      <Prompt
        icon="refresh"
        iconColor={colors.gold}
        title="Favorites not loaded"
        subtitle="Tap to retry."
        onPress={refetch}
      />
    );
  };
  return (
    <AirportSection
      title="Favorites"
      detail={countLabel}
      items={listCivilAirports(icaos)}
      placeholder={selectPlaceholder()}
    />
  );
}

export function FlownSection(): ReactElement {
  const items = useFlownAirports();
  return (
    <AirportSection
      title="Flown to"
      detail={items.length > 1 ? `${items.length} airports` : undefined}
      items={items}
      placeholder={
        <Prompt
          icon="airplane-outline"
          iconColor={colors.violet}
          title="No past sectors"
          subtitle="Airports appear here after you land."
        />
      }
    />
  );
}

export function NearbySection(): ReactElement {
  const { status, items, locateDevice } = useNearbyAirports(useServices().location);
  const handleLocate = (): Promise<void> => locateDevice().catch(showErrorToast);
  const placeholders: Record<typeof status, ReactElement> = {
    loading: <Skeleton cardCount={1} />,
    requestable: (
      <Prompt
        icon="navigate-outline"
        title="Enable location"
        subtitle="See the airports around you. Your position stays on this device."
        onPress={handleLocate}
      />
    ),
    blocked: (
      <Prompt
        icon="navigate-outline"
        title="Enable location"
        subtitle="Allow location for Downroute in your device's settings."
        onPress={() => Linking.openSettings().catch(showErrorToast)}
      />
    ),
    failed: (
      <Prompt
        icon="refresh"
        iconColor={colors.gold}
        title="Position not found"
        subtitle="Check that location is on, then tap to retry."
        onPress={handleLocate}
      />
    ),
    granted: (
      <Prompt
        icon="navigate-outline"
        title="No airport nearby"
        subtitle={`None is within ${NEARBY_RADIUS_KM} km of you.`}
      />
    ),
  };
  return (
    <AirportSection
      title="Nearby"
      detail={`Within ${NEARBY_RADIUS_KM} km`}
      items={items}
      placeholder={placeholders[status]}
    />
  );
}
