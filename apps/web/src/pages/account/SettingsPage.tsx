import { useSession } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import {
  IoBanOutline,
  IoCloudUploadOutline,
  IoInformationCircleOutline,
  IoPersonOutline,
  IoTrashOutline,
} from 'react-icons/io5';

import { LogbookSettings } from '../../components/settings/LogbookSettings';
import { RosterSettings } from '../../components/settings/RosterSettings';
import { SubscriptionStatus } from '../../components/settings/SubscriptionStatus';
import { UnitSettings } from '../../components/settings/UnitSettings';
import { Card, Column, Grid, ListRow, Page, Section } from '../../components/ui';

export function SettingsPage(): ReactElement {
  const { user } = useSession();
  return (
    <Page title="Settings">
      <Grid>
        <Column gap="lg">
          <Section title="Account">
            <Card isFlush>
              <ListRow title="Profile" subtitle={user?.email} icon={IoPersonOutline} to="/profile/edit" />
              <ListRow title="Blocked pilots" icon={IoBanOutline} to="/blocked-pilots" />
              <ListRow title="Unsent changes" icon={IoCloudUploadOutline} to="/unsent-changes" />
              <ListRow title="About" icon={IoInformationCircleOutline} to="/about" />
              <ListRow
                title="Delete account"
                icon={IoTrashOutline}
                iconColor={colors.danger}
                to="/account/delete"
              />
            </Card>
          </Section>
          <SubscriptionStatus />
          <LogbookSettings />
        </Column>
        <Column gap="lg">
          <RosterSettings />
          <UnitSettings />
        </Column>
      </Grid>
    </Page>
  );
}
