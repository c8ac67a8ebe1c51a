import { describeNotification, EMPTY_STATES, type Schemas, useNotifications } from '@downroute/client';
import { colors } from '@downroute/theme';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Byline } from '../../components/community/Byline';
import { FeedList } from '../../components/community/FeedList';
import { PostExcerpt } from '../../components/community/PostBody';
import { Badge, Card, Column, Row, Screen, Text } from '../../components/ui';

function NotificationCard({ notification }: { notification: Schemas['Notification'] }): ReactElement {
  const navigation = useNavigation();
  const { post, isRead } = notification;
  const { id, icao } = post.parent ?? post;
  return (
    <Card
      color={isRead ? undefined : colors.gold}
      onPress={() =>
        icao ? navigation.navigate('Spot', { icao, id }) : navigation.navigate('Topic', { id })
      }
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
