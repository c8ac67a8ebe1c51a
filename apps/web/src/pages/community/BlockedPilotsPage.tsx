import { describePilot, EMPTY_STATES, unblockPilot, useBlockedPilots, useClient } from '@downroute/client';
import type { ReactElement } from 'react';
import { IoBanOutline } from 'react-icons/io5';

import { PilotSummary } from '../../components/community/Byline';
import { FeedView } from '../../components/community/FeedView';
import { Button, Card, Page, Row, showErrorToast } from '../../components/ui';

export function BlockedPilotsPage(): ReactElement {
  const client = useClient();
  const pilots = useBlockedPilots();
  return (
    <Page title="Blocked pilots" backTo="/settings" isNarrow>
      <FeedView
        feed={pilots}
        noun="the blocked pilots"
        emptyState={{ icon: IoBanOutline, ...EMPTY_STATES.blocks }}
      >
        {pilots.items.map((pilot) => (
          <Card key={pilot.id}>
            <Row justify="space-between">
              <PilotSummary pilot={pilot} detail={describePilot(pilot)} />
              <Button
                label="Unblock"
                variant="secondary"
                onClick={() => unblockPilot(client, pilot).catch(showErrorToast)}
              />
            </Row>
          </Card>
        ))}
      </FeedView>
    </Page>
  );
}
