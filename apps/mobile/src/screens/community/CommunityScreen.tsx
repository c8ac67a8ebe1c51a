import {
  FEED_OPTIONS,
  listFilterOptions,
  MAX_SEARCH_LENGTH,
  TOPIC_CATEGORIES,
  useForum,
  useSession,
  useUnreadCount,
} from '@downroute/client';
import { colors, radii } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeedList, getId } from '../../components/community/FeedList';
import { TopicCard } from '../../components/community/TopicCard';
import {
  ChipGroup,
  Column,
  IconButton,
  Screen,
  SearchField,
  SegmentedControl,
  Text,
} from '../../components/ui';

const CATEGORY_OPTIONS = listFilterOptions(TOPIC_CATEGORIES);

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

export function CommunityScreen(): ReactElement {
  const navigation = useNavigation();
  const { user } = useSession();
  const { filter, changeFilter, topics, emptyState } = useForum();
  return (
    <Screen
      title="Community"
      isScrollable={false}
      actions={
        <>
          {user?.isModerator && (
            <IconButton
              icon="flag-outline"
              label="Reports"
              color={colors.gold}
              onPress={() => navigation.navigate('Reports')}
            />
          )}
          <MentionsButton />
          <IconButton
            icon="add"
            label="New topic"
            isTinted
            onPress={() => navigation.navigate('TopicEditor')}
          />
        </>
      }
      toolbar={
        <SearchField
          label="Search topics"
          placeholder="Search topics"
          maxLength={MAX_SEARCH_LENGTH}
          value={filter.search}
          onChangeText={(search) => changeFilter({ search })}
        />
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
          <Column gap="xs">
            <SegmentedControl
              label="Feed"
              options={FEED_OPTIONS}
              value={filter.feed}
              onChange={(feed) => changeFilter({ feed })}
            />
            <ChipGroup
              label="Category"
              options={CATEGORY_OPTIONS}
              value={filter.category}
              onChange={(category) => changeFilter({ category })}
            />
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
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
