import {
  describePilot,
  EMPTY_STATES,
  type Pilot,
  unblockPilot,
  useBlockedPilots,
  useClient,
} from '@downroute/client';
import type { ReactElement } from 'react';

import { Avatar } from '../../components/community/Avatar';
import { FeedList, getId } from '../../components/community/FeedList';
import { Button, Card, Column, Row, Screen, showErrorToast, Text } from '../../components/ui';

function BlockedPilotCard({ pilot }: { pilot: Pilot }): ReactElement {
  const client = useClient();
  return (
    <Card>
      <Row gap="md">
        <Avatar pilot={pilot} />
        <Column fill>
          <Text variant="strong" numberOfLines={1}>
            {pilot.displayName}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {describePilot(pilot)}
          </Text>
        </Column>
        <Button
          label="Unblock"
          variant="secondary"
          isCompact
          onPress={() => unblockPilot(client, pilot).catch(showErrorToast)}
        />
      </Row>
    </Card>
  );
}

export function BlockedPilotsScreen(): ReactElement {
  return (
    <Screen title="Blocked pilots" isScrollable={false}>
      <FeedList
        feed={useBlockedPilots()}
        getKey={getId}
        renderItem={(pilot) => <BlockedPilotCard pilot={pilot} />}
        noun="the blocked pilots"
        emptyState={{ icon: 'ban-outline', ...EMPTY_STATES.blocks }}
      />
    </Screen>
  );
}
