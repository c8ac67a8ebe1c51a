import { describeSpotLocation, findAirport } from '@downroute/aviation';
import { type CrewSpot, SPOT_KINDS, useCrewSpots } from '@downroute/client';
import { colors } from '@downroute/theme';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { MissingPost } from '../../components/community/MissingPost';
import { PostBody } from '../../components/community/PostBody';
import { PostHeader } from '../../components/community/PostHeader';
import { SpotMap } from '../../components/community/SpotMap';
import { Thread } from '../../components/community/Thread';
import { Button, HeroCard, showErrorToast, Text } from '../../components/ui';

function openMapsApp({ title, lat, lon }: CrewSpot): Promise<unknown> {
  const position = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  // encodeURIComponent keeps parentheses, which delimit the label of a geo: URL.
  const name = encodeURIComponent(title).replaceAll('(', '%28').replaceAll(')', '%29');
  const url =
    Platform.OS === 'android'
      ? `geo:0,0?q=${position}(${name})`
      : `https://maps.apple.com/?ll=${position}&q=${name}`;
  return Linking.openURL(url).catch(() => showErrorToast('No maps app is installed.'));
}

export function SpotScreen({
  route: { params },
}: StaticScreenProps<{ icao: string; id: string }>): ReactElement {
  const navigation = useNavigation();
  const airport = findAirport(params.icao);
  const feed = useCrewSpots(params.icao);
  const spot = feed.items.find(({ id }) => id === params.id);
  if (!airport || !spot) return <MissingPost title="Crew spot" feed={feed} />;
  const kind = SPOT_KINDS[spot.spotKind];
  return (
    <Thread title="Crew spot" post={spot} refetchPost={feed.refetch}>
      <HeroCard label={kind.label} color={colors[kind.tone]} detail={describeSpotLocation(airport, spot)}>
        <Text variant="heading" role="heading" selectable>
          {spot.title}
        </Text>
        <PostBody post={spot} />
        <PostHeader post={spot} onRemoved={() => navigation.canGoBack() && navigation.goBack()} />
      </HeroCard>
      <SpotMap airport={airport} pins={[spot]} />
      <Button
        label="Open in Maps"
        icon="navigate-outline"
        variant="secondary"
        isCompact
        onPress={() => openMapsApp(spot)}
      />
    </Thread>
  );
}
