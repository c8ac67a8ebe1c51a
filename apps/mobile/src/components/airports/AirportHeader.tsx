import { formatAge, MINUTE_MS } from '@downroute/aviation';
import { useAirportWeather, useFavorites, useNow, useSavedAirportCodes } from '@downroute/client';
import { colors } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge, IconButton, Row, showErrorToast } from '../ui';
import type { AirportTabProps } from './TabPage';

export function FavoriteButton({ airport: { icao } }: AirportTabProps): ReactElement {
  const navigation = useNavigation();
  const { icaos, setFavorite } = useFavorites();
  const isFavorite = icaos.includes(icao);
  const toggleFavorite = async (): Promise<void> => {
    if ((await setFavorite(icao, !isFavorite)) === 'limitReached') navigation.navigate('Subscription');
  };
  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      label={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
      color={colors.gold}
      haptic="selection"
      onPress={() => toggleFavorite().catch(showErrorToast)}
    />
  );
}

/** Shown for an airport that is saved ahead, and for any airport whose page comes from storage. */
export function SavedBadge({ airport: { icao } }: AirportTabProps): ReactElement | null {
  const { savedAt, isSavedCopy } = useAirportWeather(icao);
  const isSavedAhead = useSavedAirportCodes().includes(icao);
  const now = useNow(MINUTE_MS);
  if (!savedAt || !(isSavedAhead || isSavedCopy)) return null;
  return (
    <Row>
      <Badge
        label={`Saved offline · ${formatAge(savedAt, now)}`}
        icon="download-outline"
        color={isSavedCopy ? colors.gold : colors.textSecondary}
      />
    </Row>
  );
}
