import { useFavorites, useSavedStatus } from '@downroute/client';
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

export function SavedBadge({ airport: { icao } }: AirportTabProps): ReactElement | null {
  const status = useSavedStatus(icao);
  if (!status) return null;
  return (
    <Row>
      <Badge
        label={status.label}
        icon="download-outline"
        color={status.isSavedCopy ? colors.gold : colors.textSecondary}
      />
    </Row>
  );
}
