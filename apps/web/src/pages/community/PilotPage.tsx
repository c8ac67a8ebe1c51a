import {
  blockPilot,
  listProfileStats,
  PILOT_POST_OPTIONS,
  type Schemas,
  setFollowing,
  unblockPilot,
  useClient,
  usePilotPosts,
  usePilotProfile,
  useSession,
} from '@downroute/client';
import type { ReactElement } from 'react';
import { IoChatbubblesOutline } from 'react-icons/io5';
import { useParams } from 'react-router';

import { FeedView } from '../../components/community/FeedView';
import { PostSummaryCard } from '../../components/community/PostSummaryCard';
import { ProfileBanner } from '../../components/community/ProfileBanner';
import { TopicCard } from '../../components/community/TopicCard';
import {
  Button,
  Card,
  Choice,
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
  const { kind, setKind, feed, emptyState } = usePilotPosts(id, profile?.isBlocked);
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
          <Section title="Posts">
            <Choice
              label="Kind of post"
              appearance="segments"
              options={PILOT_POST_OPTIONS}
              value={kind}
              onChange={setKind}
            />
            <FeedView feed={feed} noun="the posts" emptyState={{ icon: IoChatbubblesOutline, ...emptyState }}>
              {feed.items.map((post) =>
                'topicCategory' in post ? (
                  <TopicCard key={post.id} topic={post} />
                ) : (
                  <PostSummaryCard key={post.id} post={post} />
                ),
              )}
            </FeedView>
          </Section>
        </Grid>
      )}
    </Page>
  );
}
