import { describeReplyCount, isUnsent, TOPIC_CATEGORIES, useTopic } from '@downroute/client';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';

import { MissingPost } from '../../components/community/FeedView';
import { PostBody } from '../../components/community/PostBody';
import { PostHeader } from '../../components/community/PostHeader';
import { Replies } from '../../components/community/Replies';
import { VoteControl } from '../../components/community/VoteControl';
import { HeroCard, Page } from '../../components/ui';

export function TopicPage(): ReactElement {
  const feed = useTopic(useParams().id);
  const [topic] = feed.items;
  if (!topic) return <MissingPost title="Topic" backTo="/community" feed={feed} />;
  return (
    <Page title={topic.title} backTo="/community" isNarrow>
      <HeroCard
        label={isUnsent(topic) ? 'New topic' : TOPIC_CATEGORIES[topic.topicCategory].label}
        detail={describeReplyCount(topic.replyCount)}
      >
        <PostHeader post={topic} listPath="/community" />
        <PostBody post={topic} />
        <VoteControl post={topic} />
      </HeroCard>
      <Replies post={topic} />
    </Page>
  );
}
