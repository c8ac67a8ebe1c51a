import {
  describePostContext,
  dismissReports,
  EMPTY_STATES,
  hidePost,
  type Schemas,
  summarizeReasons,
  useClient,
  useReportedPosts,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { Byline } from '../../components/community/Byline';
import { FeedList } from '../../components/community/FeedList';
import { PostBody } from '../../components/community/PostBody';
import { Badge, Button, Card, Column, Row, Screen, showErrorToast, Text } from '../../components/ui';

function ReportCard({ post, reasons, isHidden }: Schemas['ReportedPost']): ReactElement {
  const client = useClient();
  return (
    <Card>
      <Row wrap>
        {isHidden && <Badge label="Hidden by reports" icon="eye-off-outline" color={colors.danger} />}
        {summarizeReasons(reasons).map((label) => (
          <Badge key={label} label={label} color={colors.gold} />
        ))}
      </Row>
      <Text variant="strong">{describePostContext(post)}</Text>
      <PostBody post={post} />
      <Byline post={post} />
      <Row>
        <Column fill>
          <Button
            label={isHidden ? 'Dismiss and restore' : 'Dismiss'}
            variant="secondary"
            isCompact
            onPress={() => dismissReports(client, post).catch(showErrorToast)}
          />
        </Column>
        <Column fill>
          <Button
            label="Hide"
            variant="danger"
            isCompact
            onPress={() => hidePost(client, post).catch(showErrorToast)}
          />
        </Column>
      </Row>
    </Card>
  );
}

export function ReportsScreen(): ReactElement {
  return (
    <Screen title="Reports" subtitle="Three reports hide a post until you decide" isScrollable={false} isWide>
      <FeedList
        isGrid
        feed={useReportedPosts()}
        getKey={({ post }) => post.id}
        renderItem={(report) => <ReportCard {...report} />}
        noun="the reports"
        emptyState={{ icon: 'shield-checkmark-outline', ...EMPTY_STATES.reports }}
      />
    </Screen>
  );
}
