import {
  FEED_OPTIONS,
  MAX_SEARCH_LENGTH,
  TOPIC_FILTER_OPTIONS,
  useForum,
  useOwnPilot,
  useSession,
  useUnreadCount,
} from '@downroute/client';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/community/Avatar';
import { FeedList, getId } from '../../components/community/FeedList';
import { TopicCard } from '../../components/community/TopicCard';
import {
  ChipGroup,
  Column,
  IconButton,
  Row,
  Screen,
  SearchField,
  SegmentedControl,
  Text,
  Touchable,
} from '../../components/ui';
import { useIsTablet } from '../../hooks/useIsTablet';

function MentionsButton(): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? `Mentions and replies, ${unreadCount} unread` : 'Mentions and replies'}
        onPress={() => navigation.navigate('Mentions')}
      />
      {unreadCount > 0 && (
        <Text variant="label" color={colors.textOnAccent} align="center" aria-hidden style={styles.count}>
          {Math.min(unreadCount, 99)}
        </Text>
      )}
    </View>
  );
}

function OwnProfileButton(): ReactElement | null {
  const navigation = useNavigation();
  const pilot = useOwnPilot();
  return (
    pilot && (
      <Touchable aria-label="My profile" onPress={() => navigation.navigate('Pilot', { id: pilot.id })}>
        <Avatar pilot={pilot} size={MIN_TOUCH_SIZE} />
      </Touchable>
    )
  );
}

export function CommunityScreen(): ReactElement {
  const navigation = useNavigation();
  const { user } = useSession();
  const isTablet = useIsTablet();
  const { filter, changeFilter, topics, emptyState } = useForum();
  return (
    <Screen
      title="Community"
      isScrollable={false}
      actions={
        <IconButton
          icon="add"
          label="New topic"
          isTinted
          onPress={() => navigation.navigate('TopicEditor')}
        />
      }
      toolbar={
        <Row>
          <Column fill>
            <SearchField
              label="Search topics"
              placeholder="Search topics"
              maxLength={MAX_SEARCH_LENGTH}
              value={filter.search}
              onChangeText={(search) => changeFilter({ search })}
            />
          </Column>
          <MentionsButton />
          <OwnProfileButton />
        </Row>
      }
    >
      <FeedList
        isGrid
        feed={topics}
        getKey={getId}
        renderItem={(topic) => <TopicCard topic={topic} />}
        noun="the topics"
        emptyState={{ icon: 'chatbubbles-outline', ...emptyState }}
        header={
          <Column gap="xs" style={isTablet && styles.filterRow}>
            <Row style={isTablet && styles.feedSwitch}>
              <Column fill>
                <SegmentedControl
                  label="Feed"
                  options={FEED_OPTIONS}
                  value={filter.feed}
                  onChange={(feed) => changeFilter({ feed })}
                />
              </Column>
              {user?.isModerator && (
                <IconButton
                  icon="flag-outline"
                  label="Reports"
                  color={colors.gold}
                  isTinted
                  onPress={() => navigation.navigate('Reports')}
                />
              )}
            </Row>
            <Column fill={isTablet}>
              <ChipGroup
                label="Category"
                options={TOPIC_FILTER_OPTIONS}
                value={filter.category}
                onChange={(category) => changeFilter({ category })}
              />
            </Column>
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filterRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  feedSwitch: { width: 300 },
  count: {
    position: 'absolute',
    top: 3,
    right: 2,
    minWidth: 17,
    paddingVertical: 1,
    letterSpacing: 0,
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: colors.gold,
    pointerEvents: 'none',
  },
});
