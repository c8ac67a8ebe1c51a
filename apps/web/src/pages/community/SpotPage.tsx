import { describeSpotLocation, findAirport } from '@downroute/aviation';
import { SPOT_KINDS, useCrewSpots } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoNavigateOutline } from 'react-icons/io5';
import { useParams } from 'react-router';

import { MissingPost } from '../../components/community/FeedView';
import { PostBody } from '../../components/community/PostBody';
import { PostHeader } from '../../components/community/PostHeader';
import { Replies } from '../../components/community/Replies';
import { SpotMap } from '../../components/community/SpotMap';
import { Button, Column, Grid, HeroCard, Page } from '../../components/ui';

export function SpotPage(): ReactElement {
  const { icao = '', id } = useParams();
  const airport = findAirport(icao);
  const feed = useCrewSpots(icao);
  const spot = feed.items.find((item) => item.id === id);
  const listPath = `/airports/${icao}?tab=spots`;
  if (!airport || !spot) return <MissingPost title="Crew spot" backTo={listPath} feed={feed} />;
  const kind = SPOT_KINDS[spot.spotKind];
  const mapUrl = `https://www.openstreetmap.org/?mlat=${spot.lat}&mlon=${spot.lon}&zoom=16`;
  return (
    <Page title={spot.title} backTo={listPath}>
      <Grid>
        <Column gap="md">
          <HeroCard label={kind.label} color={colors[kind.tone]} detail={describeSpotLocation(airport, spot)}>
            <PostBody post={spot} />
            <PostHeader post={spot} listPath={listPath} />
          </HeroCard>
          <SpotMap airport={airport} pins={[spot]} />
          <Button
            label="Open in OpenStreetMap"
            icon={IoNavigateOutline}
            variant="secondary"
            onClick={() => window.open(mapUrl, '_blank', 'noopener,noreferrer')}
          />
        </Column>
        <Replies post={spot} />
      </Grid>
    </Page>
  );
}
