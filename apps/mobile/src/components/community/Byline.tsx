import { MINUTE_MS } from '@downroute/aviation';
import { describeByline, getPilotName, type Post, type Schemas, useNow } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { Column, Row, Text } from '../ui';
import { Avatar } from './Avatar';

export function Byline({ post }: { post: Post | Schemas['PostSummary'] }): ReactElement {
  const now = useNow(MINUTE_MS);
  return (
    <Row gap="md">
      <Avatar pilot={post.author} />
      <Column fill>
        <Text variant="strong" numberOfLines={1}>
          {getPilotName(post.author)}
        </Text>
        <Text variant="caption" color={colors.textSoft}>
          {describeByline(post, now)}
        </Text>
      </Column>
    </Row>
  );
}
