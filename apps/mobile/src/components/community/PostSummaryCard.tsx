import { formatAge, MINUTE_MS } from '@downroute/aviation';
import { describePostContext, type Schemas, useNow } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getPostOpenAction } from '../../navigation/routes/communityEditors';
import { Card, Column, Text } from '../ui';
import { PostExcerpt } from './PostBody';

/** A reply or an airport post on its author's profile. */
export function PostSummaryCard({ post }: { post: Schemas['PostSummary'] }): ReactElement {
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  return (
    <Card onPress={() => navigation.dispatch(getPostOpenAction(post))}>
      <Column gap="xs">
        <Text variant="strong" numberOfLines={2}>
          {describePostContext(post)}
        </Text>
        <PostExcerpt post={post} />
        <Text variant="caption">{formatAge(new Date(post.createdAt), now)}</Text>
      </Column>
    </Card>
  );
}
