import { isUnsent, type Reply, toggleVote, type Topic, useClient } from '@downroute/client';
import type { ReactElement } from 'react';
import { IoArrowDown, IoArrowUp } from 'react-icons/io5';

import { Button, Row, showErrorToast, Text } from '../ui';

export function VoteControl({ post }: { post: Topic | Reply }): ReactElement | null {
  const client = useClient();
  if (isUnsent(post)) return null;
  const renderButton = (value: 1 | -1): ReactElement => (
    <Button
      label={value === 1 ? 'Vote up' : 'Vote down'}
      icon={value === 1 ? IoArrowUp : IoArrowDown}
      variant={post.myVote === value ? 'primary' : 'text'}
      isIconOnly
      aria-pressed={post.myVote === value}
      onClick={() => toggleVote(client, post, value).catch(showErrorToast)}
    />
  );
  return (
    <Row role="group" aria-label={`Score ${post.score}`}>
      {renderButton(1)}
      <Text variant="value">{post.score}</Text>
      {renderButton(-1)}
    </Row>
  );
}
