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
import { colors, spacing } from '@downroute/theme';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FeedList, getId } from '../../components/community/FeedList';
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
  SectionHeader,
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
  const topics = useTopics({ authorId: params.id });
  if (!profile) {
    return (
      <Screen title="Profile">
        {error ? (
          <ErrorState title="Couldn’t load the profile" error={error} onRetry={refetch} />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }
  return (
    <Screen title="Profile" isScrollable={false}>
      <FeedList
        feed={{ ...topics, refetch: () => Promise.all([topics.refetch(), refetch()]) }}
        getKey={getId}
        renderItem={(topic) => <TopicCard topic={topic} />}
        noun="the topics"
        emptyState={{
          icon: 'chatbubbles-outline',
          ...EMPTY_STATES[profile.isBlocked ? 'blockedTopics' : 'topics'],
        }}
        header={
          <>
            <Card isFlush>
              <ProfileBanner pilot={profile.pilot} coverUrl={profile.coverUrl} />
              <Column style={styles.actions}>
                <ProfileActions {...profile} />
              </Column>
              <StatRow stats={listProfileStats(profile)} />
            </Card>
            <SectionHeader title="Topics" />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { paddingHorizontal: 14, paddingBottom: spacing.lg } });
