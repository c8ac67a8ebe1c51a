import { describeNotification, EMPTY_STATES, type Schemas, useNotifications } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoAtOutline } from 'react-icons/io5';

import { Byline } from '../../components/community/Byline';
import { FeedView } from '../../components/community/FeedView';
import { PostExcerpt } from '../../components/community/PostBody';
import { Badge, Card, Column, Page, Row, Text } from '../../components/ui';
import { getPostPath } from '../../routes/communityEditors';

function NotificationCard(notification: Schemas['Notification']): ReactElement {
  const { post, isRead } = notification;
  return (
    <Card to={getPostPath(post)} color={isRead ? undefined : colors.gold}>
      <Row justify="space-between">
        <Byline post={post} />
        {!isRead && <Badge label="New" color={colors.gold} />}
      </Row>
      <Column gap="xs">
        <Text>{describeNotification(notification)}</Text>
        <PostExcerpt post={post} />
      </Column>
    </Card>
  );
}

export function MentionsPage(): ReactElement {
  const notifications = useNotifications(true);
  return (
    <Page title="Mentions and replies" backTo="/community" isNarrow>
      <FeedView
        feed={notifications}
        noun="your mentions"
        emptyState={{ icon: IoAtOutline, ...EMPTY_STATES.notifications }}
      >
        {notifications.items.map((notification) => (
          <NotificationCard key={notification.post.id} {...notification} />
        ))}
      </FeedView>
    </Page>
  );
}
