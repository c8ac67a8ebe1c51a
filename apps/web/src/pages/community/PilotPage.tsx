import {
  blockPilot,
  EMPTY_STATES,
  listProfileStats,
  type Schemas,
  setFollowing,
  unblockPilot,
  useClient,
  usePilotProfile,
  useSession,
  useTopics,
} from '@downroute/client';
import type { ReactElement } from 'react';
import { IoChatbubblesOutline } from 'react-icons/io5';
import { useParams } from 'react-router';

import { FeedView } from '../../components/community/FeedView';
import { ProfileBanner } from '../../components/community/ProfileBanner';
import { TopicCard } from '../../components/community/TopicCard';
import {
  Button,
  Card,
  ErrorState,
  Grid,
  Page,
  Row,
  Section,
  showErrorToast,
  Skeleton,
  StatRow,
} from '../../components/ui';

function ProfileActions({ pilot, isFollowed, isBlocked }: Schemas['PilotProfile']): ReactElement {
  const client = useClient();
  const { user } = useSession();
  if (pilot.id === user?.id) return <Button label="Edit profile" variant="secondary" to="/profile/edit" />;
  if (isBlocked) {
    return (
      <Button
        label="Unblock"
        variant="danger"
        onClick={() => unblockPilot(client, pilot).catch(showErrorToast)}
      />
    );
  }
  return (
    <Row>
      <Button
        label={isFollowed ? 'Unfollow' : 'Follow'}
        variant={isFollowed ? 'secondary' : 'primary'}
        onClick={() => setFollowing(client, pilot, !isFollowed).catch(showErrorToast)}
      />
      <Button label="Block" variant="text" onClick={() => blockPilot(client, pilot).catch(showErrorToast)} />
    </Row>
  );
}

export function PilotPage(): ReactElement {
  const { id = '' } = useParams();
  const { data: profile, isLoading, error, refetch } = usePilotProfile(id);
  const topics = useTopics({ authorId: id });
  return (
    <Page title="Profile" backTo="/community">
      {isLoading && <Skeleton />}
      {!profile && error && <ErrorState title="Couldn’t load the profile" error={error} onRetry={refetch} />}
      {profile && (
        <Grid>
          <Card isFlush>
            <ProfileBanner pilot={profile.pilot} coverUrl={profile.coverUrl}>
              <ProfileActions {...profile} />
            </ProfileBanner>
            <StatRow stats={listProfileStats(profile)} />
          </Card>
          <Section title="Topics">
            <FeedView
              feed={topics}
              noun="the topics"
              emptyState={{
                icon: IoChatbubblesOutline,
                ...EMPTY_STATES[profile.isBlocked ? 'blockedTopics' : 'topics'],
              }}
            >
              {topics.items.map((topic) => (
                <TopicCard key={topic.id} topic={topic} />
              ))}
            </FeedView>
          </Section>
        </Grid>
      )}
    </Page>
  );
}
