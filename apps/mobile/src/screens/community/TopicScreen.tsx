import { describeReplyCount, isUnsent, TOPIC_CATEGORIES, useTopic } from '@downroute/client';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MissingPost } from '../../components/community/MissingPost';
import { PostBody } from '../../components/community/PostBody';
import { PostHeader } from '../../components/community/PostHeader';
import { Thread } from '../../components/community/Thread';
import { VoteControl } from '../../components/community/VoteControl';
import { HeroCard, Text } from '../../components/ui';

export function TopicScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactElement {
  const navigation = useNavigation();
  const feed = useTopic(params.id);
  const [topic] = feed.items;
  if (!topic) return <MissingPost title="Topic" feed={feed} />;
  return (
    <Thread title="Topic" post={topic} refetchPost={feed.refetch}>
      <HeroCard
        label={isUnsent(topic) ? 'New topic' : TOPIC_CATEGORIES[topic.topicCategory].label}
        detail={describeReplyCount(topic.replyCount)}
      >
        <Text variant="heading" role="heading" selectable>
          {topic.title}
        </Text>
        <PostHeader post={topic} onRemoved={() => navigation.canGoBack() && navigation.goBack()} />
        <PostBody post={topic} />
        <VoteControl post={topic} />
      </HeroCard>
    </Thread>
  );
}
