import { describeNotification, EMPTY_STATES, type Schemas, useNotifications } from '@downroute/client';
import { colors } from '@downroute/theme';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Byline } from '../../components/community/Byline';
import { FeedList } from '../../components/community/FeedList';
import { PostExcerpt } from '../../components/community/PostBody';
import { Badge, Card, Column, Row, Screen, Text } from '../../components/ui';
import { getPostOpenAction } from '../../navigation/routes/communityEditors';

function NotificationCard({ notification }: { notification: Schemas['Notification'] }): ReactElement {
  const navigation = useNavigation();
  const { post, isRead } = notification;
  return (
    <Card
      color={isRead ? undefined : colors.gold}
      onPress={() => navigation.dispatch(getPostOpenAction(post))}
    >
      <Row>
        <Column fill>
          <Byline post={post} />
        </Column>
        {!isRead && <Badge label="New" color={colors.gold} />}
      </Row>
      <Column gap="xs">
        <Text numberOfLines={2}>{describeNotification(notification)}</Text>
        <PostExcerpt post={post} />
      </Column>
    </Card>
  );
}

export function MentionsScreen(): ReactElement {
  const notifications = useNotifications(useIsFocused());
  return (
    <Screen title="Mentions and replies" isScrollable={false}>
      <FeedList
        feed={notifications}
        getKey={({ post }) => post.id}
        renderItem={(notification) => <NotificationCard notification={notification} />}
        noun="your mentions"
        emptyState={{ icon: 'at-outline', ...EMPTY_STATES.notifications }}
      />
    </Screen>
  );
}
