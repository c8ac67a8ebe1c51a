import {
  FEED_OPTIONS,
  type ForumFilter,
  MAX_SEARCH_LENGTH,
  TOPIC_FILTER_OPTIONS,
  useForum,
  useSession,
  useUnreadCount,
} from '@downroute/client';
import type { ReactElement } from 'react';
import {
  IoAdd,
  IoChatbubblesOutline,
  IoFlagOutline,
  IoNotificationsOutline,
  IoPersonOutline,
} from 'react-icons/io5';
import { useSearchParams } from 'react-router';

import { FeedView } from '../../components/community/FeedView';
import { TopicCard } from '../../components/community/TopicCard';
import { Button, Choice, Page, Row, TextField } from '../../components/ui';

function parseFilter(parameters: URLSearchParams): ForumFilter {
  return {
    feed: parameters.get('feed') === 'following' ? 'following' : 'all',
    category: TOPIC_FILTER_OPTIONS.find(({ value }) => value === parameters.get('category'))?.value ?? null,
    search: parameters.get('search')?.slice(0, MAX_SEARCH_LENGTH) ?? '',
  };
}

export function ForumPage(): ReactElement {
  const { user } = useSession();
  const unreadCount = useUnreadCount();
  const [parameters, setParameters] = useSearchParams();
  const forum = useForum(parseFilter(parameters));
  const { filter, topics } = forum;

  function changeFilter(changes: Partial<ForumFilter>): void {
    forum.changeFilter(changes);
    const entries = Object.entries({ ...filter, ...changes }).filter(
      (entry): entry is [string, string] => !!entry[1],
    );
    setParameters(entries, { replace: true, preventScrollReset: true });
  }

  return (
    <Page
      title="Community"
      actions={
        <Row wrap>
          {user?.isModerator && (
            <Button label="Reports" icon={IoFlagOutline} variant="secondary" to="/community/reports" />
          )}
          <Button
            label="My profile"
            icon={IoPersonOutline}
            variant="secondary"
            isIconOnly
            to={`/community/pilots/${user?.id}`}
          />
          <Button
            label={unreadCount > 0 ? `Mentions (${unreadCount} new)` : 'Mentions'}
            icon={IoNotificationsOutline}
            variant="secondary"
            to="/community/mentions"
          />
          <Button label="New topic" icon={IoAdd} to="/community/compose" />
        </Row>
      }
    >
      <TextField
        label="Search topics"
        type="search"
        placeholder="An airport, a type or a subject"
        maxLength={MAX_SEARCH_LENGTH}
        value={filter.search}
        onChange={(search) => changeFilter({ search })}
      />
      <Row wrap gap="lg" justify="space-between">
        <Choice
          label="Feed"
          appearance="segments"
          options={FEED_OPTIONS}
          value={filter.feed}
          onChange={(feed) => changeFilter({ feed })}
        />
        <Choice
          label="Category"
          options={TOPIC_FILTER_OPTIONS}
          value={filter.category}
          onChange={(category) => changeFilter({ category })}
        />
      </Row>
      <FeedView
        feed={topics}
        noun="the topics"
        emptyState={{ icon: IoChatbubblesOutline, ...forum.emptyState }}
      >
        {topics.items.map((topic) => (
          <TopicCard key={topic.id} topic={topic} />
        ))}
      </FeedView>
    </Page>
  );
}
