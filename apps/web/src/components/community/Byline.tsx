import { MINUTE_MS } from '@downroute/aviation';
import {
  describeByline,
  getMonogram,
  getPilotName,
  type Pilot,
  type Post,
  type PostLabel,
  type Schemas,
  useClient,
  useNow,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { Badge, Column, Row, Text } from '../ui';
import styles from './Post.module.css';

export function LabelBadge({ value }: { value: PostLabel | null }): ReactElement | null {
  return value && <Badge label={value.label} color={colors[value.tone]} />;
}

export function Avatar({ pilot, size = 38 }: { pilot: Pilot | null; size?: number }): ReactElement {
  const { apiUrl } = useClient();
  const { label, tone } = getMonogram(pilot);
  const style = { width: size, height: size, fontSize: size * 0.38, color: colors[tone] };
  return (
    <span aria-hidden className={styles.avatar} style={style}>
      {label}
      {pilot?.avatarUrl && <img alt="" src={apiUrl + pilot.avatarUrl} className={styles.photo} />}
    </span>
  );
}

export function PilotSummary({ pilot, detail }: { pilot: Pilot | null; detail: string }): ReactElement {
  return (
    <Row gap="md">
      <Avatar pilot={pilot} />
      <Column>
        <Text variant="strong">{getPilotName(pilot)}</Text>
        <Text variant="caption" color={colors.textSoft}>
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

export function Byline({ post }: { post: Post | Schemas['PostSummary'] }): ReactElement {
  return <PilotSummary pilot={post.author} detail={describeByline(post, useNow(MINUTE_MS))} />;
}
