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
import { colors, spacing } from '@downroute/theme';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FeedList, getId } from '../../components/community/FeedList';
import { PostSummaryCard } from '../../components/community/PostSummaryCard';
import { ProfileBanner } from '../../components/community/ProfileBanner';
import { TopicCard } from '../../components/community/TopicCard';
import {
  Button,
  Card,
  Column,
  ErrorState,
  IconButton,
  Row,
  Screen,
  SegmentedControl,
  showErrorToast,
  Skeleton,
  StatRow,
} from '../../components/ui';

function ProfileActions({ pilot, isFollowed, isBlocked }: Schemas['PilotProfile']): ReactElement {
  const client = useClient();
  const navigation = useNavigation();
  const { user } = useSession();
  if (pilot.id === user?.id) {
    return (
      <Button
        label="Edit profile"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('ProfileEdit')}
      />
    );
  }
  if (isBlocked) {
    return (
      <Button
        label="Unblock"
        variant="danger"
        isCompact
        onPress={() => unblockPilot(client, pilot).catch(showErrorToast)}
      />
    );
  }
  return (
    <Row>
      <Column fill>
        <Button
          label={isFollowed ? 'Unfollow' : 'Follow'}
          variant={isFollowed ? 'secondary' : 'primary'}
          isCompact
          onPress={() => setFollowing(client, pilot, !isFollowed).catch(showErrorToast)}
        />
      </Column>
      <IconButton
        icon="ban-outline"
        label={`Block ${pilot.displayName}`}
        color={colors.textSecondary}
        isTinted
        onPress={() => blockPilot(client, pilot).catch(showErrorToast)}
      />
    </Row>
  );
}

export function PilotScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactElement {
  const { data: profile, error, refetch } = usePilotProfile(params.id);
  const { kind, setKind, feed, emptyState } = usePilotPosts(params.id, profile?.isBlocked);
  if (!profile) {
    return (
      <Screen title="Profile" isWide>
        {error ? (
          <ErrorState title="Couldn’t load the profile" error={error} onRetry={refetch} />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }
  return (
    <Screen title="Profile" isScrollable={false} isWide>
      <FeedList
        feed={{ ...feed, refetch: () => Promise.all([feed.refetch(), refetch()]) }}
        getKey={getId}
        renderItem={(post) =>
          'topicCategory' in post ? <TopicCard topic={post} /> : <PostSummaryCard post={post} />
        }
        noun="the posts"
        emptyState={{ icon: 'chatbubbles-outline', ...emptyState }}
        aside={
          <Card isFlush>
            <ProfileBanner pilot={profile.pilot} coverUrl={profile.coverUrl} />
            <Column style={styles.actions}>
              <ProfileActions {...profile} />
            </Column>
            <StatRow stats={listProfileStats(profile)} />
          </Card>
        }
        header={
          <SegmentedControl label="Posts" options={PILOT_POST_OPTIONS} value={kind} onChange={setKind} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { paddingHorizontal: 14, paddingBottom: spacing.lg } });
