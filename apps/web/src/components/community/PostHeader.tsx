import { describeWriteStatus, getPilotName, type Post, POST_NOUNS, usePostMenu } from '@downroute/client';
import { type ReactElement, useState } from 'react';
import { IoEllipsisHorizontal } from 'react-icons/io5';
import { Link, useLocation, useNavigate } from 'react-router';

import { getPostEditPath } from '../../routes/communityEditors';
import { Button, Column, Dialog, Notice, Row, showErrorToast, showToast, Text } from '../ui';
import { Byline, LabelBadge } from './Byline';
import styles from './Post.module.css';

interface PostHeaderProps {
  post: Post;
  /** Opened after the pilot deletes or hides the post, or blocks its author. */
  listPath?: string;
}

function PostMenuDialog({
  post,
  listPath,
  onClose,
}: PostHeaderProps & { onClose: () => void }): ReactElement {
  const navigate = useNavigate();
  const { pathname, search } = useLocation();
  const { title, message, items } = usePostMenu(post, {
    onEdit: () => void navigate(getPostEditPath(post), { state: { returnPath: pathname + search } }),
    onDone: (result) => {
      onClose();
      showToast(result);
    },
    onRemoved: () => listPath && void navigate(listPath),
    onError: (error) => {
      onClose();
      showErrorToast(error);
    },
  });
  return (
    <Dialog title={title} onClose={onClose}>
      {message && <Text variant="small">{message}</Text>}
      <Column gap="sm">
        {items.map(({ label, action, select }) => (
          <Button
            key={label}
            label={label}
            variant={action === 'delete' || action === 'block' || action === 'hide' ? 'danger' : 'secondary'}
            onClick={select}
          />
        ))}
      </Column>
    </Dialog>
  );
}

/** The author, linked to their profile, and the post's menu. */
export function PostHeader({ post, listPath }: PostHeaderProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { author } = post;
  return (
    <>
      <Row>
        <Column fill align="flex-start">
          {author ? (
            <Link to={`/community/pilots/${author.id}`} className={styles.author}>
              <Byline post={post} />
            </Link>
          ) : (
            <Byline post={post} />
          )}
        </Column>
        <LabelBadge value={describeWriteStatus(post)} />
        <Button
          label={`Options for ${POST_NOUNS[post.type]} by ${getPilotName(author)}`}
          icon={IoEllipsisHorizontal}
          variant="text"
          isIconOnly
          onClick={() => setIsMenuOpen(true)}
        />
      </Row>
      {post.write?.error && <Notice tone="error" title={post.write.error.message} />}
      {isMenuOpen && <PostMenuDialog post={post} listPath={listPath} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
