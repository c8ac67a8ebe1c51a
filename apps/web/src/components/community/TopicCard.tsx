import { describeReplyCount, describeWriteStatus, type Topic, TOPIC_CATEGORIES } from '@downroute/client';
import { memo, type ReactElement } from 'react';
import { IoArrowUp, IoChatbubbleOutline } from 'react-icons/io5';

import { Card, Column, Row, Text } from '../ui';
import { Byline, LabelBadge } from './Byline';
import { PostExcerpt } from './PostBody';

export const TopicCard = memo(function TopicCard({ topic }: { topic: Topic }): ReactElement {
  return (
    <Card to={`/community/topics/${topic.id}`}>
      <Column gap="xs">
        <Row align="flex-start" justify="space-between" gap="md">
          <Text as="h2" variant="heading">
            {topic.title}
          </Text>
          <LabelBadge value={describeWriteStatus(topic) ?? TOPIC_CATEGORIES[topic.topicCategory]} />
        </Row>
        <PostExcerpt post={topic} />
      </Column>
      <Row gap="lg">
        <Column fill>
          <Byline post={topic} />
        </Column>
        <Row gap="xs" role="img" aria-label={`Score ${topic.score}`}>
          <IoArrowUp aria-hidden />
          <Text variant="mono">{topic.score}</Text>
        </Row>
        <Row gap="xs" role="img" aria-label={describeReplyCount(topic.replyCount)}>
          <IoChatbubbleOutline aria-hidden />
          <Text variant="mono">{topic.replyCount}</Text>
        </Row>
      </Row>
    </Card>
  );
});
