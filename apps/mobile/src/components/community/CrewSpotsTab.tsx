import { type Airport, describeSpotLocation } from '@downroute/aviation';
import {
  type CrewSpot,
  describeReplyCount,
  describeWriteStatus,
  EMPTY_STATES,
  SPOT_FILTER_OPTIONS,
  SPOT_KINDS,
  useCrewSpots,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useIsTablet } from '../../hooks/useIsTablet';
import type { AirportTabProps } from '../airports/TabPage';
import { Card, ChipGroup, Column, IconButton, Row, Text } from '../ui';
import { FeedList, getId } from './FeedList';
import { LabelBadge } from './LabelBadge';
import { PostExcerpt } from './PostBody';
import { SpotMap } from './SpotMap';

function SpotCard({
  airport,
  spot,
  pinNumber,
}: {
  airport: Airport;
  spot: CrewSpot;
  pinNumber: number;
}): ReactElement {
  const navigation = useNavigation();
  const kind = SPOT_KINDS[spot.spotKind];
  return (
    <Card onPress={() => navigation.navigate('Spot', { icao: airport.icao, id: spot.id })}>
      <Row gap="md">
        <Text variant="code" color={colors[kind.tone]}>
          {pinNumber}
        </Text>
        <Column fill>
          <Text variant="strong">{spot.title}</Text>
          <Text variant="caption">
            {describeSpotLocation(airport, spot)} · {describeReplyCount(spot.replyCount)}
          </Text>
        </Column>
        <LabelBadge value={describeWriteStatus(spot) ?? kind} />
      </Row>
      <PostExcerpt post={spot} />
    </Card>
  );
}

export function CrewSpotsTab({ airport }: AirportTabProps): ReactElement {
  const navigation = useNavigation();
  const [kind, setKind] = useState<CrewSpot['spotKind'] | null>(null);
  const isTablet = useIsTablet();
  const spots = useCrewSpots(airport.icao, kind);
  return (
    <FeedList
      feed={spots}
      getKey={getId}
      renderItem={(spot) => (
        <SpotCard airport={airport} spot={spot} pinNumber={spots.items.indexOf(spot) + 1} />
      )}
      noun="the crew spots"
      emptyState={{ icon: 'restaurant-outline', ...EMPTY_STATES.spots }}
      aside={
        <>
          <Row>
            <Column fill>
              <ChipGroup label="Kind" options={SPOT_FILTER_OPTIONS} value={kind} onChange={setKind} />
            </Column>
            <IconButton
              icon="add"
              label="Add a crew spot"
              isTinted
              onPress={() => navigation.navigate('SpotEditor', { icao: airport.icao })}
            />
          </Row>
          {(isTablet || spots.items.length > 0) && <SpotMap airport={airport} pins={spots.items} />}
        </>
      }
    />
  );
}
