import { type Airport, MINUTE_MS } from '@downroute/aviation';
import {
  confirmProcedure,
  describeConfirmations,
  EMPTY_STATES,
  useClient,
  useNoiseProcedures,
  useNow,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoAdd, IoCheckmark, IoVolumeLowOutline } from 'react-icons/io5';

import { Badge, Button, Card, Column, Grid, Row, showErrorToast, Text } from '../ui';
import { FeedView } from './FeedView';
import { PostBody } from './PostBody';
import { PostHeader } from './PostHeader';

export function NoiseTab({ airport: { icao } }: { airport: Airport }): ReactElement {
  const client = useClient();
  const now = useNow(MINUTE_MS);
  const procedures = useNoiseProcedures(icao);
  return (
    <Column gap="lg">
      <Row wrap justify="space-between">
        <Text variant="small">
          Written by pilots. Confirm a procedure that still applied when you flew it.
        </Text>
        <Button
          label="Add a noise procedure"
          icon={IoAdd}
          variant="secondary"
          to={`/airports/${icao}/edit/noise`}
        />
      </Row>
      <FeedView
        feed={procedures}
        noun="the noise procedures"
        emptyState={{ icon: IoVolumeLowOutline, ...EMPTY_STATES.noise }}
      >
        <Grid>
          {procedures.items.map((procedure) => (
            <Card key={procedure.id}>
              <PostHeader post={procedure} />
              <PostBody post={procedure} />
              <Row wrap justify="space-between">
                <Text variant="small">{describeConfirmations(procedure, now)}</Text>
                {procedure.isConfirmed ? (
                  <Badge label="Confirmed" icon={IoCheckmark} color={colors.success} />
                ) : (
                  <Button
                    label="Confirm"
                    icon={IoCheckmark}
                    variant="secondary"
                    onClick={() => confirmProcedure(client, procedure).catch(showErrorToast)}
                  />
                )}
              </Row>
            </Card>
          ))}
        </Grid>
      </FeedView>
    </Column>
  );
}
