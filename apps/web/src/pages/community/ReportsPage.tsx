import {
  describePostContext,
  dismissReports,
  EMPTY_STATES,
  hidePost,
  summarizeReasons,
  useClient,
  useReportedPosts,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { IoShieldCheckmarkOutline } from 'react-icons/io5';

import { Byline } from '../../components/community/Byline';
import { FeedView } from '../../components/community/FeedView';
import { PostBody } from '../../components/community/PostBody';
import { Badge, Button, Card, Page, Row, showErrorToast, Text } from '../../components/ui';

export function ReportsPage(): ReactElement {
  const client = useClient();
  const reports = useReportedPosts();
  return (
    <Page title="Reports" subtitle="Three reports hide a post until you decide" backTo="/community">
      <FeedView
        feed={reports}
        noun="the reports"
        emptyState={{ icon: IoShieldCheckmarkOutline, ...EMPTY_STATES.reports }}
      >
        {reports.items.map(({ post, reasons, isHidden }) => (
          <Card key={post.id}>
            <Row wrap>
              <Text as="h2" variant="subheading">
                {describePostContext(post)}
              </Text>
              {isHidden && <Badge label="Hidden by reports" color={colors.danger} />}
              {summarizeReasons(reasons).map((label) => (
                <Badge key={label} label={label} color={colors.gold} />
              ))}
            </Row>
            <PostBody post={post} />
            <Row wrap justify="space-between">
              <Byline post={post} />
              <Row>
                <Button
                  label={isHidden ? 'Dismiss and restore' : 'Dismiss'}
                  variant="secondary"
                  onClick={() => dismissReports(client, post).catch(showErrorToast)}
                />
                <Button
                  label="Hide"
                  variant="danger"
                  onClick={() => hidePost(client, post).catch(showErrorToast)}
                />
              </Row>
            </Row>
          </Card>
        ))}
      </FeedView>
    </Page>
  );
}
