import { MINUTE_MS } from '@downroute/aviation';
import {
  confirmProcedure,
  describeConfirmations,
  EMPTY_STATES,
  type NoiseProcedure,
  useClient,
  useNoiseProcedures,
  useNow,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { AirportTabProps } from '../airports/TabPage';
import { Badge, Button, Card, Column, Divider, IconButton, Row, showErrorToast, Text } from '../ui';
import { FeedList, getId } from './FeedList';
import { PostBody } from './PostBody';
import { PostHeader } from './PostHeader';

function ProcedureCard({ procedure }: { procedure: NoiseProcedure }): ReactElement {
  const client = useClient();
  const now = useNow(MINUTE_MS);
  return (
    <Card>
      <PostHeader post={procedure} />
      <PostBody post={procedure} />
      <Divider />
      <Row>
        <Column fill>
          <Text variant="small">{describeConfirmations(procedure, now)}</Text>
        </Column>
        {procedure.isConfirmed ? (
          <Badge label="Confirmed" icon="checkmark" color={colors.success} />
        ) : (
          <Button
            label="Confirm"
            icon="checkmark"
            variant="secondary"
            isCompact
            onPress={() => confirmProcedure(client, procedure).catch(showErrorToast)}
          />
        )}
      </Row>
    </Card>
  );
}

export function NoiseTab({ airport: { icao } }: AirportTabProps): ReactElement {
  const navigation = useNavigation();
  return (
    <FeedList
      isGrid
      feed={useNoiseProcedures(icao)}
      getKey={getId}
      renderItem={(procedure) => <ProcedureCard procedure={procedure} />}
      noun="the noise procedures"
      emptyState={{ icon: 'volume-low-outline', ...EMPTY_STATES.noise }}
      header={
        <Row>
          <Column fill>
            <Text variant="small">
              Written by pilots. Confirm a procedure that still applied when you flew it.
            </Text>
          </Column>
          <IconButton
            icon="add"
            label="Add a noise procedure"
            isTinted
            onPress={() => navigation.navigate('NoiseEditor', { icao })}
          />
        </Row>
      }
    />
  );
}
