import { MINUTE_MS } from '@downroute/aviation';
import {
  describeByline,
  describeReplyCount,
  describeWriteStatus,
  getPilotName,
  type Topic,
  TOPIC_CATEGORIES,
  useNow,
} from '@downroute/client';
import { colors, fontSizes } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Icon, Row, Text } from '../ui';
import { Avatar } from './Avatar';
import { LabelBadge } from './LabelBadge';
import { PostExcerpt } from './PostBody';

export const TopicCard = memo(function TopicCard({ topic }: { topic: Topic }): ReactElement {
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  return (
    <Card onPress={() => navigation.navigate('Topic', { id: topic.id })}>
      <Row gap="md">
        <Column fill align="flex-start">
          <LabelBadge value={describeWriteStatus(topic) ?? TOPIC_CATEGORIES[topic.topicCategory]} />
        </Column>
        <Row gap="xs" aria-label={`Score ${topic.score}`}>
          <Icon name="arrow-up" size={15} color={topic.myVote === 1 ? colors.success : undefined} />
          <Text variant="mono">{topic.score}</Text>
        </Row>
        <Row gap="xs" aria-label={describeReplyCount(topic.replyCount)}>
          <Icon name="chatbubble-outline" size={15} />
          <Text variant="mono">{topic.replyCount}</Text>
        </Row>
      </Row>
      <Column gap="xs">
        <Text variant="heading" style={styles.title}>
          {topic.title}
        </Text>
        <PostExcerpt post={topic} />
      </Column>
      <Row>
        <Avatar pilot={topic.author} size={26} />
        <Text variant="caption" numberOfLines={1} style={styles.byline}>
          <Text variant="caption" color={colors.text}>
            {getPilotName(topic.author)}
          </Text>
          {` · ${describeByline(topic, now)}`}
        </Text>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  title: { fontSize: fontSizes.large, lineHeight: 23 },
  byline: { flex: 1 },
});
