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
import { type ReactElement, useState } from 'react';
import { IoAdd, IoRestaurantOutline } from 'react-icons/io5';

import { Button, Card, Choice, Column, Grid, Row, Text } from '../ui';
import { LabelBadge } from './Byline';
import { FeedView } from './FeedView';
import { PostExcerpt } from './PostBody';
import { SpotMap } from './SpotMap';

export function CrewSpotsTab({ airport }: { airport: Airport }): ReactElement {
  const [kind, setKind] = useState<CrewSpot['spotKind'] | null>(null);
  const spots = useCrewSpots(airport.icao, kind);
  return (
    <Column gap="lg">
      <Row wrap justify="space-between">
        <Choice label="Kind" options={SPOT_FILTER_OPTIONS} value={kind} onChange={setKind} />
        <Button
          label="Add a crew spot"
          icon={IoAdd}
          variant="secondary"
          to={`/airports/${airport.icao}/edit/spot`}
        />
      </Row>
      <FeedView
        feed={spots}
        noun="the crew spots"
        emptyState={{ icon: IoRestaurantOutline, ...EMPTY_STATES.spots }}
      >
        <Grid>
          <SpotMap airport={airport} pins={spots.items} />
          <Column gap="sm">
            {spots.items.map((spot, index) => (
              <Card key={spot.id} to={`/airports/${airport.icao}/spots/${spot.id}`}>
                <Row gap="md">
                  <Text variant="code" color={colors[SPOT_KINDS[spot.spotKind].tone]}>
                    {index + 1}
                  </Text>
                  <Column fill>
                    <Text variant="strong">{spot.title}</Text>
                    <Text variant="caption">
                      {describeSpotLocation(airport, spot)} · {describeReplyCount(spot.replyCount)}
                    </Text>
                  </Column>
                  <LabelBadge value={describeWriteStatus(spot) ?? SPOT_KINDS[spot.spotKind]} />
                </Row>
                <PostExcerpt post={spot} />
              </Card>
            ))}
          </Column>
        </Grid>
      </FeedView>
    </Column>
  );
}
